import { Divider, HStack, Image, type ImageProps, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  accessibilityHidden,
  activityBackgroundTint,
  background,
  clipShape,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  widgetURL
} from "@expo/ui/swift-ui/modifiers";
import type { LiveActivityEnvironment, LiveActivityLayout } from "expo-widgets";
import type { ReactNode } from "react";

import type { LiveDisplayMatch, LiveDisplayState, LiveDisplayTeam } from "@/api/devices";

/**
 * Babel turns this function into a string that runs in the widget extension. Only @expo/ui's components and
 * modifiers exist there, so every constant and function is declared inside it, and it cannot be split up.
 */
export function renderLiveActivity(
  state: LiveDisplayState,
  environment: LiveActivityEnvironment
): LiveActivityLayout {
  "widget";

  const COLORS = {
    sunken: "#020617",
    surface: "#1e293b",
    text: "#e5e7eb",
    textSecondary: "#a3adbd",
    accentText: "#adff2f",
    warningText: "#fbbf24",
    infoText: "#67e8f9",
    redText: "#fca5a5",
    blueText: "#93c5fd"
  };
  const STATUSES: Record<
    string,
    { label: string; icon: ImageProps["systemName"]; color: string } | undefined
  > = {
    queuingSoon: { label: "Queuing soon", icon: "hourglass", color: COLORS.warningText },
    nowQueuing: { label: "Now queuing", icon: "megaphone", color: COLORS.warningText },
    onDeck: { label: "On deck", icon: "chevron.right.2", color: COLORS.infoText },
    onField: { label: "On field", icon: "flag", color: COLORS.accentText }
  };
  const SCHEDULED = { label: "Scheduled", icon: "calendar", color: COLORS.textSecondary } as const;
  const CALLED_TEXTS: Record<string, string | undefined> = {
    nowQueuing: "Queue now",
    onDeck: "On deck",
    onField: "On field"
  };
  const WEEKDAYS = ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"];
  const MAX_COUNTDOWN_MS = 60 * 60 * 1000;

  const now = new Date();
  const { match, teams, moreTeamCount } = state.content;
  const leadTeam = teams[0];
  const isEnded = state.event === "end";
  const isLive = !isEnded && !environment.isStale;
  const link = widgetURL(`queueside://${match ? `match/${(leadTeam?.match ?? match).id}` : ""}`);

  function renderText(
    children: ReactNode,
    size: number,
    color: string,
    weight?: "semibold" | "bold"
  ): ReactNode {
    const modifiers = [
      font({ size, weight }),
      foregroundStyle(color),
      monospacedDigit(),
      lineLimit(1),
      minimumScaleFactor(0.6)
    ];
    return <Text modifiers={modifiers}>{children}</Text>;
  }

  function renderIcon(systemName: ImageProps["systemName"], size: number, color: string): ReactNode {
    return <Image systemName={systemName} size={size} color={color} modifiers={[accessibilityHidden()]} />;
  }

  /** A timer takes all the width that it is offered, so it needs a bounded frame. */
  function alignTrailing(children: ReactNode, maxWidth: number): ReactNode {
    const modifiers = [multilineTextAlignment("trailing"), frame({ maxWidth, alignment: "trailing" })];
    return <VStack modifiers={modifiers}>{children}</VStack>;
  }

  function isToday(instant: string): boolean {
    return new Date(instant).toDateString() === now.toDateString();
  }

  function renderClockTime(instant: string): ReactNode {
    const date = new Date(instant);
    const day = isToday(instant) ? "" : `${WEEKDAYS[date.getDay()] ?? ""} `;
    return (
      <Text>
        {day}
        <Text date={date} dateStyle="time" />
      </Text>
    );
  }

  /** `preposition` joins a verb to `value`: "starts in 0:40", "starts at 3:27 PM". */
  function getEstimate(instant: string | null): {
    preposition: string;
    value: ReactNode;
    shortValue?: string;
  } {
    if (instant === null) return { preposition: "", value: "Time TBD", shortValue: "TBD" };
    const remainingMs = Date.parse(instant) - now.getTime();
    if (!isLive || remainingMs > MAX_COUNTDOWN_MS) {
      return { preposition: isToday(instant) ? " at" : "", value: renderClockTime(instant) };
    }
    if (remainingMs <= 0) return { preposition: "", value: "Any moment", shortValue: "Now" };
    return { preposition: " in", value: <Text timerInterval={{ lower: now, upper: new Date(instant) }} /> };
  }

  function renderStatusChip({ status }: LiveDisplayMatch): ReactNode {
    const { label, icon, color } = STATUSES[status] ?? SCHEDULED;
    const isFilled = isLive && (status === "nowQueuing" || status === "onField");
    const textColor = isFilled ? COLORS.sunken : isLive ? color : COLORS.textSecondary;
    const modifiers = [
      padding({ horizontal: 8, vertical: 3 }),
      background(isFilled ? color : COLORS.surface),
      clipShape("capsule"),
      layoutPriority(1)
    ];
    return (
      <HStack spacing={4} modifiers={modifiers}>
        {renderIcon(icon, 11, textColor)}
        {renderText(label, 13, textColor, "semibold")}
      </HStack>
    );
  }

  function renderStart({ status, countdownTarget }: LiveDisplayMatch): ReactNode {
    if (!isLive && !isEnded) return <Text>Last updated {renderClockTime(state.updatedAt)}</Text>;
    if (countdownTarget === null) return "Time TBD";
    if (Date.parse(countdownTarget) <= now.getTime())
      return status === "onField" ? "now" : "starts any moment";
    const { preposition, value } = getEstimate(countdownTarget);
    return (
      <Text>
        starts{preposition} {value}
      </Text>
    );
  }

  function renderMatchRow(shownMatch: LiveDisplayMatch): ReactNode {
    return (
      <HStack spacing={8}>
        {renderText(shownMatch.label, 15, COLORS.text, "bold")}
        {renderStatusChip(shownMatch)}
        <Spacer />
        {alignTrailing(renderText(renderStart(shownMatch), 15, COLORS.textSecondary), 170)}
      </HStack>
    );
  }

  function renderHeadline(title: string, detail: ReactNode, value: ReactNode, color: string): ReactNode {
    return (
      <HStack spacing={8}>
        <VStack alignment="leading" spacing={3} modifiers={[layoutPriority(1)]}>
          {renderText(title, 17, COLORS.text, "bold")}
          {detail}
        </VStack>
        <Spacer />
        {value && alignTrailing(renderText(value, 36, isLive ? color : COLORS.textSecondary, "bold"), 130)}
      </HStack>
    );
  }

  function renderLeadTeam(team: LiveDisplayTeam): ReactNode {
    const { label, status } = team.match;
    const color = team.alliance === "red" ? COLORS.redText : COLORS.blueText;
    const bumpers = (
      <HStack spacing={4}>
        {renderIcon("shield", 12, color)}
        {renderText(
          `${team.alliance === "red" ? "Red" : "Blue"} bumpers · ${team.station > 3 ? "backup" : team.station}`,
          15,
          color,
          "semibold"
        )}
      </HStack>
    );
    const calledText = CALLED_TEXTS[status];
    if (calledText)
      return renderHeadline(
        `${team.number} in ${label}`,
        bumpers,
        calledText,
        (STATUSES[status] ?? SCHEDULED).color
      );
    const { preposition, value } = getEstimate(team.queueTime);
    return renderHeadline(
      `${team.number} queues for ${label}${preposition}`,
      bumpers,
      value,
      COLORS.accentText
    );
  }

  function renderTeamStatus({ match: teamMatch, queueTime }: LiveDisplayTeam): ReactNode {
    const calledText = CALLED_TEXTS[teamMatch.status];
    if (calledText) return `${calledText.toLowerCase()} ${teamMatch.label}`;
    if (queueTime === null) return "Time TBD";
    const isOverdue = isLive && Date.parse(queueTime) <= now.getTime();
    return <Text>queues {isOverdue ? "any moment" : renderClockTime(queueTime)}</Text>;
  }

  function renderOtherTeams(): ReactNode {
    if (isEnded && match?.status !== "scheduled")
      return renderText("Open Queueside to continue", 13, COLORS.text);
    if (teams.length < 2) return null;
    return (
      <HStack spacing={12}>
        {teams.slice(1).map((team) => (
          <Text
            key={team.number}
            modifiers={[
              font({ size: 13 }),
              foregroundStyle(COLORS.text),
              lineLimit(1),
              minimumScaleFactor(0.7)
            ]}
          >
            <Text modifiers={[font({ size: 13, weight: "bold" })]}>{team.number}</Text>{" "}
            {renderTeamStatus(team)}
          </Text>
        ))}
        {moreTeamCount > 0 && renderText(`+${moreTeamCount} more`, 13, COLORS.textSecondary)}
      </HStack>
    );
  }

  const bannerModifiers = [padding({ all: 16 }), activityBackgroundTint(COLORS.sunken), link];

  if (!match) {
    const icon = renderIcon("flag.checkered", 14, COLORS.accentText);
    const message = renderHeadline(
      "No more matches",
      renderText("Every scheduled match has been played.", 15, COLORS.textSecondary),
      null,
      COLORS.text
    );
    return {
      banner: <VStack modifiers={bannerModifiers}>{message}</VStack>,
      compactLeading: icon,
      compactTrailing: renderText("Done", 14, COLORS.text, "bold"),
      minimal: icon,
      expandedBottom: message
    };
  }

  const status = STATUSES[match.status] ?? SCHEDULED;
  const statusColor = isLive ? status.color : COLORS.textSecondary;
  const start = getEstimate(match.countdownTarget);

  return {
    banner: (
      <VStack alignment="leading" spacing={8} modifiers={bannerModifiers}>
        {leadTeam && renderLeadTeam(leadTeam)}
        {leadTeam && <Divider modifiers={[background(COLORS.surface)]} />}
        {leadTeam || !isLive
          ? renderMatchRow(match)
          : renderHeadline(
              `${match.label} starts${start.preposition}`,
              renderStatusChip(match),
              start.value,
              COLORS.accentText
            )}
        {renderOtherTeams()}
      </VStack>
    ),
    compactLeading: (
      <HStack spacing={4} modifiers={[link]}>
        {renderIcon(status.icon, 12, statusColor)}
        {renderText(match.label, 14, COLORS.text, "bold")}
      </HStack>
    ),
    compactTrailing: isLive
      ? alignTrailing(renderText(start.shortValue ?? start.value, 14, COLORS.accentText, "bold"), 48)
      : renderText("Paused", 14, COLORS.textSecondary),
    minimal: <HStack modifiers={[link]}>{renderText(match.label, 13, statusColor, "bold")}</HStack>,
    expandedBottom: (
      <VStack alignment="leading" spacing={6} modifiers={[padding({ horizontal: 8 }), link]}>
        {leadTeam && renderLeadTeam(leadTeam)}
        {renderMatchRow(match)}
        {renderOtherTeams()}
      </VStack>
    )
  };
}
