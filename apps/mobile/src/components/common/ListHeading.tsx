import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/theme/tokens";

import { AppText } from "./AppText";

export function ListHeading({ label }: { label: string }): ReactNode {
  return (
    <AppText variant="overline" color="textSecondary" role="heading" style={styles.heading}>
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: SPACING.sm } });
