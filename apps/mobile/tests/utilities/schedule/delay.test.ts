import { describeDelay } from "@/utilities/schedule/delay";

import { createMatch, createTime } from "../../support/factories";

test.each([
  [1, "running on time"],
  [-5, "running 5 min early"],
  [75, "running 1 h 15 min late"],
  [24 * 60, undefined]
])("a start estimate %i min after the published time reads %s", (delayMinutes, expectedText) => {
  const times = { scheduledStartTime: createTime(0), estStartTime: createTime(delayMinutes) };

  expect(describeDelay([createMatch(1, { status: "onDeck", ...times })])).toBe(expectedText);
});
