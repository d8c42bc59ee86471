import { getCountdown } from "@/utilities/schedule/countdown";
import { createTimeFormatter } from "@/utilities/time/timeFormatter";

import { createMatch } from "../../support/factories";

const losAngeles = createTimeFormatter("en-US", "America/Los_Angeles");
const berlin = createTimeFormatter("de-DE", "Europe/Berlin");

test("clock times follow the locale and time zone", () => {
  expect(losAngeles.formatTime("2027-03-12T22:31:00Z")).toMatch(/^2:31\sPM$/);
  expect(berlin.formatTime("2027-03-12T22:31:00Z")).toBe("23:31");
});

test("a short time leaves out AM and PM", () => {
  expect(losAngeles.formatShortTime("2027-03-12T22:31:00Z")).toBe("2:31");
});

test("a time on another day names the day", () => {
  const nowMs = Date.parse("2027-03-12T22:00:00Z");

  expect(losAngeles.formatTimeWithDay("2027-03-13T17:00:00Z", nowMs)).toMatch(/^Sat 9:00\sAM$/);
});

describe("when daylight saving starts between now and the call", () => {
  const nowMs = Date.parse("2027-03-14T09:55:00Z");
  const match = createMatch(1, { estQueueTime: "2027-03-14T10:05:00Z" });

  test("the clock time jumps by the hour", () => {
    expect([nowMs, match.estQueueTime].map(losAngeles.formatShortTime)).toEqual(["1:55", "3:05"]);
  });

  test.each([losAngeles, berlin])("the countdown is 10 min in $id", (formatter) => {
    const countdown = getCountdown({ kind: "match", teamNumber: 101, match }, nowMs, formatter);

    expect(countdown).toMatchObject({ remainingMs: 600_000 });
  });
});
