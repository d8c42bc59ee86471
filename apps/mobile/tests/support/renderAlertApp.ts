import { act, fireEvent, screen } from "@testing-library/react-native";

import { DEFAULT_PREFS } from "@/utilities/alerts/alertTypes";

import { createAlertStandIns } from "../../dev/alertStandIns";
import { createMatch, createSchedule } from "./factories";
import { FakeServer } from "./fakeServer";
import { advanceTime, renderApp, storeValue } from "./renderApp";

jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));

export const MINUTE_MS = 60_000;
export const GRANTED = { status: "granted", hasExactTiming: true };
export const DENIED = { status: "denied", hasExactTiming: true };

/** Adds the device routes. `registrations` holds each device's current registration. */
class DeviceServer extends FakeServer {
  pushAvailable = true;
  registrations = new Map();

  getRegistration() {
    expect(this.registrations.size).toBeLessThanOrEqual(1);
    return [...this.registrations.values()][0];
  }

  acceptRequests() {
    this.intercept = () => undefined;
  }

  async routeRequest(request) {
    if (request.method === "POST") {
      const registration = await request.json();
      this.registrations.set(registration.deviceId, registration);
      return Response.json({ pushAvailable: this.pushAvailable });
    }
    if (request.method === "DELETE") {
      this.registrations.delete(request.url.split("/").at(-1));
      return new Response(null, { status: 204 });
    }
    return super.routeRequest(request);
  }
}

/** Launches the app with team 101 followed, the permission granted, a push token and `prefs` turned on. */
export async function renderAlertApp({
  prefs = {},
  reminderLeadMinutes = null,
  phone = {},
  pushAvailable = true,
  items = [createMatch(1, { status: "queuingSoon" })],
  ...appOptions
} = {}) {
  await storeValue("alertSettings", {
    prefs: { ...DEFAULT_PREFS, ...prefs },
    mutedFollows: [],
    reminderLeadMinutes,
    isInvitationDismissed: Object.keys(prefs).length > 0
  });
  const alerts = createAlertStandIns({ permission: GRANTED, pushToken: "token-1", ...phone });
  const server = new DeviceServer({ schedule: createSchedule(items) });
  server.pushAvailable = pushAvailable;
  const app = await renderApp({
    path: "/settings",
    followedTeams: [101],
    server,
    services: { alerts },
    ...appOptions
  });
  return {
    ...app,
    alerts,
    phone: alerts.phone,
    network: app.services.network,
    listTitles: () => alerts.phone.presented.map((notification) => notification.title),
    async pushStatus(matchId, status) {
      await act(async () => server.pushStatus(matchId, status));
      await advanceTime();
    }
  };
}

export function getSwitch(title) {
  return screen.getByRole("switch", { name: new RegExp(`^${title}`) });
}

export async function pressControl(element) {
  await fireEvent.press(element);
  await advanceTime();
}
