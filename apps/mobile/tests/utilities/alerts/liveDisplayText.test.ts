import { formatLiveDisplayText } from "@/utilities/alerts/liveDisplayText";
import { createTimeFormatter } from "@/utilities/time/timeFormatter";

import { createTime } from "../../support/factories";
import { createDisplayMatch, createDisplayState, createDisplayTeam } from "../../support/alertFactories";

const formatText = (options) =>
  formatLiveDisplayText(createDisplayState(options), createTimeFormatter("en-GB", "UTC"));

test("the text has the lead team, the match, the bumpers and the other teams", () => {
  const onDeckTeam = createDisplayTeam(6665, { match: createDisplayMatch(18, { status: "onDeck" }) });

  expect(formatText({ teams: [createDisplayTeam(4990), onDeckTeam], moreTeamCount: 2 })).toEqual({
    title: "4990 queues for Q20 about 10:03",
    body: "Q17 · On field · starts about 10:01\n4990: red bumpers, station 2\n6665 is on deck for Q18\n+2 more"
  });
});

test("a called team is told to queue", () => {
  const teams = [createDisplayTeam(4990, { match: createDisplayMatch(19, { status: "nowQueuing" }) })];

  expect(formatText({ teams }).title).toBe("4990: queue now for Q19");
});

test.each([
  ["missing", null, "4990 queues for Q20 · Time TBD"],
  ["overdue", createTime(-1), "4990 queues for Q20 any moment"],
  ["tomorrow", createTime(24 * 60 + 30), "4990 queues for Q20 about Sat 10:30"]
])("a queue time that is %s reads as such", (_description, queueTime, expected) => {
  expect(formatText({ teams: [createDisplayTeam(4990, { queueTime })] }).title).toBe(expected);
});

test("without followed teams the match is the title", () => {
  const match = createDisplayMatch(1, { countdownTarget: null });

  expect(formatText({ match, teams: [] }).title).toBe("Q1 · Scheduled · Time TBD");
});

test("a match on the field that is past its start has no start time", () => {
  const match = createDisplayMatch(17, { status: "onField", countdownTarget: createTime(-1) });

  expect(formatText({ match, teams: [] }).title).toBe("Q17 · On field");
});

test("a played schedule says so", () => {
  expect(formatText({ match: null, teams: [] }).title).toBe("No more matches on the schedule");
});
