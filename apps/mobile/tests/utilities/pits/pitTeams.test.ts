import { buildPitTeams } from "@/utilities/pits/pitTeams";
import { formatInspection } from "@/utilities/pits/pitText";

import { createMatch, createTeam } from "../../support/factories";
import { createPit } from "../../support/pitFactories";

function buildTeams(sources) {
  const defaults = { teams: [createTeam(101)], pits: [], items: [], teamColors: new Map(), cards: new Map() };
  return buildPitTeams({ ...defaults, ...sources });
}

test("a team that moved gets the pit at its new address, although the map is older", () => {
  const pits = [createPit("A1", { teamNumber: 101 }), createPit("A2")];

  const [team] = buildTeams({ teams: [createTeam(101, { pitAddress: "A2" })], pits });

  expect(team.pit.address).toBe("A2");
});

test("a team loses the pit that the team list gives to another", () => {
  const teams = [createTeam(101), createTeam(102, { pitAddress: "A1" })];

  const [first, second] = buildTeams({ teams, pits: [createPit("A1", { teamNumber: 101 })] });

  expect([first.pit?.address, second.pit?.address]).toEqual([undefined, "A1"]);
});

test("a team without an address gets the pit and the address that the map gives it", () => {
  const [team] = buildTeams({ pits: [createPit("A1", { teamNumber: 101 })] });

  expect(team).toMatchObject({ pitAddress: "A1", pit: { address: "A1" } });
});

test("without a team list, the map's teams are listed in order", () => {
  const pits = [createPit("A1", { teamNumber: 971 }), createPit("A2"), createPit("A3", { teamNumber: 87 })];

  expect(buildTeams({ teams: undefined, pits }).map((team) => team.number)).toEqual([87, 971]);
});

test("the next match is the team's first unfinished one", () => {
  const items = [1, 2, 3].map((number) =>
    createMatch(number, { redTeams: [101], status: number === 1 ? "finished" : "scheduled" })
  );

  expect(buildTeams({ items })[0].nextMatch.id).toBe("q2");
});

test.each([
  ["scheduled", false],
  ["queuingSoon", false],
  ["nowQueuing", true],
  ["onDeck", true],
  ["onField", true],
  ["finished", false]
])("for a match that is %s, isCalled is %s", (status, expected) => {
  expect(buildTeams({ items: [createMatch(1, { status })] })[0].isCalled).toBe(expected);
});

test.each([
  [null, null, null, null],
  [true, "complete", null, "Passed inspection"],
  [false, null, null, "Not passed inspection"],
  [false, "queued", 3, "Waiting for inspection · #3 in line"],
  [false, "reinspection", null, "Needs reinspection"]
])(
  "inspectionPassed %s with status %s and position %s reads %s",
  (inspectionPassed, inspectionStatus, inspectionQueuePosition, expected) => {
    expect(formatInspection({ inspectionPassed, inspectionStatus, inspectionQueuePosition })).toBe(expected);
  }
);
