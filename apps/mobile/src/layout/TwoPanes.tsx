import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useLayout } from "./useLayout";

interface TwoPanesProps {
  primary: ReactNode;
  /** Rendered only on a wide screen. */
  secondary: ReactNode;
}

export function TwoPanes({ primary, secondary }: TwoPanesProps): ReactNode {
  const { isWide, pagePadding } = useLayout();
  return (
    <View style={[styles.panes, { gap: pagePadding }]}>
      <View style={styles.pane}>{primary}</View>
      {isWide && <View style={styles.pane}>{secondary}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
  pane: { flex: 1 }
});
