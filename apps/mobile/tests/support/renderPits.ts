import { fireEvent, screen, within } from "@testing-library/react-native";

import { createMatch, createSchedule, createTeam } from "./factories";
import { FakeServer } from "./fakeServer";
import { createPitMap } from "./pitFactories";
import { advanceTime, renderApp } from "./renderApp";

// The drawing is hidden from screen readers.
const HIDDEN = { includeHiddenElements: true };

export const TEAMS = [
  createTeam(101, {
    pitAddress: "A1",
    inspectionPassed: false,
    inspectionStatus: "queued",
    inspectionQueuePosition: 2
  }),
  createTeam(1234, { pitAddress: "A2", inspectionPassed: true, inspectionStatus: "complete" }),
  createTeam(10978, { pitAddress: "A3", inspectionPassed: false, inspectionStatus: "reinspection" })
];

/** Opens the Pit map tab of an event with `teams`. Team 101 plays Qualification 1. */
export function renderPits({ teams = TEAMS, pitMap = createPitMap(teams), ...options } = {}) {
  const server = new FakeServer({ schedule: createSchedule([createMatch(1)]), teams, pitMap });
  return renderApp({ path: "/pits", server, ...options });
}

export const queryMap = () => screen.queryByRole("img", { name: /^Pit map/ });
export const queryMarker = (text) => screen.queryByTestId(`pit-${text}`, HIDDEN);
export const queryCue = (teamNumber, testId) => within(queryMarker(teamNumber)).queryByTestId(testId, HIDDEN);
export const queryRow = (teamNumber) =>
  screen.queryByRole("button", { name: new RegExp(`^Team ${teamNumber},`) });
export const queryPanel = () => screen.queryByTestId("team-panel");
export const getSearchField = () => screen.getByLabelText("Find a team or pit");

export async function searchFor(query) {
  await fireEvent.changeText(getSearchField(), query);
  await advanceTime();
}
