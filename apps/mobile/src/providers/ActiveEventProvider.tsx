import { createContext, type ReactNode, use, useMemo } from "react";

import type { ActiveEvent } from "@/api/eventFeed";
import { createEventResources, type EventResources } from "@/api/resources";
import { createServerFeed, type ServerConnection } from "@/api/serverFeed";
import type { EventSummary } from "@/api/types";
import { createDemoEvent } from "@/demo/demoEvent";
import { useServices } from "@/services/services";
import { createVersionedStorage } from "@/storage/versionedStorage";
import { useSelectionStore } from "@/stores/selectionStore";
import { DEVICE_CLOCK, type EventClock } from "@/utilities/time/clock";

const ActiveEventContext = createContext<{ event: ActiveEvent; resources: EventResources } | null>(null);

function createServerEvent(connection: ServerConnection, summary: EventSummary): ActiveEvent {
  return {
    key: summary.key,
    cacheKey: summary.key,
    name: summary.name,
    season: new Date(summary.startDate).getUTCFullYear(),
    isDemo: false,
    clock: DEVICE_CLOCK,
    feed: createServerFeed(connection, summary.key)
  };
}

export function ActiveEventProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const summary = useSelectionStore((selection) => selection.event);
  const demoStartedAtMs = useSelectionStore((selection) => selection.demo?.startedAtMs);

  const value = useMemo(() => {
    const event =
      demoStartedAtMs === undefined
        ? summary && createServerEvent(services, summary)
        : createDemoEvent(demoStartedAtMs);
    const fileStorage = createVersionedStorage(services.files.documents);
    return event && { event, resources: createEventResources(event, fileStorage) };
  }, [services, summary, demoStartedAtMs]);

  return <ActiveEventContext value={value}>{children}</ActiveEventContext>;
}

/** Null until the user has chosen an event or the demo. */
export function useActiveEvent(): ActiveEvent | null {
  return use(ActiveEventContext)?.event ?? null;
}

export function useEventResources(): EventResources | undefined {
  return use(ActiveEventContext)?.resources;
}

export function useEventClock(): EventClock {
  return useActiveEvent()?.clock ?? DEVICE_CLOCK;
}
