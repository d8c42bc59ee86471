import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";

import { createHttpClient } from "@/api/httpClient";
import { ServicesContext } from "@/services/services";

import { createAlertStandIns } from "../../dev/alertStandIns";
import { createBoardStandIns } from "../../dev/boardStandIns";
import { createCardStandIns } from "../../dev/cardStandIns";
import { createEvent, createFollowing, createSchedule } from "./factories";
import { createFakeFiles, createFakeNetwork, installFakeAppState, PHONE, setWindow } from "./fakeDevice";
import { FakeServer } from "./fakeServer";

export const API_URL = "https://queueside.test";

/** Advances the fake clock and lets the promises and renders that it triggers finish. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function storeValue(key, data, version = 1) {
  return AsyncStorage.setItem(key, JSON.stringify({ version, data }));
}

async function launchApp(server, services, path) {
  installFakeAppState();
  const router = await renderRouter("./app", {
    initialUrl: path,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>
  });
  await advanceTime();
  await advanceTime();
  return {
    server,
    services,
    getPathname: () => router.getPathname(),
    /** Closes the app and starts it again. Only storage, files and the server keep their state. */
    async relaunch(newPath = "/") {
      await router.unmount();
      return launchApp(server, services, newPath);
    }
  };
}

/**
 * Launches the whole app at `path` against a FakeServer that serves `items`.
 * `event: null` is a fresh install, and `services` replaces individual stand-ins.
 */
export async function renderApp({
  path = "/",
  items = [],
  server = new FakeServer({ schedule: createSchedule(items) }),
  event = createEvent(),
  followedTeams = [],
  primaryTeam = null,
  window = PHONE,
  services = {}
} = {}) {
  setWindow(window);
  if (event) {
    const following = createFollowing([...new Set([primaryTeam ?? [], followedTeams].flat())], primaryTeam);
    await storeValue("selection", { event, following, demo: null });
  }
  const allServices = {
    apiUrl: API_URL,
    httpClient: createHttpClient(API_URL, server.fetch),
    connectSocket: server.connectSocket,
    network: createFakeNetwork(),
    files: createFakeFiles(),
    alerts: createAlertStandIns(),
    cards: createCardStandIns(),
    board: createBoardStandIns(),
    ...services
  };
  return launchApp(server, allServices, path);
}

export async function pressButton(name) {
  await fireEvent.press(screen.getByRole("button", { name }));
  await advanceTime();
}
