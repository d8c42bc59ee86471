import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactNode } from "react";

import type { ScheduleItem } from "@/api/types";
import { Banner } from "@/components/common/Banner";
import { ALLIANCES, getAllianceTeams } from "@/utilities/schedule/matches";

import { AllianceCard } from "./AllianceCard";
import { MatchTimeline } from "./MatchTimeline";

export function MatchDetail({ match }: { match: ScheduleItem }): ReactNode {
  return (
    <>
      {match.replayOf && <Banner icon={RotateCcw} tone="neutral" message="This match is a replay." />}
      <MatchTimeline match={match} />
      {ALLIANCES.map((alliance) => (
        <AllianceCard key={alliance} alliance={alliance} teams={getAllianceTeams(match, alliance)} />
      ))}
    </>
  );
}
