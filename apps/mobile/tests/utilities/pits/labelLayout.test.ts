import { getReadableAngle, layOutLabel } from "@/utilities/pits/labelLayout";

const WIDE_BOX = { width: 400, height: 100 };
const SQUARE_BOX = { width: 84, height: 84 };

test("a label that fits stays on one line", () => {
  expect(layOutLabel("Machine shop", WIDE_BOX).lines).toEqual(["Machine shop"]);
});

test("a label wraps between words in a narrow box", () => {
  expect(layOutLabel("Machine shop", SQUARE_BOX).lines).toEqual(["Machine", "shop"]);
});

test("a newline in a label starts a line", () => {
  expect(layOutLabel("To the\r\nfield", WIDE_BOX).lines).toEqual(["To the", "field"]);
});

test("a long word gets a smaller font", () => {
  expect(layOutLabel("Concessions", SQUARE_BOX).fontSize).toBeLessThan(
    layOutLabel("EMT", SQUARE_BOX).fontSize
  );
});

test("a label that cannot fit keeps all of its words", () => {
  expect(layOutLabel("Lost and found", { width: 0, height: 0 }).lines).toEqual(["Lost", "and", "found"]);
});

test.each([
  [-11.5, -11.5],
  [180, 0],
  [135, -45],
  [-200, -20]
])("a label at %s degrees is drawn at %s", (angle, expected) => {
  expect(getReadableAngle(angle)).toBe(expected);
});
