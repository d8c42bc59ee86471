import Star from "lucide-react-native/icons/star";
import Trash from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { TeamAlertSwitch } from "@/components/alerts/TeamAlertSwitch";
import { AppText } from "@/components/common/AppText";
import { ColorPicker } from "@/components/common/ColorPicker";
import { Icon } from "@/components/common/Icon";
import { IconButton } from "@/components/common/IconButton";
import { Section } from "@/components/common/Section";
import { SwitchRow } from "@/components/common/SwitchRow";
import { setPrimaryTeam, setTeamColor, unfollowTeam } from "@/stores/selectionStore";
import { TEAM_COLORS } from "@/theme/colors";
import { SPACING } from "@/theme/tokens";
import type { FollowedTeam } from "@/utilities/teams/following";

export function FollowedTeamCard({ team, isPrimary }: { team: FollowedTeam; isPrimary: boolean }): ReactNode {
  return (
    <Section>
      <View style={styles.summary}>
        <View style={styles.heading}>
          <Icon icon={Star} size="lg" color="textSecondary" fill={team.color} />
          <AppText variant="title" role="heading" style={styles.number}>
            {team.number}
          </AppText>
          <IconButton
            icon={Trash}
            variant="plain"
            label={`Remove ${team.number}`}
            onPress={() => unfollowTeam(team.number)}
          />
        </View>
        <ColorPicker
          label={`Highlight color of ${team.number}`}
          options={TEAM_COLORS}
          value={team.color}
          onChange={(color) => setTeamColor(team.number, color)}
        />
      </View>
      <SwitchRow
        title={`${team.number} is my team`}
        value={isPrimary}
        onChange={(isOn) => setPrimaryTeam(isOn ? team.number : null)}
      />
      <TeamAlertSwitch teamNumber={team.number} />
    </Section>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: SPACING.sm },
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  number: { flex: 1 }
});
