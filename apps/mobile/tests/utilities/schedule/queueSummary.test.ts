import { summarizeQueue } from "@/utilities/schedule/queueSummary";

import { createBreak, createFollowing, createMatch, createPlayoff } from "../../support/factories";

const played = createMatch(1, { status: "finished" });
const playedPlayoff = createPlayoff(1, { status: "finished", redTeams: [101, 7, 8], blueTeams: [9, 10, 11] });

test("the user's own team leads even when another followed team queues sooner", () => {
  const summary = summarizeQueue([createMatch(1), createMatch(2)], createFollowing([101, 201], 201));

  expect(summary).toMatchObject({ teamNumber: 201, match: { id: "q2" } });
});

test("without an own team, the followed team that queues next leads", () => {
  const items = [createMatch(1, { status: "onField" }), createMatch(2), createMatch(3)];

  expect(summarizeQueue(items, createFollowing([301, 101, 201]))).toMatchObject({ teamNumber: 201 });
});

test("without a followed team, the event's next match leads, and never a break", () => {
  const items = [played, createBreak({ status: "inProgress" }), createMatch(2)];

  expect(summarizeQueue(items, createFollowing([]))).toMatchObject({ teamNumber: null, match: { id: "q2" } });
});

test.each([
  [
    "only practice is published",
    [createMatch(1, { label: "Practice 1", status: "finished" })],
    101,
    "waitingForQualifications"
  ],
  ["the team is in no match", [played], 999, "notScheduled"],
  ["playoffs are unpublished", [played], 101, "waitingForPlayoffs"],
  [
    "the team's alliance awaits the bracket",
    [played, playedPlayoff, createPlayoff(2)],
    101,
    "waitingForPlayoffs"
  ],
  ["playoffs began without the team", [played, playedPlayoff, createPlayoff(2)], 102, "noMoreMatches"],
  ["every match is played", [played, playedPlayoff], 101, "noMoreMatches"]
])("with no match ahead, when %s", (_, items, team, expectedReason) => {
  expect(summarizeQueue(items, createFollowing([team], team))).toMatchObject({ reason: expectedReason });
});
