import { REBUILT_FIELD } from "@/seasons/field2026";
import { assignTeam, getLineup, getTokenPosition, STATIONS } from "@/utilities/board/stations";

import { createPlayoff } from "../../support/factories";

const getRedLineup = (redTeams, red?) => getLineup(createPlayoff(1, { redTeams }), { red }, "red");

test("an empty station stays empty", () => {
  expect(getRedLineup([254, null, 971])).toEqual([254, null, 971]);
});

test("the first three of four teams play by default", () => {
  expect(getRedLineup([1, 2, 3, 4])).toEqual([1, 2, 3]);
});

test("the user's lineup survives a reordering of the alliance", () => {
  expect(getRedLineup([4, 3, 2, 1], [1, 4, 3])).toEqual([1, 4, 3]);
});

test("the schedule's lineup returns when a chosen team is replaced", () => {
  expect(getRedLineup([1, 2, 3, 5], [1, 4, 3])).toEqual([1, 2, 3]);
});

test("a team that already plays trades stations", () => {
  expect(assignTeam([1, 2, 3], 0, 3)).toEqual([3, 2, 1]);
});

test("red's start positions are blue's rotated, not mirrored", () => {
  const redOne = STATIONS.find(({ id }) => id === "red1");

  expect(getTokenPosition(REBUILT_FIELD, {}, redOne)).toEqual({ x: 651.2 - 136, y: 317.7 - 99 });
});
