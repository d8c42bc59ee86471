import type { ReactNode } from "react";

import { Card } from "@/components/common/Card";
import { ConfirmSheet } from "@/components/common/ConfirmSheet";
import type { ReplacePrompt } from "@/hooks/cards/useReplacePrompt";
import { listDifferences } from "@/utilities/cards/cardDifferences";
import type { UnsavedCard } from "@/utilities/cards/cardSchema";

import { DifferenceList } from "./DifferenceList";

interface ReplaceCardSheetProps {
  prompt: ReplacePrompt;
  onReplace: (card: UnsavedCard) => Promise<unknown>;
}

export function ReplaceCardSheet({ prompt, onReplace }: ReplaceCardSheetProps): ReactNode {
  if (!prompt.replacement) return null;
  const { saved, incoming } = prompt.replacement;
  const differences = listDifferences(saved, incoming);

  function confirmReplacement(): void {
    prompt.closePrompt();
    void onReplace(incoming);
  }

  return (
    <ConfirmSheet
      isOpen={prompt.isOpen}
      title={`Replace ${saved.teamNumber}'s card?`}
      message={`You already have their ${saved.season} card. Your private notes are kept.`}
      confirmLabel="Replace card"
      cancelLabel="Keep the saved card"
      onConfirm={confirmReplacement}
      onCancel={prompt.closePrompt}
    >
      {differences.length > 0 && (
        <Card padding="large">
          <DifferenceList differences={differences} />
        </Card>
      )}
    </ConfirmSheet>
  );
}
