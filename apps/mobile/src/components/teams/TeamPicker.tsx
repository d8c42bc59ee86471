import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { TextField } from "@/components/common/TextField";
import { useTeamList } from "@/hooks/events/useEventData";
import { SPACING } from "@/theme/tokens";
import { parseTeamNumber, TEAM_NUMBER_MESSAGE } from "@/utilities/teams/teamNumber";

interface TeamPickerProps {
  submitLabel: string;
  /** Teams that the list leaves out. */
  excludedTeams?: number[];
  onPick: (teamNumber: number) => void;
}

const COLUMN_PLACEHOLDER_COUNT = 7;

/** A team from the event's list, or any valid number, since the list may not exist yet. */
export function TeamPicker({ submitLabel, excludedTeams = [], onPick }: TeamPickerProps): ReactNode {
  const [text, setText] = useState("");
  const [error, setError] = useState<string>();
  const eventTeams = useTeamList().data?.teams.map((team) => team.number) ?? [];
  const matchingTeams = eventTeams.filter((team) => String(team).startsWith(text.trim()));
  const suggestions = matchingTeams.filter((team) => !excludedTeams.includes(team));
  const isUnlisted = eventTeams.length > 0 && matchingTeams.length === 0 && parseTeamNumber(text) !== null;

  function changeText(newText: string): void {
    setText(newText);
    setError(undefined);
  }

  function pickTeam(teamNumber: number): void {
    changeText("");
    onPick(teamNumber);
  }

  function submitText(): void {
    const teamNumber = parseTeamNumber(text);
    if (teamNumber === null) setError(TEAM_NUMBER_MESSAGE);
    else pickTeam(teamNumber);
  }

  return (
    <View style={styles.picker}>
      <TextField
        label="Team number"
        placeholder="Type a number"
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitText}
        inputMode="numeric"
        enterKeyHint="done"
        error={error}
        hint={isUnlisted ? "This team isn't on the event's list. You can still follow it." : undefined}
      />
      <Button label={submitLabel} onPress={submitText} disabled={text.trim() === ""} />
      {suggestions.length > 0 && (
        <AppText variant="overline" color="textSecondary" role="heading">
          Teams at this event
        </AppText>
      )}
      <View style={styles.grid}>
        {suggestions.map((team) => (
          <Button
            key={team}
            label={String(team)}
            accessibilityLabel={`Team ${team}`}
            variant="outlined"
            onPress={() => pickTeam(team)}
            style={[styles.cell, styles.team]}
          />
        ))}
        {/* Empty cells keep the last row's buttons as wide as the others. */}
        {Array.from({ length: COLUMN_PLACEHOLDER_COUNT }, (_, index) => (
          <View key={index} style={styles.cell} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.md },
  grid: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
  cell: { flexGrow: 1, minWidth: 72 },
  team: { marginBottom: SPACING.sm, paddingHorizontal: SPACING.xs }
});
