import type { LiveDisplayMatch, LiveDisplayState, LiveDisplayTeam } from "@/api/devices";
import { STATUS_LABELS } from "@/utilities/schedule/matches";
import { TIME_UNKNOWN } from "@/utilities/schedule/matchText";
import { joinDetails } from "@/utilities/text";
import type { TimeFormatter } from "@/utilities/time/timeFormatter";

import { formatStation, type NotificationText } from "./alertText";

type EstimateFormatter = (instant: string | null) => string;

const OVERDUE = "any moment";

function formatMatch(match: LiveDisplayMatch | null, formatEstimate: EstimateFormatter): string {
  if (!match) return "No more matches on the schedule";
  const estimate = match.countdownTarget && formatEstimate(match.countdownTarget);
  const isUnderway = match.status === "onField" && estimate === OVERDUE;
  const start = estimate ? `starts ${estimate}` : TIME_UNKNOWN;
  return joinDetails([match.label, STATUS_LABELS[match.status], !isUnderway && start]);
}

function formatTeam(
  { number, match, queueTime }: LiveDisplayTeam,
  formatEstimate: EstimateFormatter
): string {
  switch (match.status) {
    case "nowQueuing":
      return `${number}: queue now for ${match.label}`;
    case "onDeck":
      return `${number} is on deck for ${match.label}`;
    case "onField":
      return `${number} is on the field for ${match.label}`;
    default:
      return `${number} queues for ${match.label} ${formatEstimate(queueTime)}`;
  }
}

/** The live display as text, for Android, whose notification has clock times in place of countdowns. */
export function formatLiveDisplayText(state: LiveDisplayState, formatter: TimeFormatter): NotificationText {
  const updatedAtMs = Date.parse(state.updatedAt);
  const formatEstimate: EstimateFormatter = (instant) => {
    if (instant === null) return `· ${TIME_UNKNOWN}`;
    return Date.parse(instant) <= updatedAtMs
      ? OVERDUE
      : `about ${formatter.formatTimeWithDay(instant, updatedAtMs)}`;
  };
  const { match, teams, moreTeamCount } = state.content;
  const [leadTeam, ...otherTeams] = teams;
  const matchLine = formatMatch(match, formatEstimate);
  if (!leadTeam) return { title: matchLine, body: "" };

  const lines = [
    // A collapsed notification shows the first line only, so the match comes first.
    matchLine,
    `${leadTeam.number}: ${formatStation(leadTeam.alliance, leadTeam.station)}`,
    ...otherTeams.map((team) => formatTeam(team, formatEstimate)),
    moreTeamCount > 0 && `+${moreTeamCount} more`
  ];
  return { title: formatTeam(leadTeam, formatEstimate), body: lines.filter(Boolean).join("\n") };
}
