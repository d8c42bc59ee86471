export { expect } from "@playwright/test";

export { test } from "./fixtures";
export { buildEvent, TEAM_NUMBERS } from "./nexus/build-event";
export type { SourceEvent } from "./nexus/source-event";
export { getMatchRow } from "./schedule-locators";
