import { fireEvent, screen } from "@testing-library/react-native";

import { createMatch } from "../support/factories";
import { advanceTime, renderApp } from "../support/renderApp";

const renderFollowedTeams = (options = {}) => renderApp({ path: "/followed-teams", ...options });

async function addTeam(text) {
  await fireEvent.press(screen.getByRole("button", { name: "Add a team" }));
  await fireEvent.changeText(screen.getByLabelText("Team number"), text);
  await fireEvent.press(screen.getByRole("button", { name: "Follow" }));
  await advanceTime(500);
}

test("a team can be followed before any schedule exists", async () => {
  await renderFollowedTeams();

  await addTeam(" 10978 ");

  expect(screen.getByRole("heading", { name: "10978" })).toBeOnTheScreen();
});

test.each(["0", "100000", "12.5", "1e3", "abc"])("the team number %s is refused", async (text) => {
  await renderFollowedTeams();

  await addTeam(text);

  expect(screen.getByText("Team number must be 1–99999")).toBeOnTheScreen();
});

test("the 101st team is refused", async () => {
  await renderFollowedTeams({ followedTeams: Array.from({ length: 100 }, (_, index) => index + 1) });

  await addTeam("254");

  expect(screen.getByText("You can follow up to 100 teams")).toBeOnTheScreen();
  expect(screen.queryByRole("heading", { name: "254" })).toBeNull();
});

test("a chosen color survives a relaunch", async () => {
  const app = await renderFollowedTeams({ followedTeams: [254] });

  await fireEvent.press(screen.getByRole("radio", { name: "Orange" }));
  await app.relaunch("/followed-teams");

  expect(screen.getByRole("radio", { name: "Orange" })).toBeChecked();
});

test("marking a team as mine unmarks the previous one", async () => {
  await renderFollowedTeams({ followedTeams: [254], primaryTeam: 971 });

  await fireEvent.press(screen.getByRole("switch", { name: "254 is my team" }));

  expect(screen.getByRole("switch", { name: "254 is my team" })).toBeChecked();
  expect(screen.getByRole("switch", { name: "971 is my team" })).not.toBeChecked();
});

test("removing my team takes it off the schedule's panel", async () => {
  const app = await renderFollowedTeams({ items: [createMatch(1)], primaryTeam: 101 });

  await fireEvent.press(screen.getByRole("button", { name: "Remove 101" }));
  await app.relaunch();

  expect(screen.getByTestId("queue-panel")).not.toHaveTextContent(/101/);
});
