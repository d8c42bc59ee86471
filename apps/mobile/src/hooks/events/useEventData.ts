import type { UseQueryResult } from "@tanstack/react-query";

import type { PitMap, Schedule, ScheduleItem, TeamList } from "@/api/types";
import { useEventResources } from "@/providers/ActiveEventProvider";

import { useResourceBody } from "./useResource";

const NO_ITEMS: ScheduleItem[] = [];

export function useSchedule(): UseQueryResult<Schedule> {
  return useResourceBody(useEventResources()?.schedule);
}

/** Empty until a schedule is loaded. An unchanged item keeps its identity across updates. */
export function useScheduleItems(): ScheduleItem[] {
  return useSchedule().data?.items ?? NO_ITEMS;
}

export function useTeamList(): UseQueryResult<TeamList> {
  return useResourceBody(useEventResources()?.teams);
}

/** The error is a 404 ApiError when the event has no map. */
export function usePitMap(): UseQueryResult<PitMap> {
  return useResourceBody(useEventResources()?.pitMap);
}
