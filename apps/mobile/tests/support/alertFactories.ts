import { createTime, EVENT_KEY } from "./factories";

export function createDisplayMatch(number, overrides = {}) {
  return {
    id: `q${number}`,
    label: `Q${number}`,
    status: "scheduled",
    countdownTarget: createTime(25),
    ...overrides
  };
}

export function createDisplayTeam(number, overrides = {}) {
  return {
    number,
    match: createDisplayMatch(20),
    alliance: "red",
    station: 2,
    queueTime: createTime(3),
    ...overrides
  };
}

/** Q17 is on the field and starts in 1 min, and 4990 queues for Q20 in 3 min. */
export function createDisplayState({
  match = createDisplayMatch(17, { status: "onField", countdownTarget: createTime(1) }),
  teams = [createDisplayTeam(4990)],
  moreTeamCount = 0,
  ...overrides
} = {}) {
  return {
    event: "update",
    eventKey: EVENT_KEY,
    content: { match, teams, moreTeamCount },
    updatedAt: createTime(0),
    staleAt: createTime(15),
    ...overrides
  };
}

/** The push for the call of team 101 to `createMatch(1)`. */
export function createPush(overrides = {}) {
  return {
    type: "calledToQueue",
    title: "101: time to queue",
    body: "Qualification 1 · red bumpers, station 1",
    eventKey: EVENT_KEY,
    itemId: "q1",
    teams: [101],
    idempotencyKey: `${EVENT_KEY}:q1:101:calledToQueue`,
    expiresAt: createTime(5),
    ...overrides
  };
}
