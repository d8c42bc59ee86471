import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { SegmentedControl } from "@/components/common/SegmentedControl";
import type { EditorControl } from "@/hooks/cards/useCardEditor";
import { useLayout } from "@/layout/useLayout";
import { SPACING } from "@/theme/tokens";
import { MEASUREMENT_FIELDS, MEASUREMENTS } from "@/utilities/cards/cardSchema";
import { DRIVETRAIN_OPTIONS } from "@/utilities/cards/cardText";

import { FieldGroup } from "../FieldGroup";
import { EditorTextField } from "./EditorTextField";

export function RobotFields({ control }: { control: EditorControl }): ReactNode {
  const { field: drivetrain } = useController({ control, name: "drivetrain" });
  const cellStyle = useLayout().isLargeText ? styles.wideCell : styles.cell;
  return (
    <>
      <View style={styles.grid}>
        <EditorTextField
          control={control}
          name="teamNumber"
          label="Team number"
          placeholder="Required"
          inputMode="numeric"
          style={cellStyle}
        />
        <EditorTextField
          control={control}
          name="robotName"
          label="Robot name"
          autoCapitalize="words"
          autoCorrect={false}
          style={[cellStyle, styles.nameCell]}
        />
      </View>
      <FieldGroup title="Drivetrain">
        <SegmentedControl<string>
          label="Drivetrain"
          options={DRIVETRAIN_OPTIONS}
          value={drivetrain.value}
          onChange={(value) => drivetrain.onChange(value === drivetrain.value ? "" : value)}
        />
      </FieldGroup>
      <FieldGroup
        title="Size and speed"
        note="Size without bumpers; weight without bumpers and battery. Leave blank what you don't know."
      >
        <View style={styles.grid}>
          {MEASUREMENT_FIELDS.map((name) => (
            <EditorTextField
              key={name}
              control={control}
              name={name}
              label={MEASUREMENTS[name].label}
              unit={MEASUREMENTS[name].unit}
              inputMode="decimal"
              style={cellStyle}
            />
          ))}
        </View>
      </FieldGroup>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  cell: { flexGrow: 1, flexBasis: "30%" },
  wideCell: { flexGrow: 1, flexBasis: "60%" },
  nameCell: { flexBasis: "50%" }
});
