import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/theme/tokens";

import { AppText } from "./AppText";
import { Card } from "./Card";
import { Divider } from "./Divider";

interface SectionProps {
  title?: string;
  /** An explanation below the card. */
  note?: string;
  /** Rows, which the section separates with dividers. */
  children: ReactNode;
}

export function Section({ title, note, children }: SectionProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title && (
        <AppText variant="overline" color="textSecondary" role="heading">
          {title}
        </AppText>
      )}
      <Card padding="none" style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {note && (
        <AppText variant="detail" color="textSecondary">
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  card: { paddingHorizontal: SPACING.lg }
});
