import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Check from "lucide-react-native/icons/check";
import ChevronsRight from "lucide-react-native/icons/chevrons-right";
import Flag from "lucide-react-native/icons/flag";
import Hourglass from "lucide-react-native/icons/hourglass";
import Megaphone from "lucide-react-native/icons/megaphone";
import Play from "lucide-react-native/icons/play";
import type { ReactNode } from "react";

import type { ItemStatus } from "@/api/types";
import { Chip, type ChipProps } from "@/components/common/Chip";
import { STATUS_LABELS } from "@/utilities/schedule/matches";

const STATUS_STYLES: Record<ItemStatus, Omit<ChipProps, "label">> = {
  scheduled: { icon: CalendarClock, color: "textSecondary" },
  queuingSoon: { icon: Hourglass, color: "warningText" },
  nowQueuing: { icon: Megaphone, color: "onBrightFill", fill: "warningFill" },
  onDeck: { icon: ChevronsRight, color: "infoText" },
  onField: { icon: Flag, color: "onBrightFill", fill: "accentFill" },
  inProgress: { icon: Play, color: "onBrightFill", fill: "accentFill" },
  finished: { icon: Check, color: "textSecondary", fill: "sunken" }
};

export function StatusChip({ status }: { status: ItemStatus }): ReactNode {
  return <Chip label={STATUS_LABELS[status]} {...STATUS_STYLES[status]} />;
}
