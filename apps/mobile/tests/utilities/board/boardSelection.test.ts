import { findDefaultMatch, getBoardKey, getSelectedMatch } from "@/utilities/board/boardSelection";
import { summarizeQueue } from "@/utilities/schedule/queueSummary";

import { createFollowing, createMatch } from "../../support/factories";

const findDefaultId = (items, team) =>
  findDefaultMatch(items, summarizeQueue(items, createFollowing([team], team)))?.id;

test("while the user's team is on the field, the default is its following match", () => {
  const items = [
    createMatch(1, { status: "onField" }),
    createMatch(2),
    createMatch(3, { redTeams: [101, 2, 3] })
  ];

  expect(findDefaultId(items, 101)).toBe("q3");
});

test("when the user's team has no match left, the default is the event's next match", () => {
  expect(findDefaultId([createMatch(1, { status: "finished" }), createMatch(2)], 101)).toBe("q2");
});

test("a match that leaves the schedule stays selected", () => {
  const match = createMatch(1);

  expect(getSelectedMatch({ match, isUserChoice: true }, [createMatch(2)])).toBe(match);
});

test("the same match number at two events has two boards", () => {
  expect(getBoardKey(createMatch(1))).not.toBe(getBoardKey(createMatch(1, { eventKey: "2027other" })));
});
