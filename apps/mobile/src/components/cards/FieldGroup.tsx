import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { SPACING } from "@/theme/tokens";

interface FieldGroupProps {
  title: string;
  /** An explanation below the fields. */
  note?: string;
  children: ReactNode;
}

export function FieldGroup({ title, note, children }: FieldGroupProps): ReactNode {
  return (
    <View style={styles.group}>
      <AppText variant="overline" color="textSecondary" role="heading">
        {title}
      </AppText>
      {children}
      {note && (
        <AppText variant="detail" color="textSecondary">
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACING.sm } });
