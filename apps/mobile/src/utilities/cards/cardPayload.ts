import { Base64 } from "js-base64";
import { collectGraphemes } from "unicode-segmenter/grapheme";
import { z } from "zod";

import { type CardContent, cardContentSchema, createBlankCard } from "./cardSchema";

const MAX_LINK_BYTES = 1500;
const PAYLOAD_VERSION = 1;

/** `privateNotes` has no key, so it can neither leave nor arrive in a link. */
const PAYLOAD_KEYS = [
  ["t", "teamNumber"],
  ["y", "season"],
  ["n", "robotName"],
  ["d", "drivetrain"],
  ["w", "widthIn"],
  ["l", "lengthIn"],
  ["h", "heightIn"],
  ["m", "weightLb"],
  ["s", "topSpeedFtS"],
  ["a", "abilities"],
  ["o", "notes"]
] as const;

/** Any host is accepted, so that a printed code outlives a move of the server. The URL is never opened. */
const CARD_LINK_PATTERN = /^(?:https?:\/\/[^#?\s]+|queueside:\/)\/card#(.*)$/i;

const payloadSchema = z.looseObject({ v: z.int().min(1) });

export interface CardLink {
  url: string;
  areNotesTruncated: boolean;
}

export type DecodeProblem = "foreign" | "missing" | "damaged" | "newerVersion";
export type DecodeResult = { card: CardContent; problem?: never } | { card?: never; problem: DecodeProblem };

function isSet(value: unknown): boolean {
  return value !== null && value !== "" && !(Array.isArray(value) && value.length === 0);
}

function buildUrl(card: CardContent, apiUrl: string): string {
  const entries = PAYLOAD_KEYS.filter(([, field]) => isSet(card[field])).map(
    ([key, field]) => [key, card[field]] as const
  );
  const json = JSON.stringify({ v: PAYLOAD_VERSION, ...Object.fromEntries(entries) });
  return `${apiUrl}/card#${Base64.encodeURI(json)}`;
}

function isWithinLimit(url: string): boolean {
  return new TextEncoder().encode(url).length <= MAX_LINK_BYTES;
}

/** Truncates the notes between characters to fit MAX_LINK_BYTES. Null if the card is too big without them. */
export function encodeCardLink(card: CardContent, apiUrl: string): CardLink | null {
  const characters = collectGraphemes(card.notes);
  const buildUrlWithNotes = (characterCount: number): string =>
    buildUrl({ ...card, notes: characters.slice(0, characterCount).join("") }, apiUrl);
  if (!isWithinLimit(buildUrlWithNotes(0))) return null;

  let fittingCount = 0;
  let maxCount = characters.length;
  while (fittingCount < maxCount) {
    const middleCount = Math.ceil((fittingCount + maxCount) / 2);
    if (isWithinLimit(buildUrlWithNotes(middleCount))) fittingCount = middleCount;
    else maxCount = middleCount - 1;
  }
  return { url: buildUrlWithNotes(fittingCount), areNotesTruncated: fittingCount < characters.length };
}

/** Returns undefined unless `fragment` is base64url of UTF-8 JSON with a version. */
function parsePayload(fragment: string): z.infer<typeof payloadSchema> | undefined {
  if (fragment.length > MAX_LINK_BYTES || !/^[\w-]+$/.test(fragment)) return undefined;
  try {
    const json = new TextDecoder("utf-8", { fatal: true }).decode(Base64.toUint8Array(fragment));
    return payloadSchema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

/** `fragment` is what follows the "#" of a card link. */
export function decodeCardFragment(fragment: string): DecodeResult {
  if (fragment === "") return { problem: "missing" };
  const payload = parsePayload(fragment);
  if (!payload) return { problem: "damaged" };
  if (payload.v > PAYLOAD_VERSION) return { problem: "newerVersion" };

  // NaN fails validation, which makes the team number and the season required.
  const defaults = createBlankCard(NaN, NaN);
  const entries = PAYLOAD_KEYS.map(([key, field]) => [field, payload[key] ?? defaults[field]] as const);
  const { data: card } = cardContentSchema.safeParse({ ...defaults, ...Object.fromEntries(entries) });
  return card ? { card } : { problem: "damaged" };
}

/** `text` is the content of any QR code. */
export function decodeCardLink(text: string): DecodeResult {
  const fragment = CARD_LINK_PATTERN.exec(text.trim())?.[1];
  return fragment === undefined ? { problem: "foreign" } : decodeCardFragment(fragment);
}
