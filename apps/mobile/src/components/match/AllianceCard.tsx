import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Divider } from "@/components/common/Divider";
import { SPACING, TOUCH_TARGET } from "@/theme/tokens";
import { type Alliance, ALLIANCE_NAMES } from "@/utilities/schedule/matches";
import { TEAMS_UNKNOWN } from "@/utilities/schedule/matchText";

import { MatchTeam } from "./MatchTeam";

export function AllianceCard({
  alliance,
  teams
}: {
  alliance: Alliance;
  teams: (number | null)[];
}): ReactNode {
  return (
    <Card padding="none" style={styles.card}>
      <AppText variant="overline" color={`${alliance}Text`} role="heading" style={styles.heading}>
        {ALLIANCE_NAMES[alliance]} alliance
      </AppText>
      {teams.length === 0 && (
        <AppText color="textSecondary" style={styles.undecided}>
          {TEAMS_UNKNOWN}
        </AppText>
      )}
      {teams.map((teamNumber, index) => (
        <Fragment key={index}>
          <Divider />
          <View style={styles.station}>
            <AppText
              variant="detail"
              color="textSecondary"
              aria-label={`Station ${index + 1}`}
              style={styles.stationNumber}
            >
              {index + 1}
            </AppText>
            {teamNumber === null ? (
              <AppText color="textSecondary">Empty station</AppText>
            ) : (
              <MatchTeam teamNumber={teamNumber} />
            )}
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm },
  heading: { paddingVertical: SPACING.md },
  undecided: { paddingBottom: SPACING.lg },
  stationNumber: { fontVariant: ["tabular-nums"] },
  station: { flexDirection: "row", alignItems: "center", gap: SPACING.md, minHeight: TOUCH_TARGET.primary }
});
