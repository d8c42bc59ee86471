import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/common/Chip";
import { SPACING } from "@/theme/tokens";

export function ChipGroup({ labels }: { labels: readonly string[] }): ReactNode {
  return (
    <View style={styles.group}>
      {labels.map((label) => (
        <Chip key={label} label={label} fill="sunken" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ group: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm } });
