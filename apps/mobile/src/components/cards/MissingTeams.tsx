import ChevronRight from "lucide-react-native/icons/chevron-right";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import type { TeamAtEvent } from "@/api/types";
import { AppText } from "@/components/common/AppText";
import { Divider } from "@/components/common/Divider";
import { Icon } from "@/components/common/Icon";
import { List } from "@/components/common/List";
import { ListRow } from "@/components/common/ListRow";
import { Sheet } from "@/components/common/Sheet";
import { Touchable } from "@/components/common/Touchable";
import { openEditor } from "@/hooks/cards/cardNavigation";
import type { Coverage } from "@/hooks/cards/useCoverage";
import { createThemedStyles } from "@/theme/theme";
import { RADIUS, SPACING } from "@/theme/tokens";
import { formatCount } from "@/utilities/text";

/** The progress through the event's teams. It opens the list of those that have no card. */
export function MissingTeams({ teamCount, collectedCount, missingTeams }: Coverage): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const label = `${formatCount(missingTeams.length, "team")} still missing`;

  function startCard(team: TeamAtEvent): void {
    setIsOpen(false);
    openEditor({ team: String(team.number) });
  }

  return (
    <>
      <Touchable aria-label={label} onPress={() => setIsOpen(true)} style={styles.row}>
        <View style={styles.track}>
          <View style={[styles.progress, { width: `${(100 * collectedCount) / teamCount}%` }]} />
        </View>
        <AppText variant="detailStrong" style={styles.label}>
          {label}
        </AppText>
        <Icon icon={ChevronRight} color="textSecondary" />
      </Touchable>
      <Sheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)} hasOwnScroll>
        <AppText color="textSecondary">
          Scan their code at their pit, or pick a team to fill in by hand.
        </AppText>
        <List
          data={missingTeams}
          keyExtractor={(team) => String(team.number)}
          ItemSeparatorComponent={Divider}
          renderItem={({ item: team }) => (
            <ListRow
              title={`Team ${team.number}`}
              detail={team.pitAddress ? `Pit ${team.pitAddress}` : undefined}
              trailing={<Icon icon={Plus} color="textSecondary" />}
              onPress={() => startCard(team)}
            />
          )}
        />
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  track: {
    flex: 1,
    minWidth: 48,
    height: SPACING.sm,
    marginRight: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
    overflow: "hidden"
  },
  progress: { height: "100%", borderRadius: RADIUS.pill, backgroundColor: colors.accentText },
  label: { flexShrink: 1 }
}));
