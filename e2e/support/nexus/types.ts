// The wire format of the Nexus for FRC API, v1. Instants are epoch milliseconds; team numbers are strings.

export type NexusMatchStatus = "Queuing soon" | "Now queuing" | "On deck" | "On field";
export type NexusBreak = "Break" | "Lunch" | "End of day" | "Alliance selection" | "Awards break";
type NexusStage = "Queue" | "OnDeck" | "OnField" | "Start";
type NexusTimeName = `${"estimated" | "actual"}${NexusStage}Time` | "scheduledStartTime" | "actualCommitTime";

export interface NexusMatch {
  label: string;
  status: NexusMatchStatus;
  redTeams?: (string | null)[];
  blueTeams?: (string | null)[];
  breakAfter?: NexusBreak;
  replayOf?: string;
  times: Partial<Record<NexusTimeName, number>>;
}

/** `position` is the element's center; `angle` is in degrees, clockwise. */
export interface NexusShape {
  position: { x: number; y: number };
  size: { x: number; y: number };
  angle?: number;
}

export interface NexusMap {
  size: { x: number; y: number };
  pits: Record<string, NexusShape & { team?: string }>;
  areas?: Record<string, NexusShape & { label: string }>;
  labels?: Record<string, NexusShape & { label: string }>;
  arrows?: Record<string, NexusShape & { type: "single" | "double"; color?: string }>;
  walls?: Record<string, NexusShape>;
}

export interface NexusInspection {
  inspected: boolean;
  status?: "not-started" | "queued" | "in-progress" | "hold" | "reinspection" | "complete";
  queuePosition?: number;
}

/** Everything that Nexus serves for one event. A null field makes its endpoint answer 404. */
export interface NexusEventData {
  matches: NexusMatch[];
  announcements: { id: string; announcement: string; postedTime: number }[];
  partsRequests: { id: string; parts: string; requestedByTeam: string; postedTime: number }[];
  teams: string[];
  pits: Record<string, string> | null;
  map: NexusMap | null;
  inspection: Record<string, NexusInspection> | null;
}

export type NexusEndpoint = "status" | "teams" | "pits" | "map" | "inspection";

export interface NexusResponse {
  statusCode: number;
  body: unknown;
}

export type NexusResponses = Record<NexusEndpoint, NexusResponse>;

export interface ListedEvent {
  key: string;
  name: string;
  start: number;
  end: number;
}
