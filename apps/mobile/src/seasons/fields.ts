import type { Field } from "./field";
import { REBUILT_FIELD } from "./field2026";
import { GENERIC_FIELD } from "./genericField";

/** The id of a season's field is its year. */
export const FIELDS: readonly Field[] = [REBUILT_FIELD, GENERIC_FIELD];

const IMAGE_KEY_PREFIX = "field-image-";

/** The result is both the image's document key and its field id. */
export function createImageFieldId(uniqueId: string): string {
  return `${IMAGE_KEY_PREFIX}${uniqueId}`;
}

/** An unknown `fieldId` gives the generic field. */
export function getField(fieldId: string): Field {
  if (fieldId.startsWith(IMAGE_KEY_PREFIX)) {
    return { ...GENERIC_FIELD, id: fieldId, name: "Your field image", imageKey: fieldId };
  }
  return FIELDS.find((field) => field.id === fieldId) ?? GENERIC_FIELD;
}

export function getSeasonFieldId(season: number): string {
  return getField(String(season)).id;
}
