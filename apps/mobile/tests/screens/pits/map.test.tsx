// The router's testing library installs the worklets mock, which must precede Gesture Handler.
import { act, fireEvent, screen, within } from "expo-router/testing-library";
import { processColor } from "react-native";
import { createGestureController } from "react-native-gesture-handler/jest-utils";

import { createTeam } from "../../support/factories";
import { TABLET } from "../../support/fakeDevice";
import { advanceTime } from "../../support/renderApp";
import {
  queryCue,
  queryMap,
  queryMarker,
  queryPanel,
  queryRow,
  renderPits,
  searchFor,
  TEAMS
} from "../../support/renderPits";

/** At this size a map unit is one point, so the three pits are centered on x 74, 174 and 274. */
async function tapMap(x, y) {
  await fireEvent(queryMap(), "layout", { nativeEvent: { layout: { width: 348, height: 400 } } });
  const tap = createGestureController("pit-map-tap");
  await act(async () => {
    tap.begin({ x, y });
    tap.activate({ x, y });
    tap.end({ x, y });
  });
  await advanceTime();
}

test("acceptance 7: searching 1234 marks its pit, which has the green check", async () => {
  await renderPits();

  await searchFor("1234");

  expect(queryMap()).toBeOnTheScreen();
  expect(screen.getByTestId("selection-pin", { includeHiddenElements: true })).toBeOnTheScreen();
  expect(queryCue(1234, "inspection-check")).toBeOnTheScreen();
  expect(within(queryPanel()).getByText("Pit A2")).toBeOnTheScreen();
});

test("a team in the inspection queue or under reinspection has no check", async () => {
  await renderPits();

  expect(queryCue(101, "inspection-check")).toBeNull();
  expect(queryCue(10978, "inspection-check")).toBeNull();
});

test("only a followed team's pit has its color and a star", async () => {
  await renderPits({ followedTeams: [1234] });

  expect(queryCue(1234, "followed-fill").props.fill.payload).toBe(processColor("#adff2f"));
  expect(queryCue(1234, "followed-star")).toBeOnTheScreen();
  expect(queryCue(101, "followed-fill")).toBeNull();
});

test("a socket message outlines the called team's pit", async () => {
  const { server } = await renderPits();
  expect(queryCue(101, "called-outline")).toBeNull();

  await act(async () => server.pushStatus("q1", "nowQueuing"));
  await advanceTime();

  expect(queryCue(101, "called-outline")).toBeOnTheScreen();
  expect(queryCue(1234, "called-outline")).toBeNull();
});

test("a team's marker disappears when the next response has no such team", async () => {
  const { server } = await renderPits();

  server.teams = TEAMS.filter((team) => team.number !== 1234);
  await advanceTime(15_000);

  expect(queryMarker(1234)).toBeNull();
  expect(queryMarker("A2")).toBeOnTheScreen();
});

test("the legend leaves out the check at an event that does not track inspection", async () => {
  await renderPits({ teams: [createTeam(101, { pitAddress: "A1" })] });

  expect(screen.getByText("Called to queue")).toBeOnTheScreen();
  expect(screen.queryByText("Inspected")).toBeNull();
});

test("tapping a pit opens its team's panel", async () => {
  await renderPits();

  await tapMap(274, 200);

  expect(within(queryPanel()).getByRole("heading", { name: "Team 10978" })).toBeOnTheScreen();
});

test("tapping the floor closes the panel", async () => {
  await renderPits({ path: "/pits?team=1234" });

  await tapMap(174, 10);

  expect(queryPanel()).toBeNull();
});

test("a tablet shows the list beside the map", async () => {
  await renderPits({ window: TABLET });

  expect(queryMap()).toBeOnTheScreen();
  expect(queryRow(1234)).toBeOnTheScreen();
});
