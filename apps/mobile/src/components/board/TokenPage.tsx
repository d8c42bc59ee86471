import IdCard from "lucide-react-native/icons/id-card";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";

import { CardDetails } from "@/components/cards/CardDetails";
import { EmptyState } from "@/components/common/EmptyState";
import type { BoardEditor } from "@/hooks/board/useBoardEditor";
import { useOpenTeamCard, useTeamCard } from "@/hooks/cards/useTeamCard";
import { getStationTeam, type Station } from "@/utilities/board/stations";

import { StationTeamPicker } from "./StationTeamPicker";

interface TokenPageProps {
  editor: BoardEditor;
  station: Station;
  onClose: () => void;
}

function TeamCard({ team, onClose }: { team: number; onClose: () => void }): ReactNode {
  const card = useTeamCard(team);
  const openTeamCard = useOpenTeamCard();
  if (card) return <CardDetails card={card} />;

  function openCardEditor(): void {
    onClose();
    openTeamCard(team);
  }

  return (
    <EmptyState
      icon={IdCard}
      title={`No card for team ${team}`}
      message="Scan their QR code in Cards, or write down what their robot can do."
      action={{ label: "New card by hand", onPress: openCardEditor }}
    />
  );
}

export function TokenPage({ editor, station, onClose }: TokenPageProps): ReactNode {
  const team = getStationTeam(editor.match, editor.board.lineups, station);
  const hint = editor.match
    ? "The team and its card appear here once the schedule names it."
    : "Choose a match to see its teams and their cards.";
  return (
    <>
      <StationTeamPicker editor={editor} station={station} />
      {team === null ? (
        <EmptyState icon={Users} title="No team at this station" message={hint} />
      ) : (
        <TeamCard team={team} onClose={onClose} />
      )}
    </>
  );
}
