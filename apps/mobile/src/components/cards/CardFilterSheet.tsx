import type { ReactNode } from "react";

import { Button } from "@/components/common/Button";
import { Sheet } from "@/components/common/Sheet";
import type { CardListState } from "@/hooks/cards/useCardList";
import { countSelections, listFilterAbilities } from "@/utilities/cards/cardRows";
import { DRIVETRAIN_OPTIONS } from "@/utilities/cards/cardText";
import { formatCount } from "@/utilities/text";

import { ButtonRow } from "./ButtonRow";
import { Checklist } from "./Checklist";
import { FieldGroup } from "./FieldGroup";

interface CardFilterSheetProps {
  list: CardListState;
  isOpen: boolean;
  onClose: () => void;
}

function AbilityFilter({ list: { allCards, filter, setFilter } }: { list: CardListState }): ReactNode {
  const labels = [...new Set([...listFilterAbilities(allCards), ...filter.abilities])];
  if (labels.length === 0) return null;
  return (
    <FieldGroup title="Has all of these abilities">
      <Checklist
        options={labels.map((label) => ({ value: label, label }))}
        values={filter.abilities}
        onChange={(abilities) => setFilter({ ...filter, abilities })}
      />
    </FieldGroup>
  );
}

export function CardFilterSheet({ list, isOpen, onClose }: CardFilterSheetProps): ReactNode {
  const { filter, setFilter, isFiltered, listedCards, allCards } = list;
  const matchCount = isFiltered ? listedCards.length : allCards.length;
  return (
    <Sheet
      isOpen={isOpen}
      title="Filter cards"
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label={`Show ${formatCount(matchCount, "card")}`} onPress={onClose} />
          <Button
            label="Clear filters"
            variant="outlined"
            disabled={countSelections(filter) === 0}
            onPress={() => setFilter({ ...filter, drivetrains: [], abilities: [] })}
          />
        </ButtonRow>
      }
    >
      <FieldGroup title="Drivetrain">
        <Checklist
          options={DRIVETRAIN_OPTIONS}
          values={filter.drivetrains}
          onChange={(drivetrains) => setFilter({ ...filter, drivetrains })}
        />
      </FieldGroup>
      <AbilityFilter list={list} />
    </Sheet>
  );
}
