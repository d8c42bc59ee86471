// Runtime checks for responses and their stored copies. The annotations tie each to its generated type.
import { z } from "zod";

import type {
  Announcement,
  EventList,
  EventSummary,
  PitMap,
  Schedule,
  ScheduleItem,
  StatusMessage,
  TeamList
} from "./types";

export const instantSchema = z.iso.datetime({ offset: true });
const allianceSchema = z.array(z.int().nullable());
export const statusSchema = z.enum([
  "scheduled",
  "queuingSoon",
  "nowQueuing",
  "onDeck",
  "onField",
  "inProgress",
  "finished"
]);

export const eventSummarySchema: z.ZodType<EventSummary> = z.object({
  key: z.string(),
  name: z.string(),
  startDate: instantSchema,
  endDate: instantSchema
});

export const eventListSchema: z.ZodType<EventList> = z.object({ events: z.array(eventSummarySchema) });

const scheduleItemSchema: z.ZodType<ScheduleItem> = z.object({
  id: z.string(),
  eventKey: z.string(),
  kind: z.enum(["match", "lunch", "allianceSelection", "break", "endOfDay"]),
  label: z.string(),
  shortLabel: z.string(),
  redTeams: allianceSchema,
  blueTeams: allianceSchema,
  status: statusSchema,
  estQueueTime: instantSchema.nullable(),
  estOnDeckTime: instantSchema.nullable(),
  estOnFieldTime: instantSchema.nullable(),
  estStartTime: instantSchema.nullable(),
  estEndTime: instantSchema.nullable(),
  scheduledStartTime: instantSchema.nullable(),
  replayOf: z.string().nullable()
});

export const announcementSchema: z.ZodType<Announcement> = z.object({
  id: z.string(),
  eventKey: z.string(),
  kind: z.enum(["announcement", "partsRequest"]),
  text: z.string(),
  teamNumber: z.int().nullable(),
  postedAt: instantSchema
});

export const scheduleSchema: z.ZodType<Schedule> = z.object({
  eventKey: z.string(),
  version: z.number(),
  items: z.array(scheduleItemSchema),
  announcements: z.array(announcementSchema)
});

export const statusMessageSchema: z.ZodType<StatusMessage> = z.object({
  eventKey: z.string(),
  version: z.number(),
  changes: z.array(z.object({ matchId: z.string(), oldStatus: statusSchema, newStatus: statusSchema }))
});

export const teamListSchema: z.ZodType<TeamList> = z.object({
  teams: z.array(
    z.object({
      number: z.int(),
      name: z.string().nullable(),
      pitAddress: z.string().nullable(),
      pitX: z.number().nullable(),
      pitY: z.number().nullable(),
      inspectionPassed: z.boolean().nullable(),
      inspectionStatus: z
        .enum(["notStarted", "queued", "inProgress", "hold", "reinspection", "complete"])
        .nullable(),
      inspectionQueuePosition: z.int().nullable(),
      activeQueuing: z.boolean()
    })
  )
});

const mapShapeSchema = z.object({
  id: z.string(),
  x: z.number(),
  y: z.number(),
  width: z.number(),
  height: z.number(),
  angle: z.number()
});
const mapLabelSchema = mapShapeSchema.extend({ label: z.string() });

export const pitMapSchema: z.ZodType<PitMap> = z.object({
  width: z.number(),
  height: z.number(),
  pits: z.array(mapShapeSchema.extend({ address: z.string(), teamNumber: z.int().nullable() })),
  areas: z.array(mapLabelSchema),
  labels: z.array(mapLabelSchema),
  arrows: z.array(
    mapShapeSchema.extend({
      type: z.enum(["single", "double"]),
      color: z.enum(["red", "blue", "purple", "gray"])
    })
  ),
  walls: z.array(mapShapeSchema)
});
