import { router } from "expo-router";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { IconButton } from "@/components/common/IconButton";
import { FollowButton } from "@/components/teams/FollowButton";
import { useTeamList } from "@/hooks/events/useEventData";
import { SPACING } from "@/theme/tokens";

export function MatchTeam({ teamNumber }: { teamNumber: number }): ReactNode {
  const pitAddress = useTeamList().data?.teams.find((team) => team.number === teamNumber)?.pitAddress;
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="section">{teamNumber}</AppText>
        {pitAddress && (
          <AppText variant="detail" color="textSecondary">
            Pit {pitAddress}
          </AppText>
        )}
      </View>
      <IconButton
        icon={MapPin}
        variant="plain"
        label={`Find ${teamNumber} on the pit map`}
        onPress={() => router.dismissTo({ pathname: "/pits", params: { team: teamNumber } })}
      />
      <FollowButton teamNumber={teamNumber} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: "row", alignItems: "center" },
  texts: { flex: 1, paddingVertical: SPACING.sm }
});
