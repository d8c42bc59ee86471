// The limits are those of the app's `cardContentSchema`. Both decoders are tested on payloadCases.json.
const PAYLOAD_VERSION = 1;
const FRAGMENT_PATTERN = /^[\w-]{1,1500}$/;
const MEASUREMENT_MAXIMUMS = { w: 60, l: 60, h: 60, m: 200, s: 30 };
const MAX_ABILITY_COUNT = 60;
const DRIVETRAIN_LABELS = new Map([
  ["swerve", "Swerve"],
  ["tank", "Tank"],
  ["mecanum", "Mecanum"],
  ["other", "Other drivetrain"]
]);

const PROBLEM_TEXTS = {
  missing: ["This link has no card in it", "Scan the team's QR code again, with your phone's own camera."],
  damaged: ["This card is damaged", "The link may be cut off. Scan the team's QR code again."],
  newerVersion: ["This card is from a newer Queueside", "Scan it with the latest version of the app."]
};

function isInRange(value, min, max) {
  return typeof value === "number" && value >= min && value <= max;
}

function isIntegerInRange(value, min, max) {
  return Number.isSafeInteger(value) && isInRange(value, min, max);
}

function isText(value, maxLength) {
  if (typeof value !== "string") return false;
  return value.length <= maxLength || [...new Intl.Segmenter().segment(value.trim())].length <= maxLength;
}

function isValidCard(payload) {
  const abilities = payload.a ?? [];
  return (
    isIntegerInRange(payload.t, 1, 99999) &&
    isIntegerInRange(payload.y, 1992, 2099) &&
    isText(payload.n ?? "", 40) &&
    isText(payload.o ?? "", 500) &&
    DRIVETRAIN_LABELS.has(payload.d ?? "other") &&
    Object.entries(MEASUREMENT_MAXIMUMS).every(([key, max]) => isInRange(payload[key] ?? 0, 0, max)) &&
    Array.isArray(abilities) &&
    abilities.length <= MAX_ABILITY_COUNT &&
    abilities.every((ability) => isText(ability, 40))
  );
}

/** Returns undefined unless `fragment` is base64url of UTF-8 JSON. */
function parsePayload(fragment) {
  if (!FRAGMENT_PATTERN.test(fragment)) return undefined;
  try {
    const binaryText = atob(fragment.replaceAll("-", "+").replaceAll("_", "/"));
    const bytes = Uint8Array.from(binaryText, (character) => character.charCodeAt(0));
    return JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes));
  } catch {
    return undefined;
  }
}

function decodeFragment(fragment) {
  if (fragment === "") return { problem: "missing" };
  const payload = parsePayload(fragment);
  if (!isIntegerInRange(payload?.v, 1, Infinity)) return { problem: "damaged" };
  if (payload.v > PAYLOAD_VERSION) return { problem: "newerVersion" };
  return isValidCard(payload) ? { payload } : { problem: "damaged" };
}

function getElement(id) {
  return document.getElementById(id);
}

function renderMeasurement(key, value) {
  const [valueElement, unitElement] = getElement(`measurement-${key}`).children;
  valueElement.textContent = value === null ? "—" : Number(value.toFixed(3));
  valueElement.classList.toggle("secondary", value === null);
  unitElement.hidden = value === null;
}

function renderCard(payload) {
  const abilities = payload.a ?? [];
  document.title = `Team ${payload.t} · Queueside`;
  getElement("caption").textContent = [`${payload.y} robot`, DRIVETRAIN_LABELS.get(payload.d)]
    .filter(Boolean)
    .join(" · ");
  getElement("team-number").textContent = payload.t;
  getElement("robot-name").textContent = payload.n ?? "";
  for (const key of Object.keys(MEASUREMENT_MAXIMUMS)) renderMeasurement(key, payload[key] ?? null);
  getElement("abilities").replaceChildren(
    ...abilities.map((ability) => Object.assign(document.createElement("li"), { textContent: ability }))
  );
  getElement("no-abilities").hidden = abilities.length > 0;
  getElement("notes").textContent = payload.o ?? "";
  getElement("notes-section").hidden = !payload.o;
}

function renderProblem(problem) {
  const [title, message] = PROBLEM_TEXTS[problem];
  document.title = `${title} · Queueside`;
  getElement("problem-title").textContent = title;
  getElement("problem-message").textContent = message;
}

function renderPage() {
  const fragment = location.hash.slice(1);
  const { payload, problem } = decodeFragment(fragment);
  getElement("card").hidden = !payload;
  getElement("open-link").hidden = !payload;
  getElement("open-link").href = `queueside://card#${fragment}`;
  getElement("problem").hidden = !problem;
  if (payload) renderCard(payload);
  else renderProblem(problem);
}

window.addEventListener("hashchange", renderPage);
renderPage();
