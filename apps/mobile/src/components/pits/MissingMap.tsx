import type { LucideIcon } from "lucide-react-native";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import MapIcon from "lucide-react-native/icons/map";
import type { ReactNode } from "react";

import { Banner } from "@/components/common/Banner";
import { EmptyState } from "@/components/common/EmptyState";
import type { MissingMapReason } from "@/hooks/pits/usePitData";

const NOTICES: Record<MissingMapReason, { icon: LucideIcon; title: string; message: string }> = {
  loading: {
    icon: CloudDownload,
    title: "Loading the pit map…",
    message: "Once it has loaded, a copy stays on this device."
  },
  unpublished: {
    icon: MapIcon,
    title: "This event has no pit map yet",
    message: "The map appears here as soon as the event publishes it."
  },
  failed: {
    icon: CloudAlert,
    title: "Couldn't load the pit map yet",
    message: "Queueside keeps trying. Once it has loaded, a copy stays on this device."
  }
};

export function MissingMapBanner({ reason }: { reason: MissingMapReason }): ReactNode {
  return <Banner tone="neutral" icon={NOTICES[reason].icon} message={NOTICES[reason].title} />;
}

export function MissingMapState({ reason }: { reason: MissingMapReason }): ReactNode {
  return <EmptyState {...NOTICES[reason]} />;
}
