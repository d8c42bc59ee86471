import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/theme/tokens";

/** Buttons that share a row, and stack when large text needs the width. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => (
        <View style={styles.cell}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  cell: { flexGrow: 1, maxWidth: "100%" }
});
