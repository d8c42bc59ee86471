import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { SegmentedControl, type SegmentOption } from "@/components/common/SegmentedControl";
import { Touchable } from "@/components/common/Touchable";
import { SPACING } from "@/theme/tokens";
import type { ScheduleFilter } from "@/utilities/schedule/scheduleRows";

interface ScheduleControlsProps {
  filter: ScheduleFilter;
  onFilterChange: (filter: ScheduleFilter) => void;
  playedCount: number;
  showsPlayed: boolean;
  onShowsPlayedChange: (showsPlayed: boolean) => void;
}

const FILTER_OPTIONS: SegmentOption<ScheduleFilter>[] = [
  { value: "all", label: "All" },
  { value: "followed", label: "Followed" }
];

export function ScheduleControls({ playedCount, showsPlayed, ...props }: ScheduleControlsProps): ReactNode {
  return (
    <View style={styles.row}>
      <SegmentedControl
        label="Matches to show"
        options={FILTER_OPTIONS}
        value={props.filter}
        onChange={props.onFilterChange}
        style={styles.filter}
      />
      {playedCount > 0 && (
        <Touchable
          aria-label={`${showsPlayed ? "Hide" : "Show"} ${playedCount} played`}
          aria-expanded={showsPlayed}
          onPress={() => props.onShowsPlayedChange(!showsPlayed)}
          style={styles.playedToggle}
        >
          <AppText variant="label" color="textSecondary">
            {playedCount} played
          </AppText>
          <Icon icon={showsPlayed ? ChevronUp : ChevronDown} color="textSecondary" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.md },
  filter: { flexGrow: 1 },
  playedToggle: { flexDirection: "row", alignItems: "center", gap: SPACING.xxs }
});
