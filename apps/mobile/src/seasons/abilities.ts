/** A card stores an ability as its label, so changing a label turns it into free text on existing cards. */
export interface SeasonAbilities {
  /** The editor's checklist. */
  checklist: readonly string[];
  /** What an alliance partner asks about first, in descending order. A one-line summary names one. */
  highlights: readonly string[];
}

const REBUILT_ABILITIES: SeasonAbilities = {
  checklist: [
    "Scores in the hub",
    "Shoots while driving",
    "Passes fuel to partners",
    "Delivers fuel to the outpost",
    "Picks up fuel from the floor",
    "Picks up from the depot",
    "Loads at the outpost",
    "Drives under the trench",
    "Crosses the bump",
    "Scores in auto",
    "Collects from midfield in auto",
    "Climbs in auto",
    "Climbs to level 1",
    "Climbs to level 2",
    "Climbs to level 3",
    "Plays defense"
  ],
  highlights: ["Climbs to level 3", "Climbs to level 2", "Climbs to level 1", "Scores in auto"]
};

const GAME_NEUTRAL_ABILITIES: SeasonAbilities = {
  checklist: [
    "Scores in auto",
    "Picks up from the floor",
    "Takes from a human player",
    "Passes to partners",
    "Plays defense",
    "Has an endgame action"
  ],
  highlights: ["Scores in auto", "Has an endgame action"]
};

const ABILITIES_BY_SEASON: Partial<Record<number, SeasonAbilities>> = { 2026: REBUILT_ABILITIES };

export function getSeasonAbilities(season: number): SeasonAbilities {
  return ABILITIES_BY_SEASON[season] ?? GAME_NEUTRAL_ABILITIES;
}
