import { useRef, useState } from "react";

import { useServices } from "@/services/services";
import { decodeCardLink, type DecodeProblem } from "@/utilities/cards/cardPayload";
import type { CardContent } from "@/utilities/cards/cardSchema";

/** A code counts as scanned again once it has been out of view for this long. */
const RESCAN_INTERVAL_MS = 2000;

interface Scanner {
  /** Why the last code was not a card. */
  problem: DecodeProblem | undefined;
  handleScan: (text: string) => void;
}

/**
 * Turns the camera's stream of detections into one result per scan. Scanning ends when `receiveCard`
 * resolves to true.
 */
export function useScanner(receiveCard: (card: CardContent) => Promise<boolean>, isPaused: boolean): Scanner {
  const { playHaptic } = useServices().cards;
  const [problem, setProblem] = useState<DecodeProblem>();
  const lastSeenMsByText = useRef(new Map<string, number>());
  const isBusy = useRef(false);

  async function processCode(text: string): Promise<void> {
    const result = decodeCardLink(text);
    playHaptic(result.card ? "success" : "error");
    setProblem(result.problem);
    if (result.problem) return;
    isBusy.current = true;
    isBusy.current = await receiveCard(result.card);
  }

  function handleScan(text: string): void {
    const isBlocked = isPaused || isBusy.current;
    // Recording a new code now would make it a repeat for as long as it stays in view.
    if (isBlocked && !lastSeenMsByText.current.has(text)) return;
    const nowMs = Date.now();
    const isRepeat = nowMs - (lastSeenMsByText.current.get(text) ?? 0) < RESCAN_INTERVAL_MS;
    lastSeenMsByText.current.set(text, nowMs);
    if (!isRepeat && !isBlocked) void processCode(text);
  }

  return { problem, handleScan };
}
