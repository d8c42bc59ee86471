import { act, fireEvent, screen } from "@testing-library/react-native";

import { createMatch, createSchedule, createTeam } from "../support/factories";
import { PHONE } from "../support/fakeDevice";
import { FakeServer } from "../support/fakeServer";
import { advanceTime, renderApp } from "../support/renderApp";

const renderMatch = (overrides = {}) => renderApp({ path: "/match/q1", items: [createMatch(1, overrides)] });

test("the timeline tells reached steps from estimated ones", async () => {
  await renderMatch({ status: "onDeck" });

  expect(screen.getByLabelText("On deck, reached, 10:18")).toBeOnTheScreen();
  expect(screen.getByLabelText("On field, not yet, about 10:25")).toBeOnTheScreen();
});

test("the status follows the socket", async () => {
  const { server } = await renderMatch();

  await act(async () => server.pushStatus("q1", "nowQueuing"));
  await advanceTime();

  expect(screen.getByLabelText(/^Called, reached/)).toBeOnTheScreen();
});

test("a team's star follows it", async () => {
  await renderMatch();

  await fireEvent.press(screen.getByRole("button", { name: "Follow 105" }));

  expect(screen.getByRole("button", { name: "Unfollow 105" })).toBeOnTheScreen();
});

test("each team shows its pit", async () => {
  const teams = [createTeam(101, { pitAddress: "A7" })];
  await renderApp({
    path: "/match/q1",
    server: new FakeServer({ schedule: createSchedule([createMatch(1)]), teams })
  });

  expect(screen.getByText(/^Pit A7/)).toBeOnTheScreen();
});

test("a link to an unknown match says so", async () => {
  await renderApp({ path: "/match/q99", items: [createMatch(1)] });

  expect(screen.getByText("This match isn't on the schedule")).toBeOnTheScreen();
});

test("after a cold start on a match, Back leads to the schedule", async () => {
  const app = await renderMatch();

  await fireEvent.press(screen.getByRole("button", { name: "Back" }));
  await advanceTime();

  expect(app.getPathname()).toBe("/");
});

test("at 200% text size the title is the short label, which fits beside the status", async () => {
  await renderApp({ path: "/match/q1", items: [createMatch(1)], window: { ...PHONE, fontScale: 2 } });

  expect(screen.getByRole("heading", { name: "Q1" })).toBeOnTheScreen();
});
