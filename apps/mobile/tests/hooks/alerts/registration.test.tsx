import { act, screen } from "@testing-library/react-native";

import { followTeam, selectEvent, startDemo, unfollowTeam } from "@/stores/selectionStore";

import { createEvent, EVENT_KEY } from "../../support/factories";
import { setAppState } from "../../support/fakeDevice";
import { getSwitch, MINUTE_MS, pressControl, renderAlertApp } from "../../support/renderAlertApp";
import { advanceTime } from "../../support/renderApp";

const prefs = { calledToQueue: true };

async function applyChange(change) {
  await act(async () => change());
  await advanceTime();
}

test("nothing is registered while every alert is off", async () => {
  const { server } = await renderAlertApp({ primaryTeam: 101, reminderLeadMinutes: 10 });

  expect(server.requests.filter((request) => request.url.includes("/devices"))).toEqual([]);
});

test("the first alert registers the token, event, teams and choices", async () => {
  const { server } = await renderAlertApp({ primaryTeam: 101, followedTeams: [254] });

  await pressControl(getSwitch("Called to queue"));

  expect(server.getRegistration()).toMatchObject({
    deviceId: expect.stringMatching(/^[0-9a-f-]{36}$/),
    platform: "ios",
    pushToken: "token-1",
    liveActivityToken: null,
    eventKey: EVENT_KEY,
    followed: [101, 254],
    primaryTeam: 101,
    mutedTeams: [],
    prefs: { calledToQueue: true, onField: false, liveActivity: false }
  });
});

test("following a team registers again", async () => {
  const { server } = await renderAlertApp({ prefs });

  await applyChange(() => followTeam(254));

  expect(server.getRegistration().followed).toEqual([101, 254]);
});

test("changing the event replaces the registration", async () => {
  const { server } = await renderAlertApp({ prefs });

  await applyChange(() => selectEvent(createEvent({ key: "2027other" })));

  expect(server.getRegistration().eventKey).toBe("2027other");
});

test("a new token is registered", async () => {
  const { server, alerts } = await renderAlertApp({ prefs });

  await applyChange(() => alerts.changeToken("token-2"));

  expect(server.getRegistration().pushToken).toBe("token-2");
});

test("a launch on which the system issues no token keeps the previous one", async () => {
  const app = await renderAlertApp({ prefs });
  app.phone.pushToken = null;

  await app.relaunch();

  expect(app.server.getRegistration().pushToken).toBe("token-1");
});

test("a muted team is registered as muted", async () => {
  const { server } = await renderAlertApp({ prefs, path: "/followed-teams" });

  await pressControl(getSwitch("Alerts for 101"));

  expect(server.getRegistration().mutedTeams).toEqual([101]);
});

test("a team that is followed again is no longer muted", async () => {
  const { server } = await renderAlertApp({ prefs, path: "/followed-teams" });
  await pressControl(getSwitch("Alerts for 101"));

  await applyChange(() => unfollowTeam(101));
  await applyChange(() => followTeam(101));

  expect(server.getRegistration().mutedTeams).toEqual([]);
});

test("polls do not register again", async () => {
  const { server } = await renderAlertApp({ prefs });
  const requestCount = server.listRequests("/devices").length;

  await advanceTime(2 * MINUTE_MS);

  expect(server.listRequests("/devices")).toHaveLength(requestCount);
});

test("a return to the app restores a registration that the server has lost", async () => {
  const { server } = await renderAlertApp({ prefs });
  await setAppState("background");
  server.registrations.clear();

  await setAppState("active");
  await advanceTime();

  expect(server.getRegistration().eventKey).toBe(EVENT_KEY);
});

test("a change made offline is registered when the network returns", async () => {
  const { server, network } = await renderAlertApp({ prefs });
  server.rejectRequests();
  await network.setHasNetwork(false);
  await pressControl(getSwitch("Lunch"));

  server.acceptRequests();
  await network.setHasNetwork(true);
  await advanceTime();

  expect(server.getRegistration().prefs.lunch).toBe(true);
});

test("a refused registration is stated in Settings and retried", async () => {
  const { server } = await renderAlertApp({ prefs });
  server.intercept = (request) =>
    request.method === "POST" ? new Response("{}", { status: 429 }) : undefined;
  await pressControl(getSwitch("Lunch"));
  expect(screen.getByText(/doesn't have your alert settings yet/)).toBeOnTheScreen();

  server.acceptRequests();
  await advanceTime(5000);

  expect(screen.getByText("Works with the app closed")).toBeOnTheScreen();
});

test("a slow request cannot overwrite a later change", async () => {
  const { server } = await renderAlertApp({ prefs });
  server.intercept = () => new Promise((resolve) => setTimeout(resolve, 3000));
  await pressControl(getSwitch("Lunch"));

  server.acceptRequests();
  await pressControl(getSwitch("Lunch"));
  await advanceTime(5000);

  expect(server.getRegistration().prefs.lunch).toBe(false);
});

test("turning the last alert off deletes the registration", async () => {
  const { server } = await renderAlertApp({ prefs });

  await pressControl(getSwitch("Called to queue"));

  expect(server.registrations.size).toBe(0);
});

test("a deletion that a Wi-Fi sign-in page answered is repeated on the next launch", async () => {
  const app = await renderAlertApp({ prefs });
  app.server.intercept = () => Response.json({});
  await pressControl(getSwitch("Called to queue"));
  expect(app.server.registrations.size).toBe(1);

  app.server.acceptRequests();
  await app.relaunch();

  expect(app.server.registrations.size).toBe(0);
});

test("the demo deletes the real event's registration and makes none", async () => {
  const { server } = await renderAlertApp({ prefs: { calledToQueue: true, liveActivity: true } });

  await applyChange(startDemo);
  await advanceTime(MINUTE_MS);

  expect(server.registrations.size).toBe(0);
});
