import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { SPACING } from "@/theme/tokens";
import { type CardDifference, describeDifference } from "@/utilities/cards/cardDifferences";
import { joinDetails } from "@/utilities/text";

function Difference({ difference }: { difference: CardDifference }): ReactNode {
  const { label, before, after } = difference;
  return (
    <View accessible aria-label={describeDifference(difference)}>
      <AppText variant="caption" color="textSecondary">
        {joinDetails([label, before === "" && "added", after === "" && "removed"])}
      </AppText>
      <AppText>
        <AppText color="textSecondary" style={styles.removed}>
          {before}
        </AppText>
        {before !== "" && after !== "" && <AppText color="accentText"> → </AppText>}
        {after}
      </AppText>
    </View>
  );
}

export function DifferenceList({ differences }: { differences: CardDifference[] }): ReactNode {
  return (
    <View style={styles.list}>
      {differences.map((difference) => (
        <Difference key={describeDifference(difference)} difference={difference} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  removed: { textDecorationLine: "line-through" }
});
