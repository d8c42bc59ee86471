import { act, fireEvent, screen, within } from "@testing-library/react-native";

import { createBreak, createMatch, createPlayoff, createSchedule, createTime } from "../support/factories";
import { TABLET } from "../support/fakeDevice";
import { FakeServer } from "../support/fakeServer";
import { advanceTime, renderApp } from "../support/renderApp";

const getRow = (label) => screen.getByRole("button", { name: new RegExp(`^${label},`) });
const queryRow = (label) => screen.queryByRole("button", { name: new RegExp(`^${label},`) });

test("acceptance 1: after a fresh install, picking an event lists its matches with a recent update time", async () => {
  await renderApp({ event: null, items: [createMatch(1)] });

  await fireEvent.press(screen.getByRole("button", { name: /Lakeshore Regional/ }));
  await fireEvent.press(await screen.findByRole("button", { name: "Skip" }));
  await advanceTime(44_000);

  expect(getRow("Qualification 1")).toBeOnTheScreen();
  expect(screen.getByText(/^Updated (\d|1[0-5]) s ago/)).toBeOnTheScreen();
});

test("acceptance 2: exactly the matches of a followed team have a star and a bold border", async () => {
  const items = [
    createMatch(1, { redTeams: [1234, 2, 3] }),
    createMatch(2),
    createMatch(3, { blueTeams: [4, 5, 1234] })
  ];
  await renderApp({ items, followedTeams: [1234] });

  for (const label of ["Qualification 1", "Qualification 3"]) {
    expect(within(getRow(label)).getByTestId("followed-star")).toBeOnTheScreen();
    expect(getRow(label)).toHaveStyle({ borderWidth: 2 });
  }
  expect(within(getRow("Qualification 2")).queryByTestId("followed-star")).toBeNull();
  expect(getRow("Qualification 2")).toHaveStyle({ borderWidth: 1 });
});

test("acceptance 3: without the socket, a status change shows within 15 s", async () => {
  const { server } = await renderApp({ items: [createMatch(1)] });

  server.updateItem("q1", { status: "nowQueuing" });
  await advanceTime(15_000);

  expect(within(getRow("Qualification 1")).getByText("Now queuing")).toBeOnTheScreen();
});

test("a socket message changes the status without a request", async () => {
  const { server } = await renderApp({ items: [createMatch(1)] });
  const requestCount = server.requests.length;

  await act(async () => server.pushStatus("q1", "onDeck"));
  await advanceTime();

  expect(within(getRow("Qualification 1")).getByText("On deck")).toBeOnTheScreen();
  expect(server.requests).toHaveLength(requestCount);
});

test("a match row reads as one sentence", async () => {
  await renderApp({ items: [createMatch(1, { status: "onDeck" })], followedTeams: [105] });

  expect(getRow("Qualification 1")).toHaveAccessibleName(
    /^Qualification 1, On deck, following 105, Red 101, 102 and 103, Blue 104, 105 and 106, Queue 10:10\sAM, Start 10:30\sAM$/
  );
});

test("played matches are folded until the user shows them", async () => {
  await renderApp({ items: [createMatch(1, { status: "finished" }), createMatch(2, { status: "onField" })] });
  expect(queryRow("Qualification 1")).toBeNull();

  await fireEvent.press(screen.getByRole("button", { name: "Show 1 played" }));

  expect(getRow("Qualification 1")).toBeOnTheScreen();
});

test("the Followed filter hides the matches of other teams", async () => {
  await renderApp({ items: [createMatch(1), createMatch(2)], followedTeams: [201] });

  await fireEvent.press(screen.getByRole("radio", { name: "Followed" }));

  expect(queryRow("Qualification 1")).toBeNull();
  expect(getRow("Qualification 2")).toBeOnTheScreen();
});

test("a match two days ahead is scheduled under that day's heading", async () => {
  await renderApp({ items: [createMatch(1), createMatch(120, { estStartTime: createTime(48 * 60) })] });

  expect(screen.getByRole("heading", { name: "Sunday, Mar 14" })).toBeOnTheScreen();
  expect(within(getRow("Qualification 120")).getByText("Scheduled")).toBeOnTheScreen();
});

test("an empty station keeps the next team at its own station", async () => {
  await renderApp({ items: [createMatch(1, { redTeams: [254, null, 971] })], primaryTeam: 971 });

  expect(getRow("Qualification 1")).toHaveTextContent(/R254–971/);
  expect(screen.getByLabelText("Red bumpers, station 3")).toBeOnTheScreen();
});

test("an undecided playoff match shows Teams TBD and Time TBD", async () => {
  await renderApp({ items: [createMatch(1), createPlayoff(8)] });

  expect(within(getRow("Playoff 8")).getAllByText("Teams TBD")).toHaveLength(2);
  expect(within(getRow("Playoff 8")).getByText("Time TBD")).toBeOnTheScreen();
});

test("a replay is a row of its own beside the played match", async () => {
  const replay = { id: "q24-replay", label: "Qualification 24 Replay", status: "nowQueuing" };
  await renderApp({ items: [createMatch(24, { status: "finished" }), createMatch(24, replay)] });

  await fireEvent.press(screen.getByRole("button", { name: "Show 1 played" }));

  expect(getRow("Qualification 24")).toBeOnTheScreen();
  expect(getRow("Qualification 24 Replay")).toBeOnTheScreen();
});

test("a five-digit team number has no group separator", async () => {
  await renderApp({ items: [createMatch(1, { redTeams: [10978, 2, 3] })] });

  expect(screen.getByText("10978")).toBeOnTheScreen();
});

test("lunch is a banner row that says when queuing resumes", async () => {
  await renderApp({ items: [createMatch(1), createBreak()] });

  expect(screen.getByText("Lunch")).toBeOnTheScreen();
  expect(screen.getByText("12:00 · queuing resumes 1:00")).toBeOnTheScreen();
});

test("the header says how late the event is running", async () => {
  await renderApp({ items: [createMatch(1, { status: "onField", scheduledStartTime: createTime(23) })] });

  expect(screen.getByText(/running 7 min late/)).toBeOnTheScreen();
});

test("an event without matches says that it has no schedule yet", async () => {
  await renderApp({ server: new FakeServer({ schedule: createSchedule([]) }) });

  expect(screen.getByText("No schedule yet")).toBeOnTheScreen();
});

test("pulling down fetches the schedule at once", async () => {
  const { server } = await renderApp({ items: [createMatch(1)] });
  server.updateItem("q1", { status: "onField" });

  await act(async () => screen.getByTestId("schedule-list").props.refreshControl.props.onRefresh());
  await advanceTime();

  expect(within(getRow("Qualification 1")).getByText("On field")).toBeOnTheScreen();
});

test("tapping a match on a phone opens Match detail", async () => {
  const app = await renderApp({ items: [createMatch(1)] });

  await fireEvent.press(getRow("Qualification 1"));

  expect(app.getPathname()).toBe("/match/q1");
});

test("tapping a match on a tablet shows its detail beside the schedule", async () => {
  await renderApp({ items: [createMatch(1), createMatch(2)], window: TABLET });

  await fireEvent.press(getRow("Qualification 2"));

  expect(screen.getByRole("button", { name: "Follow 201" })).toBeOnTheScreen();
  expect(getRow("Qualification 1")).toBeOnTheScreen();
});
