import IdCard from "lucide-react-native/icons/id-card";
import Star from "lucide-react-native/icons/star";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { IconButton } from "@/components/common/IconButton";
import { useOpenTeamCard } from "@/hooks/cards/useTeamCard";
import { useLayout } from "@/layout/useLayout";
import { toggleFollowedTeam } from "@/stores/selectionStore";
import { createThemedStyles } from "@/theme/theme";
import { SPACING } from "@/theme/tokens";
import type { PitTeam } from "@/utilities/pits/pitTeams";
import { formatPitAddress } from "@/utilities/pits/pitText";
import { joinDetails } from "@/utilities/text";

import { InspectionLine } from "./InspectionLine";
import { NextMatchLine } from "./NextMatchLine";

interface TeamPanelProps {
  team: PitTeam;
  hasMap: boolean;
  onClose: () => void;
}

export function TeamPanel({ team, hasMap, onClose }: TeamPanelProps): ReactNode {
  const styles = useStyles();
  const { isShort } = useLayout();
  const openTeamCard = useOpenTeamCard();
  const isOffMap = hasMap && team.pitAddress !== null && !team.pit;
  return (
    <Card testID="team-panel" padding="none" style={[styles.panel, !isShort && styles.limitedHeight]}>
      <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
        <View style={styles.header}>
          <View style={styles.titles}>
            <AppText variant="title" role="heading" aria-label={`Team ${team.number}`}>
              {team.number}
            </AppText>
            <AppText color="textSecondary" style={styles.address}>
              {joinDetails([formatPitAddress(team), isOffMap && "Not on the map", team.name])}
            </AppText>
          </View>
          <IconButton icon={X} label="Close team details" variant="plain" onPress={onClose} />
        </View>
        <NextMatchLine match={team.nextMatch} />
        <InspectionLine inspection={team} />
        <View style={styles.actions}>
          <Button
            label={team.color ? "Following" : "Follow"}
            accessibilityLabel={`${team.color ? "Following" : "Follow"} ${team.number}`}
            variant="outlined"
            icon={Star}
            iconFill={team.color}
            onPress={() => toggleFollowedTeam(team.number)}
            style={styles.action}
          />
          <Button
            label="Robot card"
            variant="outlined"
            icon={IdCard}
            onPress={() => openTeamCard(team.number)}
            style={styles.action}
          />
        </View>
      </ScrollView>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { flexShrink: 1, marginBottom: SPACING.sm, overflow: "hidden", borderColor: colors.textSecondary },
  // With large text the panel scrolls, and the map keeps some room.
  limitedHeight: { maxHeight: "55%" },
  content: { gap: SPACING.xs, padding: SPACING.md, paddingTop: SPACING.xs },
  header: { flexDirection: "row", alignItems: "center", marginRight: -SPACING.sm, marginBottom: -SPACING.xs },
  titles: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACING.sm },
  address: { flexShrink: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm, marginTop: SPACING.xs },
  action: { flexGrow: 1, minWidth: "40%", paddingHorizontal: SPACING.sm }
}));
