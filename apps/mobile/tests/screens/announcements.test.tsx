import { act, fireEvent, screen } from "@testing-library/react-native";

import { createAnnouncement, createMatch, createSchedule, createTime } from "../support/factories";
import { FakeServer } from "../support/fakeServer";
import { advanceTime, renderApp } from "../support/renderApp";

const partsRequest = createAnnouncement({
  id: "parts-1",
  kind: "partsRequest",
  text: "A 40 A breaker",
  teamNumber: 254,
  postedAt: createTime(-1)
});

function renderAnnouncements(announcements, path = "/") {
  return renderApp({
    path,
    server: new FakeServer({ schedule: createSchedule([createMatch(1)], { announcements }) })
  });
}

test("an announcement from the socket raises the unread count", async () => {
  const { server } = await renderAnnouncements([createAnnouncement()]);

  await act(async () => server.emit("announcement", partsRequest));
  await advanceTime();

  expect(screen.getByRole("button", { name: "Announcements, 2 unread" })).toBeOnTheScreen();
});

test("opening the list marks its announcements as read", async () => {
  const app = await renderAnnouncements([createAnnouncement()]);

  await fireEvent.press(screen.getByRole("button", { name: "Announcements, 1 unread" }));
  await advanceTime();
  await app.relaunch();

  expect(screen.getByRole("button", { name: "Announcements" })).toBeOnTheScreen();
});

test("the newest entry is first, and a parts request names its team", async () => {
  await renderAnnouncements([createAnnouncement(), partsRequest], "/announcements");

  const headings = screen.getAllByText(/^(Announcement|Parts request.*)$/).map((text) => text.props.children);

  expect(headings).toEqual(["Parts request · 254", "Announcement"]);
});
