import type { ReactNode } from "react";
import { View } from "react-native";

import { createThemedStyles } from "@/theme/theme";
import { RADIUS, SPACING } from "@/theme/tokens";

import { AppText } from "./AppText";
import { Card } from "./Card";

const ROW_OPACITIES = [1, 0.75, 0.5, 0.25];

/** Static skeleton rows, so that reduced motion needs no variant. */
export function LoadingState({ label }: { label: string }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.container}>
      <AppText variant="detail" color="textSecondary">
        {label}…
      </AppText>
      {ROW_OPACITIES.map((opacity) => (
        <Card key={opacity} padding="large" style={[styles.row, { opacity }]}>
          <View style={[styles.bar, styles.shortBar]} />
          <View style={styles.bar} />
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: SPACING.sm },
  row: { gap: SPACING.md },
  bar: { width: "70%", height: SPACING.md, borderRadius: RADIUS.sm, backgroundColor: colors.border },
  shortBar: { width: "30%", height: SPACING.lg }
}));
