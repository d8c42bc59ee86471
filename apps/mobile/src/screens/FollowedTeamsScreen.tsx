import Plus from "lucide-react-native/icons/plus";
import Star from "lucide-react-native/icons/star";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { List } from "@/components/common/List";
import { Sheet } from "@/components/common/Sheet";
import { FollowedTeamCard } from "@/components/teams/FollowedTeamCard";
import { TeamPicker } from "@/components/teams/TeamPicker";
import { Screen } from "@/layout/Screen";
import { ScreenHeader } from "@/layout/ScreenHeader";
import { ScrollContent } from "@/layout/ScrollContent";
import { followTeam, useFollowing } from "@/stores/selectionStore";

export function FollowedTeamsScreen(): ReactNode {
  const { teams, primaryTeam } = useFollowing();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function addTeam(teamNumber: number): void {
    setIsPickerOpen(false);
    followTeam(teamNumber);
  }

  return (
    <Screen
      footer={
        <Button
          label="Add a team"
          icon={Plus}
          size="large"
          onPress={() => setIsPickerOpen(true)}
          style={styles.add}
        />
      }
    >
      <ScreenHeader hasBackButton title="Followed teams" />
      {teams.length === 0 ? (
        <ScrollContent>
          <EmptyState
            icon={Star}
            title="No teams yet"
            message="A followed team stands out on the schedule and the pit map, and can alert you when it's called."
          />
        </ScrollContent>
      ) : (
        <List
          // The newest team comes first, so that it is in view after it is added.
          data={[...teams].reverse()}
          keyExtractor={(team) => String(team.number)}
          renderItem={({ item }) => <FollowedTeamCard team={item} isPrimary={item.number === primaryTeam} />}
        />
      )}
      <Sheet isOpen={isPickerOpen} title="Add a team" onClose={() => setIsPickerOpen(false)} hasOwnScroll>
        <ScrollContent>
          <TeamPicker
            submitLabel="Follow"
            excludedTeams={teams.map((team) => team.number)}
            onPick={addTeam}
          />
        </ScrollContent>
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({ add: { flexGrow: 1 } });
