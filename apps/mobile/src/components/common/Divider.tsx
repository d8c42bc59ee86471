import type { ReactNode } from "react";
import { View } from "react-native";

import { createThemedStyles } from "@/theme/theme";

export function Divider(): ReactNode {
  const styles = useStyles();
  return <View style={styles.line} />;
}

const useStyles = createThemedStyles((colors) => ({ line: { height: 1, backgroundColor: colors.border } }));
