import { useIsScheduleCurrent } from "@/hooks/events/useConnection";
import { useEventTime } from "@/hooks/time/useClockTime";
import { useTimeFormatter } from "@/stores/deviceStore";
import { type Countdown, getCountdown } from "@/utilities/schedule/countdown";
import { type CountdownText, getCountdownText } from "@/utilities/schedule/countdownText";
import type { MatchSummary } from "@/utilities/schedule/queueSummary";

/** Renders the caller every second. */
export function useCountdown(summary: MatchSummary): CountdownText & { countdown: Countdown } {
  const nowMs = useEventTime();
  const formatter = useTimeFormatter();
  const isLive = useIsScheduleCurrent();
  const countdown = getCountdown(summary, nowMs, formatter);
  return { countdown, ...getCountdownText(summary, countdown, { nowMs, formatter, isLive }) };
}
