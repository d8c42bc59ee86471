import * as fc from "fast-check";
import { Base64 } from "js-base64";

import { getSeasonAbilities } from "@/seasons/abilities";
import { decodeCardFragment, decodeCardLink, encodeCardLink } from "@/utilities/cards/cardPayload";
import { createBlankCard } from "@/utilities/cards/cardSchema";

import { cardArbitrary, PROPERTY_OPTIONS } from "./arbitraries";
import payloadCases from "./payloadCases.json";

const API_URL = "https://queueside.example.org";

const createContent = (overrides = {}) => ({ ...createBlankCard(254, 2027), ...overrides });
const readJson = (url) => Base64.decode(url.split("#")[1]);

test.each(payloadCases)("payload case: $name", ({ payload, fragment, card, problem }) => {
  const result = decodeCardFragment(fragment ?? Base64.encodeURI(JSON.stringify(payload)));

  expect(result).toEqual(problem ? { problem } : { card: createContent(card) });
});

test("a link is the card page with unpadded base64url of JSON that omits unset keys", () => {
  const { url } = encodeCardLink(createContent({ widthIn: 0 }), API_URL);

  expect(url).toMatch(/^https:\/\/queueside\.example\.org\/card#[\w-]+$/);
  expect(readJson(url)).toBe('{"v":1,"t":254,"y":2027,"w":0}');
});

test("private notes stay out of the link", () => {
  const { url } = encodeCardLink(createContent({ privateNotes: "Tips over" }), API_URL);

  expect(readJson(url)).not.toContain("Tips over");
});

test("a typical card is at most 550 bytes", () => {
  const card = createContent({
    teamNumber: 10978,
    robotName: "Kestrel",
    drivetrain: "swerve",
    widthIn: 27.5,
    lengthIn: 27.5,
    heightIn: 21.5,
    weightLb: 112.5,
    topSpeedFtS: 16.5,
    abilities: getSeasonAbilities(2026).checklist.slice(0, 6),
    notes: "n".repeat(80)
  });

  expect(encodeCardLink(card, API_URL).url.length).toBeLessThanOrEqual(550);
});

test.each(["🤖", "👍🏽", "🇹🇷", "👩‍👩‍👧"])("notes of 500 %s are truncated to as many whole ones as fit", (emoji) => {
  const { url, areNotesTruncated } = encodeCardLink(createContent({ notes: emoji.repeat(500) }), API_URL);

  expect(areNotesTruncated).toBe(true);
  expect(url.length).toBeLessThanOrEqual(1500);
  expect(url.length + Base64.encode(emoji).length).toBeGreaterThan(1500);
  expect(decodeCardLink(url).card.notes).toMatch(new RegExp(`^(${emoji})+$`));
});

test.each(["https://other.example.org/card", "queueside://card"])("a card at %s is accepted", (pageUrl) => {
  const fragment = encodeCardLink(createContent(), API_URL).url.split("#")[1];

  expect(decodeCardLink(`${pageUrl}#${fragment}`)).toEqual({ card: createContent() });
});

test("a fragment over 1,500 bytes is refused", () => {
  const json = JSON.stringify({ v: 1, t: 254, y: 2027, z: "a".repeat(1500) });

  expect(decodeCardFragment(Base64.encodeURI(json))).toEqual({ problem: "damaged" });
});

test("any valid card survives the round trip, except for truncated notes", () => {
  const property = fc.property(cardArbitrary, (card) => {
    const { url, areNotesTruncated } = encodeCardLink(card, API_URL);
    const decodedCard = decodeCardLink(url).card;
    const expectedNotes = areNotesTruncated ? card.notes.slice(0, decodedCard.notes.length) : card.notes;

    expect(url.length).toBeLessThanOrEqual(1500);
    expect(decodedCard).toEqual({ ...card, notes: expectedNotes, privateNotes: "" });
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test("arbitrary text gives a card or a problem, and never throws", () => {
  const payload = fc.dictionary(fc.constantFrom(..."tyndwlhmsao"), fc.jsonValue());
  const json = fc.oneof(
    fc.json(),
    payload.map((fields) => JSON.stringify({ v: 1, t: 254, y: 2027, ...fields }))
  );
  const fragment = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.base64String(),
    json.map((text) => Base64.encodeURI(text))
  );
  const text = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.webUrl(),
    fragment.map((value) => `${API_URL}/card#${value}`)
  );

  const property = fc.property(text, (value) => {
    const { card, problem } = decodeCardLink(value);
    expect(card ?? problem).toBeDefined();
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
