import { type ReactNode, useState } from "react";
import { useController } from "react-hook-form";

import { SegmentedControl } from "@/components/common/SegmentedControl";
import type { EditorControl } from "@/hooks/cards/useCardEditor";
import { getCurrentSeason } from "@/utilities/cards/cardSeason";

import { FieldGroup } from "../FieldGroup";

/** Last season is offered for an event in January that still plays its game. */
export function SeasonField({ control }: { control: EditorControl }): ReactNode {
  const { field } = useController({ control, name: "season" });
  const [initialSeason] = useState(field.value);
  const currentSeason = getCurrentSeason();
  const seasons = [...new Set([initialSeason, String(currentSeason - 1), String(currentSeason)])].sort();
  return (
    <FieldGroup title="Season">
      <SegmentedControl
        label="Season"
        options={seasons.map((season) => ({ value: season, label: season }))}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldGroup>
  );
}
