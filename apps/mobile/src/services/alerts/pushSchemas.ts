// Runtime checks for the data of notifications. docs/push-gateway.md describes the messages that carry it.
import { z } from "zod";

import type { AlertPayload, LiveDisplayState } from "@/api/devices";
import { instantSchema, statusSchema } from "@/api/responseSchemas";
import { ALERT_TYPES } from "@/utilities/alerts/alertTypes";
import { ALLIANCES } from "@/utilities/schedule/matches";

import type { NotificationTarget } from "./alertServices";

const targetFields = { eventKey: z.string(), itemId: z.string() };

export const notificationTargetSchema: z.ZodType<NotificationTarget> = z.object({
  ...targetFields,
  type: z.enum(ALERT_TYPES).optional()
});

export const alertPayloadSchema: z.ZodType<AlertPayload> = z.object({
  ...targetFields,
  type: z.enum(ALERT_TYPES),
  title: z.string(),
  body: z.string(),
  teams: z.array(z.int()),
  idempotencyKey: z.string(),
  expiresAt: instantSchema
});

const matchSchema = z.object({
  id: z.string(),
  label: z.string(),
  status: statusSchema,
  countdownTarget: instantSchema.nullable()
});

const teamSchema = z.object({
  number: z.int(),
  match: matchSchema,
  alliance: z.enum(ALLIANCES),
  station: z.int(),
  queueTime: instantSchema.nullable()
});

export const liveDisplayStateSchema: z.ZodType<LiveDisplayState> = z.object({
  event: z.enum(["start", "update", "end"]),
  eventKey: z.string(),
  content: z.object({ match: matchSchema.nullable(), teams: z.array(teamSchema), moreTeamCount: z.int() }),
  updatedAt: instantSchema,
  staleAt: instantSchema
});
