import { router } from "expo-router";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { IconButton } from "@/components/common/IconButton";
import { Touchable } from "@/components/common/Touchable";
import { FollowButton } from "@/components/teams/FollowButton";
import { useOpenTeamCard, useTeamCard } from "@/hooks/cards/useTeamCard";
import { useTeamList } from "@/hooks/events/useEventData";
import { SPACING } from "@/theme/tokens";
import { summarizeCard } from "@/utilities/cards/cardText";
import { joinDetails } from "@/utilities/text";

export function MatchTeam({ teamNumber }: { teamNumber: number }): ReactNode {
  const pitAddress = useTeamList().data?.teams.find((team) => team.number === teamNumber)?.pitAddress;
  const card = useTeamCard(teamNumber);
  const openTeamCard = useOpenTeamCard();
  const cardText = card ? summarizeCard(card) || "Has a card" : "No card yet";
  const details = joinDetails([pitAddress && `Pit ${pitAddress}`, cardText]);
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`Team ${teamNumber}, ${details}`}
        accessibilityHint="Opens the robot card"
        onPress={() => openTeamCard(teamNumber)}
        style={styles.texts}
      >
        <AppText variant="section">{teamNumber}</AppText>
        <AppText variant="detail" color="textSecondary">
          {details}
        </AppText>
      </Touchable>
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
