import CircleAlert from "lucide-react-native/icons/circle-alert";
import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { List } from "@/components/common/List";
import { ListHeading } from "@/components/common/ListHeading";
import { ListRow } from "@/components/common/ListRow";
import type { CardTransfer, ImportPreview } from "@/hooks/cards/useCardTransfer";
import { SPACING } from "@/theme/tokens";
import type { ImportPlan, InvalidRow, PlannedCard } from "@/utilities/cards/importPlan";
import { formatCount } from "@/utilities/text";

import { ImportSummary } from "./ImportSummary";
import { PlannedCardRow } from "./PlannedCardRow";

type ReviewRow = string | InvalidRow | PlannedCard;

/** What needs attention comes first. */
function buildReviewRows({ invalidRows, changedCards, newCards }: ImportPlan): ReviewRow[] {
  const sections: [string, ReviewRow[]][] = [
    ["Invalid rows, not imported", invalidRows],
    ["Changed cards", changedCards],
    ["New cards", newCards]
  ];
  return sections.flatMap(([heading, rows]) => (rows.length > 0 ? [heading, ...rows] : []));
}

function getRowType(row: ReviewRow): string {
  if (typeof row === "string") return "heading";
  return "reason" in row ? "invalid" : "card";
}

export function ImportReview({
  preview,
  transfer
}: {
  preview: ImportPreview;
  transfer: CardTransfer;
}): ReactNode {
  const { plan } = preview;
  const rows = useMemo(() => buildReviewRows(plan), [plan]);
  const [excludedCards, setExcludedCards] = useState<PlannedCard[]>([]);
  const includedCards = [...plan.changedCards, ...plan.newCards].filter(
    (card) => !excludedCards.includes(card)
  );

  function renderRow(row: ReviewRow): ReactElement {
    if (typeof row === "string") return <ListHeading label={row} />;
    if ("reason" in row) {
      return (
        <Card padding="none" style={styles.invalidRow}>
          <ListRow icon={CircleAlert} title={`Row ${row.rowNumber}`} detail={row.reason} />
        </Card>
      );
    }
    const isIncluded = !excludedCards.includes(row);
    const toggledCards = isIncluded ? [...excludedCards, row] : excludedCards.filter((card) => card !== row);
    return (
      <PlannedCardRow
        plannedCard={row}
        isIncluded={isIncluded}
        onToggle={() => setExcludedCards(toggledCards)}
      />
    );
  }

  return (
    <>
      <List
        data={rows}
        renderItem={({ item }) => renderRow(item)}
        getItemType={getRowType}
        ListHeaderComponent={<ImportSummary {...preview} />}
      />
      <Button
        label={
          includedCards.length > 0
            ? `Import ${formatCount(includedCards.length, "card")}`
            : "Nothing to import"
        }
        disabled={includedCards.length === 0 || transfer.isBusy}
        onPress={() => transfer.importCards(includedCards.map(({ card }) => card))}
      />
    </>
  );
}

const styles = StyleSheet.create({ invalidRow: { paddingHorizontal: SPACING.lg } });
