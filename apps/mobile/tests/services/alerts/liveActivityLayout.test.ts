import { renderLiveActivity } from "@/services/alerts/liveActivityLayout";
import { COLORS } from "@/theme/colors";

import { createDisplayMatch, createDisplayState, createDisplayTeam } from "../../support/alertFactories";
import { createTime, NOW_MS } from "../../support/factories";
import { createWidgetRenderer, listNodes, listTexts } from "../../support/widgetRuntime";

const FORMS = ["banner", "compactLeading", "minimal", "expandedBottom"];
// The extension draws a view that it does not support as nothing.
const SUPPORTED_VIEWS = ["TextView", "HStackView", "VStackView", "ImageView", "DividerView", "SpacerView"];

const TEAMS = [
  createDisplayTeam(4990),
  createDisplayTeam(6665, { match: createDisplayMatch(18, { status: "onDeck" }) }),
  createDisplayTeam(3256, { queueTime: createTime(13) })
];

let renderWidget;
const renderState = (options, environment) => renderWidget(createDisplayState(options), environment);
const listModifiers = (node) => listNodes(node).flatMap(({ props }) => props.modifiers ?? []);

beforeAll(() => {
  renderWidget = createWidgetRenderer(renderLiveActivity);
});

test("acceptance 6: the banner leads with the user's team, then the match with its countdown, then other teams", () => {
  expect(listTexts(renderState({ teams: TEAMS, moreTeamCount: 2 }).banner)).toEqual([
    "4990 queues for Q20 in",
    "Red bumpers · 2",
    "[timer 10:03]",
    "Q17",
    "On field",
    "starts in [timer 10:01]",
    "6665 on deck Q18",
    "3256 queues [10:13]",
    "+2 more"
  ]);
});

test("without followed teams the banner leads with the match", () => {
  expect(listTexts(renderState({ teams: [] }).banner)).toEqual([
    "Q17 starts in",
    "On field",
    "[timer 10:01]"
  ]);
});

test("the compact island has the match and its countdown", () => {
  const { compactLeading, compactTrailing } = renderState();

  expect(listTexts([compactLeading, compactTrailing])).toEqual(["Q17", "[timer 10:01]"]);
});

test.each(FORMS)("%s shows the match on the field", (form) => {
  expect(listTexts(renderState()[form])).toContain("Q17");
});

test.each(FORMS)("%s has one link, to the lead team's match", (form) => {
  const links = listModifiers(renderState()[form]).filter((modifier) => modifier.$type === "widgetURL");

  expect(links).toEqual([{ $type: "widgetURL", url: "queueside://match/q20" }]);
});

test("a countdown runs from the time of rendering", () => {
  const timer = listNodes(renderState().compactTrailing).find((node) => node.props.timerInterval);

  expect(timer.props.timerInterval).toEqual({ lower: NOW_MS, upper: Date.parse(createTime(1)) });
});

test.each([
  [
    "a called team",
    { match: createDisplayMatch(19, { status: "nowQueuing" }) },
    ["4990 in Q19", "Red bumpers · 2", "Queue now"]
  ],
  ["a missing estimate", { queueTime: null }, ["4990 queues for Q20", "Red bumpers · 2", "Time TBD"]],
  [
    "an overdue estimate",
    { queueTime: createTime(-1) },
    ["4990 queues for Q20", "Red bumpers · 2", "Any moment"]
  ],
  [
    "a distant estimate",
    { queueTime: createTime(90) },
    ["4990 queues for Q20 at", "Red bumpers · 2", "[11:30]"]
  ],
  [
    "a backup team",
    { alliance: "blue", station: 4 },
    ["4990 queues for Q20 in", "Blue bumpers · backup", "[timer 10:03]"]
  ]
])("the headline of %s", (_description, team, expected) => {
  expect(listTexts(renderState({ teams: [createDisplayTeam(4990, team)] }).banner).slice(0, 3)).toEqual(
    expected
  );
});

test("a match without a time reads Time TBD", () => {
  const { banner, compactTrailing } = renderState({
    match: createDisplayMatch(1, { countdownTarget: null })
  });

  expect(listTexts([banner, compactTrailing])).toEqual(expect.arrayContaining(["Time TBD", "TBD"]));
});

test("a stale display gives its last update in place of every countdown", () => {
  const texts = listTexts(Object.values(renderState({}, { isStale: true })));

  expect(texts).toContain("Last updated [10:00]");
  expect(texts.join()).not.toContain("timer");
});

test("the end of the day shows tomorrow's time", () => {
  const match = createDisplayMatch(49, { countdownTarget: createTime(23 * 60) });

  expect(listTexts(renderState({ event: "end", match, teams: [] }).banner)).toContain("starts Sat [09:00]");
});

test("an end during play asks the user to open the app", () => {
  expect(listTexts(renderState({ event: "end" }).banner)).toContain("Open Queueside to continue");
});

test("a played schedule says so", () => {
  expect(listTexts(renderState({ event: "end", match: null, teams: [] }).banner)).toContain(
    "No more matches"
  );
});

test("every view is one that the extension can draw", () => {
  const viewTypes = listNodes(Object.values(renderState({ teams: TEAMS }))).map((node) => node.type);

  expect(SUPPORTED_VIEWS).toEqual(expect.arrayContaining(viewTypes));
});

test("the layout's copy of the palette equals the dark theme", () => {
  const palette = Object.fromEntries(
    [...renderLiveActivity.matchAll(/(\w+):"(#\w+)"/g)].map(([, name, value]) => [name, value])
  );

  expect(Object.keys(palette)).not.toHaveLength(0);
  expect(COLORS.dark).toMatchObject(palette);
});
