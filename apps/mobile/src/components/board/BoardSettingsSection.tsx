import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Section } from "@/components/common/Section";
import { SegmentedControl, type SegmentOption } from "@/components/common/SegmentedControl";
import { SwitchRow } from "@/components/common/SwitchRow";
import { type BoardSettings, updateBoardSettings, useBoardSettings } from "@/stores/boardSettingsStore";
import { SPACING } from "@/theme/tokens";

const FINGER_OPTIONS: SegmentOption<BoardSettings["fingerMode"]>[] = [
  { value: "draw", label: "Draws" },
  { value: "pan", label: "Pans" }
];

const TAP_OPTIONS: SegmentOption<BoardSettings["twoFingerTap"]>[] = [
  { value: "undo", label: "Undo" },
  { value: "eraser", label: "Eraser" },
  { value: "none", label: "Nothing" }
];

export function BoardSettingsSection(): ReactNode {
  const settings = useBoardSettings();
  return (
    <Section
      title="Strategy board"
      note="Two fingers always pan and zoom. Your palm is ignored while a stylus is down."
    >
      <View style={styles.row}>
        <AppText variant="label">One finger</AppText>
        <SegmentedControl
          label="One finger"
          options={FINGER_OPTIONS}
          value={settings.fingerMode}
          onChange={(fingerMode) => updateBoardSettings({ fingerMode })}
        />
      </View>
      <View style={styles.row}>
        <AppText variant="label">Two-finger tap</AppText>
        <SegmentedControl
          label="Two-finger tap"
          options={TAP_OPTIONS}
          value={settings.twoFingerTap}
          onChange={(twoFingerTap) => updateBoardSettings({ twoFingerTap })}
        />
      </View>
      <SwitchRow
        title="Pencil or stylus draws"
        detail="When off, it pans and moves robots"
        value={settings.pencilDraws}
        onChange={(pencilDraws) => updateBoardSettings({ pencilDraws })}
      />
    </Section>
  );
}

const styles = StyleSheet.create({ row: { gap: SPACING.sm, paddingVertical: SPACING.md } });
