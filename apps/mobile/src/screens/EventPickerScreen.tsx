import { router } from "expo-router";
import CalendarX from "lucide-react-native/icons/calendar-x";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import SearchX from "lucide-react-native/icons/search-x";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { createEventListResource } from "@/api/resources";
import type { EventSummary } from "@/api/types";
import { AppText } from "@/components/common/AppText";
import { Banner } from "@/components/common/Banner";
import { EmptyState } from "@/components/common/EmptyState";
import { List } from "@/components/common/List";
import { ListHeading } from "@/components/common/ListHeading";
import { LoadErrorState } from "@/components/common/LoadErrorState";
import { LoadingState } from "@/components/common/LoadingState";
import { SearchField } from "@/components/common/SearchField";
import { EventCard } from "@/components/events/EventCard";
import { usePullToRefresh } from "@/hooks/app/usePullToRefresh";
import { usePolling, useRefresh, useResourceBody } from "@/hooks/events/useResource";
import { useClockTime } from "@/hooks/time/useClockTime";
import { Screen } from "@/layout/Screen";
import { ScreenHeader } from "@/layout/ScreenHeader";
import { useActiveEvent } from "@/providers/ActiveEventProvider";
import { useServices } from "@/services/services";
import { useTimeFormatter } from "@/stores/deviceStore";
import { selectEvent, startDemo, useSelectionStore } from "@/stores/selectionStore";
import { SPACING } from "@/theme/tokens";
import { buildEventRows, type EventRow } from "@/utilities/events/eventRows";
import { DEVICE_CLOCK } from "@/utilities/time/clock";
import { MINUTE_MS } from "@/utilities/time/duration";

function chooseEvent(event: EventSummary): void {
  const isFirstChoice = useSelectionStore.getState().event === null;
  selectEvent(event);
  if (isFirstChoice) router.replace("/my-team");
  else router.dismissTo("/");
}

function chooseDemo(): void {
  startDemo();
  router.dismissTo("/");
}

export function EventPickerScreen(): ReactNode {
  const { httpClient } = useServices();
  const activeEvent = useActiveEvent();
  const { formatDate } = useTimeFormatter();
  const nowMs = useClockTime(DEVICE_CLOCK, MINUTE_MS);
  const [isFirstLaunch] = useState(activeEvent === null);
  const [query, setQuery] = useState("");

  const resource = useMemo(() => createEventListResource(httpClient), [httpClient]);
  const { data, error } = useResourceBody(resource);
  const refreshEvents = useRefresh(resource);
  const pullToRefresh = usePullToRefresh(refreshEvents);
  usePolling(resource, MINUTE_MS);

  function renderRow(row: EventRow): ReactElement {
    if (typeof row === "string") return <ListHeading label={row} />;
    const dates = [...new Set([formatDate(row.startDate), formatDate(row.endDate)])].join(" – ");
    return (
      <EventCard
        name={row.name}
        detail={`${dates} · ${row.key}`}
        isCurrent={activeEvent?.isDemo === false && activeEvent.key === row.key}
        onPress={() => chooseEvent(row)}
      />
    );
  }

  function renderEmptyList(): ReactElement {
    if (!data && error) return <LoadErrorState subject="the events" error={error} onRetry={refreshEvents} />;
    if (!data) return <LoadingState label="Loading events" />;
    return data.events.length === 0 ? (
      <EmptyState
        icon={CalendarX}
        title="No events right now"
        message="An event appears here once it is set up in Nexus. Until then, try the demo."
      />
    ) : (
      <EmptyState
        icon={SearchX}
        title="No event matches"
        message="Try part of its name, or its event code."
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        hasBackButton={!isFirstLaunch}
        title="Choose your event"
        subtitle={
          isFirstLaunch && <AppText color="textSecondary">Queueside tells you when to queue.</AppText>
        }
      />
      <SearchField label="Search events" value={query} onChangeText={setQuery} />
      {data && error && <Banner icon={WifiOff} message="No connection — showing saved events" />}
      <List
        data={buildEventRows(data?.events ?? [], query, nowMs)}
        renderItem={({ item }) => renderRow(item)}
        keyExtractor={(row) => (typeof row === "string" ? `heading.${row}` : row.key)}
        getItemType={(row) => typeof row}
        ListHeaderComponent={
          <View style={styles.demoRow}>
            <EventCard
              name="Demo event"
              detail="Works without a connection"
              icon={FlaskConical}
              isCurrent={activeEvent?.isDemo === true}
              onPress={chooseDemo}
            />
          </View>
        }
        ListEmptyComponent={renderEmptyList()}
        {...pullToRefresh}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ demoRow: { paddingBottom: SPACING.sm } });
