import { FIELDS, getField } from "@/seasons/fields";
import { clampToField } from "@/utilities/board/fieldView";
import { TOKEN_INSET } from "@/utilities/board/interaction";

test("field ids are unique", () => {
  expect(new Set(FIELDS.map(({ id }) => id)).size).toBe(FIELDS.length);
});

test.each(FIELDS)("$name starts blue's robots inside the blue half", (field) => {
  const blueHalf = { width: field.width / 2, height: field.height };

  expect(field.startPositions.map((point) => clampToField(blueHalf, point, TOKEN_INSET))).toEqual(
    field.startPositions
  );
});

test("an unknown field id gives the generic field", () => {
  expect(getField("2031").name).toBe("Generic field");
});
