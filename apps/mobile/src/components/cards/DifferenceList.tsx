import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { SPACING } from "@/theme/tokens";
import { type CardDifference, describeDifference } from "@/utilities/cards/cardDifferences";

function ChangedValue({ text, isAdded }: { text: string; isAdded: boolean }): ReactNode {
  if (text === "") return null;
  return (
    <View style={styles.value}>
      <View style={styles.sign}>
        <Icon icon={isAdded ? Plus : Minus} size="sm" color={isAdded ? "accentText" : "textSecondary"} />
      </View>
      <AppText color={isAdded ? "text" : "textSecondary"} style={[styles.text, !isAdded && styles.removed]}>
        {text}
      </AppText>
    </View>
  );
}

export function DifferenceList({ differences }: { differences: CardDifference[] }): ReactNode {
  return (
    <View style={styles.list}>
      {differences.map((difference) => (
        <View key={difference.label} accessible aria-label={describeDifference(difference)}>
          <AppText variant="caption" color="textSecondary">
            {difference.label}
          </AppText>
          <View style={styles.values}>
            <ChangedValue text={difference.before} isAdded={false} />
            <ChangedValue text={difference.after} isAdded />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  values: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.lg, paddingTop: SPACING.xxs },
  value: { flexDirection: "row", gap: SPACING.xs, maxWidth: "100%" },
  sign: { paddingTop: SPACING.xs },
  text: { flexShrink: 1 },
  removed: { textDecorationLine: "line-through" }
});
