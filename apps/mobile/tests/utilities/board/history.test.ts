import * as fc from "fast-check";

import { createBoard, PHASES, STATION_IDS } from "@/utilities/board/board";
import { createHistory, recordEdit, redoEdit, undoEdit } from "@/utilities/board/history";

import { createAutoBoard, createStroke } from "../../support/boardFactories";

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 200 };

const phase = fc.constantFrom(...PHASES);
const position = fc.record({ x: fc.nat(651), y: fc.nat(317) });
const stroke = fc.nat(5).map((index) => createStroke(index));
const board = fc.array(stroke).map((strokes) => createAutoBoard(strokes));
const createEdits = (kind, fields) => fc.record({ kind: fc.constant(kind), ...fields });
const edit = fc.oneof(
  createEdits("addStroke", { phase, stroke }),
  createEdits("eraseStrokes", { phase, strokeIds: fc.array(stroke.map(({ id }) => id)) }),
  createEdits("moveToken", { phase, stationId: fc.constantFrom(...STATION_IDS), position }),
  createEdits("clearLayer", { phase }),
  createEdits("copyBoard", { source: board }),
  createEdits("setField", { fieldId: fc.constantFrom("2026", "generic") }),
  createEdits("setLineup", {
    alliance: fc.constantFrom("red", "blue"),
    lineup: fc.shuffledSubarray([1, 2, 3, 4])
  })
);
const steps = fc.array(
  fc.oneof(
    { weight: 4, arbitrary: edit.map((boardEdit) => (history) => recordEdit(history, boardEdit)) },
    { weight: 1, arbitrary: fc.constantFrom(undoEdit, redoEdit) }
  ),
  { maxLength: 40, size: "max" }
);

function undoAll(history) {
  return history.undoStack ? undoAll(undoEdit(history)) : history;
}

test("undoing any sequence of edits, undos and redos restores the starting board", () => {
  const property = fc.property(board, steps, (startBoard, sequence) => {
    const startText = JSON.stringify(startBoard);

    const history = sequence.reduce((current, step) => step(current), createHistory(startBoard));

    expect(JSON.stringify(undoAll(history).board)).toBe(startText);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("redoing every undone edit restores the final board", () => {
  const property = fc.property(board, fc.array(edit), (startBoard, edits) => {
    const history = edits.reduce(recordEdit, createHistory(startBoard));

    expect(edits.reduce(redoEdit, undoAll(history)).board).toEqual(history.board);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("a new edit discards the undone ones", () => {
  const addStroke = { kind: "addStroke", phase: "auto", stroke: createStroke() };
  const undone = undoEdit(recordEdit(createHistory(createBoard("2026")), addStroke));

  expect(recordEdit(undone, addStroke).redoStack).toBeNull();
});

test.each([
  { kind: "eraseStrokes", phase: "auto", strokeIds: [] },
  { kind: "clearLayer", phase: "teleop" },
  { kind: "setField", fieldId: "2026" }
])("$kind without an effect is not an undo step", (boardEdit) => {
  expect(recordEdit(createHistory(createAutoBoard()), boardEdit).undoStack).toBeNull();
});

test("a copy keeps the target's lineup", () => {
  const target = { ...createBoard("2026"), lineups: { red: [1, 2, 4] } };
  const source = { ...createAutoBoard(), lineups: { red: [5, 6, 8] } };

  expect(recordEdit(createHistory(target), { kind: "copyBoard", source }).board.lineups).toEqual(
    target.lineups
  );
});
