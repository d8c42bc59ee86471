import { act } from "@testing-library/react-native";

import * as matchText from "@/utilities/schedule/matchText";

import { createMatch } from "../support/factories";
import { advanceTime, renderApp } from "../support/renderApp";

// A match row calls describeMatch exactly once per render.
jest.mock("@/utilities/schedule/matchText", () => {
  const actual = jest.requireActual("@/utilities/schedule/matchText");
  return { ...actual, describeMatch: jest.fn(actual.describeMatch) };
});

const listRenderedRowIds = () => matchText.describeMatch.mock.calls.map(([match]) => match.id);

async function renderSchedule() {
  const app = await renderApp({ items: [1, 2, 3].map((number) => createMatch(number)), primaryTeam: 201 });
  matchText.describeMatch.mockClear();
  return app;
}

test("countdown ticks and polls with no change render no row", async () => {
  await renderSchedule();

  await advanceTime(65_000);

  expect(listRenderedRowIds()).toEqual([]);
});

test("a socket message renders only the changed row", async () => {
  const { server } = await renderSchedule();

  await act(async () => server.pushStatus("q2", "nowQueuing"));
  await advanceTime();

  expect(listRenderedRowIds()).toEqual(["q2"]);
});

test("a polled change renders only the changed row", async () => {
  const { server } = await renderSchedule();

  server.updateItem("q3", { status: "queuingSoon" });
  await advanceTime(15_000);

  expect(listRenderedRowIds()).toEqual(["q3"]);
});

test("a match that finishes and is folded away renders no other row", async () => {
  const { server } = await renderSchedule();

  await act(async () => server.pushStatus("q1", "finished"));
  await advanceTime();

  expect(listRenderedRowIds()).toEqual([]);
});
