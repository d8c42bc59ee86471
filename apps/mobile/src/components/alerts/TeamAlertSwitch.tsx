import type { ReactNode } from "react";

import { SwitchRow } from "@/components/common/SwitchRow";
import { useAlertConfig } from "@/hooks/alerts/useAlertConfig";
import { setTeamMuted } from "@/stores/alertStore";
import { useFollowing } from "@/stores/selectionStore";

export function TeamAlertSwitch({ teamNumber }: { teamNumber: number }): ReactNode {
  const team = useFollowing().teams.find(({ number }) => number === teamNumber);
  const { prefs, alertedTeams } = useAlertConfig();
  if (!team) return null;

  return (
    <SwitchRow
      title={`Alerts for ${teamNumber}`}
      detail={prefs.calledToQueue || prefs.onField ? undefined : "Match alerts are off in Settings"}
      value={alertedTeams.includes(teamNumber)}
      onChange={(isOn) => setTeamMuted(team, !isOn)}
    />
  );
}
