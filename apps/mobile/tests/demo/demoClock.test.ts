import { createDemoClock } from "@/demo/demoClock";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/utilities/time/duration";

const STARTED_AT_MS = Date.parse("2027-03-12T23:59:30Z");
const END_MINUTE = 60;
const clock = createDemoClock(STARTED_AT_MS, END_MINUTE);

function getEventTimeAfter(elapsedMs) {
  jest.setSystemTime(STARTED_AT_MS + elapsedMs);
  return new Date(clock.getTimeMs()).toISOString();
}

test("the clock starts at 10:15 on the day that the demo starts", () => {
  expect(getEventTimeAfter(0)).toBe("2027-03-12T10:15:00.000Z");
});

test("the clock runs ten times as fast as the device's, also past midnight", () => {
  expect(getEventTimeAfter(MINUTE_MS)).toBe("2027-03-12T10:25:00.000Z");
});

test("the clock stops at the end of the event", () => {
  expect(getEventTimeAfter(5 * DAY_MS)).toBe("2027-03-12T11:15:00.000Z");
});

test("the clock stays at the start when the device's time is set back", () => {
  expect(getEventTimeAfter(-HOUR_MS)).toBe("2027-03-12T10:15:00.000Z");
});

test("toDeviceTime returns when the clock reaches an event time", () => {
  expect(clock.toDeviceTime(Date.parse("2027-03-12T10:45:00Z"))).toBe(STARTED_AT_MS + 3 * MINUTE_MS);
});
