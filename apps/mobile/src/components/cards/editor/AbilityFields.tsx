import CircleAlert from "lucide-react-native/icons/circle-alert";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import { useController, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/common/Banner";
import { IconButton } from "@/components/common/IconButton";
import type { EditorControl } from "@/hooks/cards/useCardEditor";
import { useCards } from "@/stores/cardStore";
import { SPACING } from "@/theme/tokens";
import { abilitySchema, deduplicateAbilities, isSameAbility } from "@/utilities/cards/cardSchema";
import { findAbilityError, listAbilityOptions } from "@/utilities/cards/editorValues";

import { Checklist } from "../Checklist";
import { FieldGroup } from "../FieldGroup";
import { EditorTextField } from "./EditorTextField";

export function AbilityFields({ control }: { control: EditorControl }): ReactNode {
  const { field, fieldState } = useController({ control, name: "abilities" });
  const { field: textField } = useController({ control, name: "newAbility" });
  const season = Number(useWatch({ control, name: "season" }));
  // An ability that is in no list stays in view after it is unchecked, so that a slip can be undone.
  const [unlistedAbilities, setUnlistedAbilities] = useState(field.value);
  const options = deduplicateAbilities([
    ...listAbilityOptions(useCards(), season),
    ...unlistedAbilities,
    ...field.value
  ]).map((label) => ({
    label,
    value: field.value.find((ability) => isSameAbility(ability, label)) ?? label
  }));

  function addAbility(): void {
    const ability = abilitySchema.safeParse(textField.value).data;
    if (!ability) return;
    setUnlistedAbilities([...unlistedAbilities, ability]);
    field.onChange(deduplicateAbilities([...field.value, ability]));
    textField.onChange("");
  }

  return (
    <FieldGroup title="Abilities">
      <Checklist options={options} values={field.value} onChange={field.onChange} />
      {fieldState.error?.message && <Banner icon={CircleAlert} message={fieldState.error.message} />}
      <View style={styles.row}>
        <EditorTextField
          control={control}
          name="newAbility"
          label="Another ability"
          placeholder="Type your own"
          error={findAbilityError(textField.value)}
          submitBehavior="submit"
          onSubmitEditing={addAbility}
          style={styles.field}
        />
        <IconButton
          icon={Plus}
          label="Add ability"
          shape="square"
          disabled={textField.value.trim() === ""}
          onPress={addAbility}
        />
      </View>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  field: { flex: 1 }
});
