import { z } from "zod";

import { getSeasonAbilities } from "@/seasons/abilities";

import { type CardInput, convertCardInput, formatCardInput } from "./cardInput";
import { encodeCardLink } from "./cardPayload";
import {
  abilitySchema,
  type CardContent,
  cardContentSchema,
  type CardMap,
  createBlankCard,
  deduplicateAbilities
} from "./cardSchema";

/** `newAbility` is typed but not added yet. Saving adds it. */
export type EditorValues = CardInput & { newAbility: string };

const OVERSIZE_MESSAGE = "This card is too big for a QR code. Remove a few abilities.";
const MAX_SUGGESTION_COUNT = 12;

export function createEditorValues(card: CardContent): EditorValues {
  return { ...formatCardInput(card), newAbility: "" };
}

export function createBlankEditorValues(teamNumber: string, season: number): EditorValues {
  return { ...createEditorValues(createBlankCard(NaN, season)), teamNumber };
}

export function findAbilityError(text: string): string | undefined {
  return abilitySchema.safeParse(text).error?.issues[0]?.message;
}

/** `cardContentSchema` for the editor's text, plus the limit of a link to `apiUrl`. */
export function createEditorSchema(apiUrl: string): z.ZodType<CardContent, EditorValues> {
  return z
    .custom<EditorValues>()
    .superRefine(({ newAbility }, context) => {
      const message = findAbilityError(newAbility);
      if (message) context.addIssue({ code: "custom", path: ["newAbility"], message });
    })
    .transform((values) =>
      convertCardInput({ ...values, abilities: [...values.abilities, values.newAbility] })
    )
    .pipe(cardContentSchema)
    .refine((card) => encodeCardLink(card, apiUrl) !== null, {
      path: ["abilities"],
      error: OVERSIZE_MESSAGE
    });
}

/** The season's checklist, then the abilities most recently typed on its cards. */
export function listAbilityOptions(cards: CardMap, season: number): string[] {
  const { checklist } = getSeasonAbilities(season);
  const typedAbilities = [...cards.values()]
    .filter((card) => card.season === season && (card.source === "own" || card.source === "manual"))
    .sort((first, second) => second.updatedAt.localeCompare(first.updatedAt))
    .flatMap((card) => card.abilities);
  return deduplicateAbilities([...checklist, ...typedAbilities]).slice(
    0,
    checklist.length + MAX_SUGGESTION_COUNT
  );
}
