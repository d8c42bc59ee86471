import { router } from "expo-router";

import { showToast } from "@/components/common/showToast";
import { getCards, saveCards } from "@/stores/cardStore";
import { listDifferences } from "@/utilities/cards/cardDifferences";
import { type CardContent, getCardId, type UnsavedCard } from "@/utilities/cards/cardSchema";

import { type ReplacePrompt, useReplacePrompt } from "./useReplacePrompt";

interface CardReceiver {
  /** Saves a new card, or asks before replacing one. Resolves to true when it has left for the card's view. */
  receiveCard: (content: CardContent) => Promise<boolean>;
  /** The action of the prompt's Replace button. */
  saveAndShowCard: (card: UnsavedCard) => Promise<boolean>;
  prompt: ReplacePrompt;
}

function showCard(card: CardContent): true {
  router.replace({ pathname: "/robot/[id]", params: { id: getCardId(card) } });
  return true;
}

async function saveAndShowCard(card: UnsavedCard): Promise<boolean> {
  if (!(await saveCards([card]))) return false;
  showToast("success", `Saved ${card.teamNumber}'s card`);
  return showCard(card);
}

/** What the scanner and a card link do with a decoded card. */
export function useCardReceiver(): CardReceiver {
  const prompt = useReplacePrompt();

  async function receiveCard(content: CardContent): Promise<boolean> {
    const saved = getCards().get(getCardId(content));
    const incoming: UnsavedCard = { ...content, privateNotes: saved?.privateNotes ?? "", source: "scanned" };
    if (!saved) return saveAndShowCard(incoming);
    if (saved.source === "own") {
      showToast("info", "That's your own team's card", "My card wasn't changed.");
      return showCard(saved);
    }
    if (listDifferences(saved, incoming).length === 0) {
      showToast("info", "You already have this card", "Nothing on it has changed.");
      return showCard(saved);
    }
    prompt.openPrompt({ saved, incoming });
    return false;
  }

  return { receiveCard, saveAndShowCard, prompt };
}
