import CalendarCheck from "lucide-react-native/icons/calendar-check";
import ClockAlert from "lucide-react-native/icons/clock-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";

import { Banner } from "@/components/common/Banner";
import { useConnectionState, useFreshness } from "@/hooks/events/useConnection";
import { useClockTime } from "@/hooks/time/useClockTime";
import { useTimeFormatter } from "@/stores/deviceStore";
import { getUpdatedAtMs } from "@/utilities/schedule/connection";
import { DEVICE_CLOCK } from "@/utilities/time/clock";
import { MINUTE_MS } from "@/utilities/time/duration";

const BANNERS = {
  offline: { icon: WifiOff, cause: "Offline", tone: "warning" },
  delayed: { icon: ClockAlert, cause: "The event's feed is delayed", tone: "warning" },
  ended: { icon: CalendarCheck, cause: "This event has ended", tone: "neutral" }
} as const;

/** The offline bar. It renders nothing while the schedule is live or absent. */
export function ConnectionBanner(): ReactNode {
  const state = useConnectionState();
  const freshness = useFreshness();
  const formatter = useTimeFormatter();
  const nowMs = useClockTime(DEVICE_CLOCK, MINUTE_MS);
  if (state === "live" || !freshness) return null;

  const { icon, cause, tone } = BANNERS[state];
  const time = formatter.formatTimeWithDay(getUpdatedAtMs(freshness), nowMs);
  return <Banner icon={icon} tone={tone} message={`${cause} — data from ${time}`} />;
}
