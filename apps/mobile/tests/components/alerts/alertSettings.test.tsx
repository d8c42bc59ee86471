import { screen } from "@testing-library/react-native";
import { openSettings } from "expo-linking";

import { setAppState } from "../../support/fakeDevice";
import { DENIED, getSwitch, GRANTED, pressControl, renderAlertApp } from "../../support/renderAlertApp";
import { advanceTime } from "../../support/renderApp";

jest.mock("expo-linking", () => ({ ...jest.requireActual("expo-linking"), openSettings: jest.fn() }));

const UNDETERMINED = { status: "undetermined", hasExactTiming: true };
const ALERT_SWITCHES = ["Called to queue", "On the field", "Lunch", "Alliance selection", "Announcements"];
const getButton = (name) => screen.getByRole("button", { name });

test("everything is off, and nothing is asked, until the user turns a switch on", async () => {
  const { phone } = await renderAlertApp({ phone: { permission: UNDETERMINED } });

  for (const title of [...ALERT_SWITCHES, "Live display"]) expect(getSwitch(title)).not.toBeChecked();
  expect(phone.permission.status).toBe("undetermined");
});

test("the first switch asks for the permission and turns on when it is granted", async () => {
  const { phone } = await renderAlertApp({ phone: { permission: UNDETERMINED } });

  await pressControl(getSwitch("Lunch"));

  expect(phone.permission.status).toBe("granted");
  expect(getSwitch("Lunch")).toBeChecked();
});

test("a refused prompt disables the alert switches and says why", async () => {
  await renderAlertApp({ phone: { permission: UNDETERMINED, promptAnswer: "denied" } });

  await pressControl(getSwitch("Lunch"));

  for (const title of ALERT_SWITCHES) expect(getSwitch(title)).toBeDisabled();
  expect(getSwitch("Lunch")).not.toBeChecked();
  expect(screen.getByText("Notifications are turned off")).toBeOnTheScreen();
});

test("the denied hint opens the system's settings", async () => {
  await renderAlertApp({ phone: { permission: DENIED } });

  await pressControl(getButton("Open settings"));

  expect(openSettings).toHaveBeenCalled();
});

test("earlier choices return when the permission is granted in the system's settings", async () => {
  const { phone } = await renderAlertApp({ prefs: { lunch: true }, phone: { permission: DENIED } });

  await setAppState("background");
  phone.permission = GRANTED;
  await setAppState("active");
  await advanceTime();

  expect(getSwitch("Lunch")).toBeChecked();
});

test("without the permission, the live display stays available on iOS", async () => {
  await renderAlertApp({ phone: { permission: DENIED, platform: "ios" } });

  await pressControl(getSwitch("Live display"));

  expect(getSwitch("Live display")).toBeChecked();
});

test("without the permission, the live display is disabled on Android", async () => {
  await renderAlertApp({ phone: { permission: DENIED, platform: "android" } });

  expect(getSwitch("Live display")).toBeDisabled();
});

test("a choice survives a relaunch", async () => {
  const app = await renderAlertApp();
  await pressControl(getSwitch("On the field"));

  await app.relaunch("/settings");

  expect(getSwitch("On the field")).toBeChecked();
});

test("the test alert uses the channel of a call", async () => {
  const { phone } = await renderAlertApp();

  await pressControl(getButton("Send a test alert"));

  expect(phone.presented).toMatchObject([{ title: "Test alert", type: "calledToQueue" }]);
});

test.each([
  ["push works", {}, /arrive whenever you have a signal/],
  ["the server has no gateway", { pushAvailable: false }, /server isn't set up to send/],
  ["the device has no token", { phone: { pushToken: null } }, /device isn't able to receive/]
])("Settings states the mode when %s", async (_description, options, expectedText) => {
  await renderAlertApp({ prefs: { lunch: true }, ...options });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("Settings states the mode when the device goes offline", async () => {
  const { network } = await renderAlertApp({ prefs: { calledToQueue: true } });

  await network.setHasNetwork(false);

  expect(screen.getByText("No live alerts while offline")).toBeOnTheScreen();
});

test("the early reminder is disabled until the user has an own team", async () => {
  await renderAlertApp();

  expect(screen.getByRole("radio", { name: "10 min" })).toBeDisabled();
});

test("Android offers exact timing once a reminder is chosen", async () => {
  const permission = { status: "granted", hasExactTiming: false };
  const { phone } = await renderAlertApp({ primaryTeam: 101, phone: { permission } });

  await pressControl(screen.getByRole("radio", { name: "10 min" }));
  await pressControl(getButton("Allow on-time reminders"));

  expect(phone.permission.hasExactTiming).toBe(true);
});

describe("the invitation on the schedule", () => {
  const queryInvitation = () => screen.queryByText("Get an alert when 101 is called to queue");

  test("turns on the call alert and then leaves", async () => {
    const { server } = await renderAlertApp({ path: "/", phone: { permission: UNDETERMINED } });

    await pressControl(getButton("Turn on queue alerts"));

    expect(server.getRegistration().prefs.calledToQueue).toBe(true);
    expect(queryInvitation()).toBeNull();
  });

  test("stays dismissed after a relaunch", async () => {
    const app = await renderAlertApp({ path: "/" });
    expect(queryInvitation()).toBeOnTheScreen();

    await pressControl(getButton("Dismiss the alert suggestion"));
    await app.relaunch();

    expect(queryInvitation()).toBeNull();
  });

  test.each([
    ["no team is followed", { followedTeams: [] }],
    ["the permission is denied", { phone: { permission: DENIED } }]
  ])("is absent when %s", async (_description, options) => {
    await renderAlertApp({ path: "/", ...options });

    expect(screen.queryByRole("button", { name: "Turn on queue alerts" })).toBeNull();
  });
});
