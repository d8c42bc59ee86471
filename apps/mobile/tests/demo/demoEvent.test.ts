import { scheduleSchema, teamListSchema } from "@/api/responseSchemas";
import { createDemoEvent, DEMO_TEAM_NUMBER } from "@/demo/demoEvent";
import { loadDemoFixture } from "@/demo/demoFixture";
import { getMatchTeams, hasTeam, isCalled } from "@/utilities/schedule/matches";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "@/utilities/time/duration";

import { NOW_MS } from "../support/factories";

const DEVICE_MS_PER_DEMO_MINUTE = 6 * SECOND_MS;
const { endAt, matches } = loadDemoFixture();
const { feed } = createDemoEvent(NOW_MS);

async function fetchBodyAt(fetchResource, minute) {
  jest.setSystemTime(NOW_MS + minute * DEVICE_MS_PER_DEMO_MINUTE);
  return (await fetchResource(null)).body;
}

const fetchSchedule = async (minute) => scheduleSchema.parse(await fetchBodyAt(feed.fetchSchedule, minute));
const fetchTeams = async (minute) => teamListSchema.parse(await fetchBodyAt(feed.fetchTeams, minute)).teams;
const fetchItem = async (id, minute) => (await fetchSchedule(minute)).items.find((item) => item.id === id);

function subscribeToFeed() {
  const listener = { onConnect: jest.fn(), onStatus: jest.fn(), onAnnouncement: jest.fn() };
  return { ...listener, unsubscribe: feed.subscribe(listener) };
}

test("each run has its own cache key", () => {
  expect(createDemoEvent(NOW_MS).cacheKey).not.toBe(createDemoEvent(NOW_MS + 1).cacheKey);
});

describe("messages", () => {
  test("a status change is pushed within 20 s", () => {
    const { onStatus } = subscribeToFeed();

    jest.advanceTimersByTime(20 * SECOND_MS);

    expect(onStatus.mock.calls[0][0].changes).toEqual([
      { matchId: "qualification-7", oldStatus: "onField", newStatus: "finished" },
      { matchId: "qualification-8", oldStatus: "onDeck", newStatus: "onField" }
    ]);
  });

  test("the sample team's call is pushed within 30 s", () => {
    const { onStatus } = subscribeToFeed();

    jest.advanceTimersByTime(30 * SECOND_MS);

    expect(onStatus.mock.lastCall[0].changes).toEqual([
      { matchId: "qualification-10", oldStatus: "queuingSoon", newStatus: "nowQueuing" }
    ]);
  });

  test("only an announcement that is posted after subscribing is pushed", () => {
    const { onAnnouncement } = subscribeToFeed();

    jest.advanceTimersByTime(2 * MINUTE_MS);

    expect(onAnnouncement.mock.calls).toEqual([[expect.objectContaining({ id: "replay" })]]);
  });

  test("nothing is pushed after unsubscribing", () => {
    const { onStatus, unsubscribe } = subscribeToFeed();

    unsubscribe();
    jest.advanceTimersByTime(MINUTE_MS);

    expect(onStatus).not.toHaveBeenCalled();
  });

  test("no timer remains after the event has ended", () => {
    subscribeToFeed();

    jest.advanceTimersByTime(DAY_MS);

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe("schedule", () => {
  test("the replay is listed once it has been announced", async () => {
    expect(await fetchItem("qualification-7-replay", 9)).toBeUndefined();
    expect(await fetchItem("qualification-7-replay", 10)).toMatchObject({ replayOf: "Qualification 7" });
  });

  test("an upcoming match has an empty station", async () => {
    expect((await fetchItem("qualification-11", 0)).blueTeams).toEqual([9213, null, 905]);
  });

  test.each([
    ["lunch", 100],
    ["allianceSelection", 200]
  ])("%s is in progress at minute %i", async (kind, minute) => {
    const { items } = await fetchSchedule(minute);

    expect(items.filter((item) => item.status === "inProgress")).toMatchObject([{ kind }]);
  });

  test("a playoff match has no times while one alliance is undecided", async () => {
    expect(await fetchItem("playoff-2", 212)).toMatchObject({
      redTeams: [2748, DEMO_TEAM_NUMBER, 10978],
      blueTeams: [],
      estStartTime: null
    });
  });

  test("a decided playoff match has its times and its four-team alliance", async () => {
    expect(await fetchItem("playoff-2", 215)).toMatchObject({
      blueTeams: [905, 5582, 3294, 8367],
      estStartTime: "2027-03-12T14:15:00.000Z"
    });
  });

  test("every item is finished at the end", async () => {
    const { items } = await fetchSchedule(endAt);

    expect(items.filter((item) => item.status !== "finished")).toEqual([]);
  });

  test("no team is called before its previous match has finished", async () => {
    for (const { statuses } of matches) {
      const { items } = await fetchSchedule(statuses.nowQueuing);

      const calledTeams = items.filter(isCalled).flatMap(getMatchTeams);
      expect(calledTeams).toEqual([...new Set(calledTeams)]);
    }
  });
});

describe("teams", () => {
  test("each of the 36 teams has its own pit", async () => {
    const addresses = (await fetchTeams(0)).map((team) => team.pitAddress).filter(Boolean);

    expect(new Set(addresses).size).toBe(36);
  });

  test("the event starts with all six inspection statuses", async () => {
    const statuses = (await fetchTeams(0)).map((team) => team.inspectionStatus);

    expect(new Set(statuses).size).toBe(6);
  });

  test("a team moves up the inspection queue", async () => {
    const fetchPosition = async (minute) =>
      (await fetchTeams(minute)).find((team) => team.number === 8092).inspectionQueuePosition;

    expect([await fetchPosition(0), await fetchPosition(5), await fetchPosition(11)]).toEqual([2, 1, null]);
  });

  test("every team has passed inspection when its match goes on the field", async () => {
    for (const match of matches.filter(({ statuses }) => statuses.onField >= 0)) {
      const teams = await fetchTeams(match.statuses.onField);

      expect(teams.filter((team) => hasTeam(match, team.number) && !team.inspectionPassed)).toEqual([]);
    }
  });

  test("a team is actively queuing from its call", async () => {
    const fetchSampleTeam = async (minute) =>
      (await fetchTeams(minute)).find((team) => team.number === DEMO_TEAM_NUMBER);

    expect((await fetchSampleTeam(3)).activeQueuing).toBe(false);
    expect((await fetchSampleTeam(4)).activeQueuing).toBe(true);
  });
});
