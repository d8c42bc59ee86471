import { addPushToStartTokenListener, createLiveActivity } from "expo-widgets";

import { createLiveActivityService } from "@/services/alerts/liveActivity";

import { createDisplayState } from "../../support/alertFactories";

jest.mock("expo-widgets", () => ({ createLiveActivity: jest.fn(), addPushToStartTokenListener: jest.fn() }));

const STATE = createDisplayState();

function createActivity(id, token = null) {
  return {
    getId: () => id,
    update: jest.fn(),
    end: jest.fn(),
    getPushToken: async () => token,
    addPushTokenListener: jest.fn()
  };
}

function createService(runningActivities = []) {
  const factory = { getInstances: () => runningActivities, start: jest.fn(() => createActivity("new")) };
  createLiveActivity.mockReturnValue(factory);
  return { factory, service: createLiveActivityService() };
}

test("the layout is registered as a string, under the name that pushes use", () => {
  createService();

  expect(createLiveActivity).toHaveBeenLastCalledWith("QueueActivity", expect.stringMatching(/^function/));
});

test("starting passes the stale date, and no URL beside the layout's own", async () => {
  const { factory, service } = createService();

  expect(await service.start(STATE)).toBe("new");
  expect(factory.start).toHaveBeenCalledWith(STATE, undefined, new Date(STATE.staleAt));
});

test("starting removes the previous activity", async () => {
  const previous = createActivity("old");

  await createService([previous]).service.start(STATE);

  expect(previous.end).toHaveBeenCalledWith("immediate");
});

test("a refused start keeps the previous activity", async () => {
  const previous = createActivity("old");
  const { factory, service } = createService([previous]);
  factory.start.mockImplementation(() => {
    throw new Error("Live Activities are not supported");
  });

  await expect(service.start(STATE)).rejects.toThrow("not supported");
  expect(previous.end).not.toHaveBeenCalled();
});

test.each([
  [["own"], true],
  [[], false],
  [["remote"], false],
  [["own", "remote"], false]
])("with the activities %j, isRunning of the app's own is %s", async (ids, expected) => {
  expect(await createService(ids.map((id) => createActivity(id))).service.isRunning("own")).toBe(expected);
});

test("an update moves the stale date", async () => {
  const activity = createActivity("own");

  await createService([activity]).service.update(STATE);

  expect(activity.update).toHaveBeenCalledWith(STATE, new Date(STATE.staleAt));
});

test("ending leaves the final state on the lock screen", async () => {
  const activity = createActivity("own");

  await createService([activity]).service.end(STATE);

  expect(activity.end).toHaveBeenCalledWith("default", STATE);
});

test("an update token is reported whether it was issued before or after subscribing", async () => {
  const activity = createActivity("own", "earlier");
  const listener = jest.fn();

  createService([activity]).service.subscribeToUpdateToken("own", listener);
  await jest.advanceTimersByTimeAsync(0);
  activity.addPushTokenListener.mock.lastCall[0]({ activityId: "own", pushToken: "later" });

  expect(listener.mock.calls).toEqual([["earlier"], ["later"]]);
});

test("the push-to-start token is reported", () => {
  const listener = jest.fn();

  createService().service.subscribeToStartToken(listener);
  addPushToStartTokenListener.mock.lastCall[0]({ activityPushToStartToken: "abc" });

  expect(listener).toHaveBeenCalledWith("abc");
});
