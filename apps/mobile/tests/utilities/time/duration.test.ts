import { formatAge, formatCountdown } from "@/utilities/time/duration";

test.each([
  [400, "1s"],
  [59_500, "1m 0s"],
  [144_000, "2m 24s"],
  [3_900_000, "1h 5m"]
])("a countdown of %i ms reads %s", (remainingMs, expectedText) => {
  expect(formatCountdown(remainingMs)).toBe(expectedText);
});

test.each([
  [-200, "0 s"],
  [59_999, "59 s"],
  [720_000, "12 min"],
  [90_000_000, "1 d"]
])("an age of %i ms reads %s", (ageMs, expectedText) => {
  expect(formatAge(ageMs)).toBe(expectedText);
});
