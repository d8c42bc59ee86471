import { useState } from "react";

import type { RobotCard, UnsavedCard } from "@/utilities/cards/cardSchema";

export interface Replacement {
  saved: RobotCard;
  incoming: UnsavedCard;
}

export interface ReplacePrompt {
  isOpen: boolean;
  /** Stays set while the sheet closes. */
  replacement: Replacement | undefined;
  openPrompt: (replacement: Replacement) => void;
  closePrompt: () => void;
}

export function useReplacePrompt(): ReplacePrompt {
  const [isOpen, setIsOpen] = useState(false);
  const [replacement, setReplacement] = useState<Replacement>();
  return {
    isOpen,
    replacement,
    openPrompt(newReplacement) {
      setReplacement(newReplacement);
      setIsOpen(true);
    },
    closePrompt: () => setIsOpen(false)
  };
}
