import type { components } from "./schema";

export type ApiSchemas = components["schemas"];

export type Announcement = ApiSchemas["Announcement"];
export type EventList = ApiSchemas["EventList"];
export type EventSummary = ApiSchemas["EventSummary"];
export type ItemKind = ApiSchemas["ItemKind"];
export type ItemStatus = ApiSchemas["ItemStatus"];
export type PitMap = ApiSchemas["PitMap"];
export type Schedule = ApiSchemas["Schedule"];
export type ScheduleItem = ApiSchemas["ScheduleItem"];
export type StatusMessage = ApiSchemas["StatusMessage"];
export type TeamAtEvent = ApiSchemas["TeamAtEvent"];
export type TeamList = ApiSchemas["TeamList"];
