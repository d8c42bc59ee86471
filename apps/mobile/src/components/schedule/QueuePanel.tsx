import type { ReactNode } from "react";

import { useQueueSummary } from "@/hooks/schedule/useQueueSummary";

import { IdlePanel } from "./IdlePanel";
import { MatchPanel } from "./MatchPanel";

export function QueuePanel(): ReactNode {
  const summary = useQueueSummary();
  if (!summary) return null;
  return summary.kind === "match" ? <MatchPanel summary={summary} /> : <IdlePanel summary={summary} />;
}
