import { router } from "expo-router";
import type { ReactNode } from "react";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { TeamPicker } from "@/components/teams/TeamPicker";
import { Screen } from "@/layout/Screen";
import { ScreenHeader } from "@/layout/ScreenHeader";
import { ScrollContent } from "@/layout/ScrollContent";
import { setPrimaryTeam } from "@/stores/selectionStore";

function openSchedule(): void {
  router.dismissTo("/");
}

function chooseTeam(teamNumber: number): void {
  setPrimaryTeam(teamNumber);
  openSchedule();
}

export function MyTeamScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader
        title="Which team are you with?"
        actions={<Button label="Skip" variant="plain" onPress={openSchedule} />}
      />
      <ScrollContent>
        <AppText color="textSecondary">
          Its next match and a countdown to queue will lead your schedule. You can change this in Settings.
        </AppText>
        <TeamPicker submitLabel="That's my team" onPick={chooseTeam} />
      </ScrollContent>
    </Screen>
  );
}
