import { findUnambiguousTeam, searchTeams } from "@/utilities/pits/pitSearch";

import { createTeam } from "../../support/factories";

const TEAMS = [
  createTeam(87, { pitAddress: "A10" }),
  createTeam(1254, { pitAddress: "A1" }),
  createTeam(254, { pitAddress: "B2", name: "Élan Vital" }),
  createTeam(2543)
];

test.each([
  ["", [87, 1254, 254, 2543]],
  ["254", [254, 2543, 1254]],
  [" a1 ", [1254, 87]],
  ["Pit B2", [254]],
  ["team 87", [87]],
  ["vital elan", [254]],
  ["null", []],
  [".*", []]
])("the query %j finds %j", (query, expected) => {
  expect(searchTeams(TEAMS, query).map((team) => team.number)).toEqual(expected);
});

test.each([
  ["1254", 1254],
  ["b2", 254],
  ["254", undefined],
  ["125", undefined],
  ["A1", undefined]
])("the unambiguous team for %j is %s", (query, expected) => {
  expect(findUnambiguousTeam(TEAMS, query)?.number).toBe(expected);
});
