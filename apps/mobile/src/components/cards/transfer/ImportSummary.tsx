import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import type { ImportPreview } from "@/hooks/cards/useCardTransfer";
import { SPACING } from "@/theme/tokens";
import { formatCount, formatList } from "@/utilities/text";

const MAX_LISTED_HEADER_COUNT = 8;

function formatIgnoredHeaders(headers: string[]): string {
  const names = headers.slice(0, MAX_LISTED_HEADER_COUNT).map((header) => `“${header}”`);
  const hiddenCount = headers.length - names.length;
  return `Columns not imported: ${formatList(hiddenCount > 0 ? [...names, `${hiddenCount} more`] : names)}.`;
}

export function ImportSummary({ fileName, plan }: ImportPreview): ReactNode {
  const totals = [
    { label: "New", count: plan.newCards.length },
    { label: "Changed", count: plan.changedCards.length },
    { label: "Same", count: plan.unchangedCount },
    { label: "Invalid", count: plan.invalidRows.length }
  ];
  const remarks = [
    plan.ownRowCount > 0 &&
      `${formatCount(plan.ownRowCount, "row")} skipped: an import never changes My card.`,
    plan.ignoredHeaders.length > 0 && formatIgnoredHeaders(plan.ignoredHeaders)
  ].filter((remark) => remark !== false);
  return (
    <Card padding="large" style={styles.card}>
      <AppText variant="label">{fileName}</AppText>
      <View style={styles.totals}>
        {totals.map(({ label, count }) => (
          <View key={label} accessible aria-label={`${label}: ${count}`} style={styles.total}>
            <AppText variant="title" color={count === 0 ? "textSecondary" : "text"}>
              {count}
            </AppText>
            <AppText variant="detail" color="textSecondary">
              {label}
            </AppText>
          </View>
        ))}
      </View>
      {remarks.map((remark) => (
        <AppText key={remark} variant="detail" color="warningText" numberOfLines={6}>
          {remark}
        </AppText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, marginBottom: SPACING.sm },
  totals: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  total: { flexGrow: 1 }
});
