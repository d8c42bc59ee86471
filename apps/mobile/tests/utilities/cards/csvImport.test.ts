import * as fc from "fast-check";

import { createBlankCard, getCardId } from "@/utilities/cards/cardSchema";
import { formatCardsCsv } from "@/utilities/cards/csvExport";
import { readCsvTable } from "@/utilities/cards/csvTable";
import { planImport } from "@/utilities/cards/importPlan";

import { cardArbitrary, createTextArbitrary, PROPERTY_OPTIONS } from "./arbitraries";

const createContent = (overrides = {}) => ({ ...createBlankCard(254, 2027), ...overrides });

/** Returns the plan, or `{problem}` for a refused file. */
function planFile(content, savedCards = []) {
  const table = readCsvTable(typeof content === "string" ? new TextEncoder().encode(content) : content);
  const cards = new Map(savedCards.map((card) => [getCardId(card), { source: "scanned", ...card }]));
  return table.problem ? table : planImport(table, cards, 2027);
}

const readNewCards = (text) => planFile(text).newCards.map(({ card }) => card);
const readChangedCard = (text, saved) => planFile(text, [createContent(saved)]).changedCards[0].card;

describe("a file as a spreadsheet saves it", () => {
  test.each([
    ["a BOM and CRLF", "\uFEFFTeam,Robot name,Weight (lb)\r\n10978,Élan,112.5\r\n"],
    ["semicolons and a decimal comma", "Team;Robot name;Weight (lb)\n10978;Élan;112,5"],
    ["a quoted decimal comma", 'Team,Robot name,Weight (lb)\n10978,Élan,"112,5"'],
    ["tabs", "Team\tRobot name\tWeight (lb)\n10978\tÉlan\t112.5"],
    ["reordered headers in another case", " WEIGHT ,robot_name,Team #\n112.5,Élan,10978"],
    ["blank rows", "\n,,\nTeam,Robot name,Weight (lb)\n\n,,\n10978,Élan,112.5\n,,\n"],
    [
      "a title row with another delimiter",
      "Pits, team, day 1;;\nTeam;Robot name;Weight (lb)\n10978;Élan;112,5"
    ],
    ["an empty first and last column", ",Team,Robot name,Weight (lb),\n,10978,Élan,112.5,"],
    ["number formats", 'Team,Season,Robot name,Weight (lb)\n"10,978",2027.00,Élan,112.50 lbs'],
    ["full-width digits and an exponent", "Team,Robot name,Weight\n１０９７８,Élan,1.125E+02"],
    ["markers for unknown values", "Team,Robot name,Weight,Height,Drivetrain\n10978,Élan,112.5,N/A,?"],
    ["a repeated header", "Team,Robot name,Weight\n10978,Élan,\n\uFEFFTeam,Robot name,Weight\n10978,,112.5"]
  ])("reads the same with %s", (_name, text) => {
    const plan = planFile(text);

    expect(plan.invalidRows).toEqual([]);
    expect(plan.newCards.map(({ card }) => card)).toEqual([
      createContent({ teamNumber: 10978, robotName: "Élan", weightLb: 112.5, source: "imported" })
    ]);
  });

  test("splits typed abilities at commas, and gives them the checklist's spelling", () => {
    expect(readNewCards('Team,Abilities\n254,"plays DEFENSE, Holds 5"')[0].abilities).toEqual([
      "Plays defense",
      "Holds 5"
    ]);
  });

  test.each(["kg", "公斤", "кг"])("names a column in %s instead of reading it as pounds", (unit) => {
    const plan = planFile(`Team,Weight (${unit})\n254,52`);

    expect(plan.ignoredHeaders).toEqual([`Weight (${unit})`]);
    expect(plan.newCards[0].card.weightLb).toBeNull();
  });
});

describe("an invalid row", () => {
  test("has the spreadsheet's row number, and does not stop the others", () => {
    const plan = planFile('Scouting\n\nTeam,Notes,Weight\n254,"Two\nlines",99\n\n971,,heavy\n');

    expect(plan.invalidRows).toEqual([{ rowNumber: 6, reason: "Weight must be 0–200, not “heavy”." }]);
    expect(plan.newCards).toHaveLength(1);
  });

  test.each([
    ["Team,Weight\n,99", "Team number must be 1–99999, but the cell is empty."],
    ["Team,Weight\n254.5,99", "Team number must be 1–99999, not “254.5”."],
    ["Team,Weight\n254,52 kg", "Weight must be 0–200, not “52 kg”."],
    ["Team,Drivetrain\n254,legs", "Drivetrain must be swerve, tank, mecanum or other, not “legs”."],
    [`Team,Notes\n254,${"n".repeat(501)}`, "Notes must be at most 500 characters."],
    [`Team,Abilities\n254,${";".repeat(40_000)}`, "far too much text"],
    ["Team,Weight\n254,112,5", "This row has more cells than the header."]
  ])("%# gives its reason", (text, reason) => {
    expect(planFile(text).invalidRows[0].reason).toContain(reason);
  });
});

describe("a refused file", () => {
  const createRows = (rowCount) =>
    `Team\n${Array.from({ length: rowCount }, (_, index) => index + 1).join("\n")}`;

  test.each([
    ["Windows-1252", Uint8Array.from("Team,Robot name\n254,Élan", (text) => text.charCodeAt(0)), /CSV UTF-8/],
    ["no content", "", /no “Team” column/],
    ["no team column", "Name,Weight\nKestrel,99", /no “Team” column/],
    ["only a header", "Team,Weight\n,\n", /no cards/],
    ["two weight columns", "Team,Weight,Weight (lb)\n254,1,2", /two columns for “Weight \(lb\)”/],
    ["an unclosed quotation mark", 'Team,Notes\n254,"Fast\n971,Slow', /Row 2 has a stray quotation mark/],
    ["a second table", "Team,Width,Height\n254,1,2\nTeam,Height,Width\n971,1,2", /Row 3 starts a table/],
    ["5,001 rows", createRows(5001), /more than 5,000 rows/]
  ])("with %s names the cause", (_name, content, message) => {
    expect(planFile(content).problem).toMatch(message);
  });
});

describe("merging", () => {
  test("a filled cell replaces a value, and a blank one keeps it", () => {
    const card = readChangedCard("Team,Weight,Height\n254,112,", { weightLb: 108, heightIn: 21 });

    expect(card).toMatchObject({ weightLb: 112, heightIn: 21, source: "imported" });
  });

  test("abilities add up", () => {
    const card = readChangedCard("Team,Abilities\n254,Scores in auto", { abilities: ["Plays defense"] });

    expect(card.abilities).toEqual(["Plays defense", "Scores in auto"]);
  });

  test("private notes add up without repeating a line, and keep the card's source", () => {
    const card = readChangedCard('Team,Private notes\n254,"Tips over\nSlow start"', {
      privateNotes: "Tips over"
    });

    expect(card).toMatchObject({ privateNotes: "Tips over\nSlow start", source: "scanned" });
  });

  test("private notes that would exceed their limit make the row invalid", () => {
    const plan = planFile("Team,Private notes\n254,More", [
      createContent({ privateNotes: "n".repeat(2000) })
    ]);

    expect(plan.invalidRows[0].reason).toContain("Private notes must be at most 2000 characters");
    expect(plan.changedCards).toEqual([]);
  });

  test("two rows for one team become one card", () => {
    const { newCards } = planFile("Team,Weight,Height\n254,112,\n254,,21");

    expect(newCards).toMatchObject([{ card: { weightLb: 112, heightIn: 21 }, rowNumbers: [2, 3] }]);
  });
});

describe("an export", () => {
  test.each(["=1+1", "+1", "-1", "@SUM(A1)"])("keeps a spreadsheet from running %s", (text) => {
    const csv = formatCardsCsv(
      [createContent({ robotName: text, abilities: [text], notes: `a;${text}` })],
      false
    );

    expect(csv).toContain(`254,2027,'${text},,,,,,,'${text},a;'${text}`);
  });

  test.each([
    ["a line break", "a\n=1+1", `"a\n'=1+1"`],
    ["a semicolon and a quotation mark", 'a;"=1+1', `"a;'""=1+1"`]
  ])(
    "escapes a formula after %s, where a semicolon-separated reading starts a cell",
    (_, notes, expected) => {
      expect(formatCardsCsv([createContent({ notes })], false)).toContain(expected);
    }
  );

  test("of any valid cards imports as the same cards", () => {
    const property = fc.property(
      fc.uniqueArray(cardArbitrary, { selector: getCardId, minLength: 1, maxLength: 3 }),
      (cards) => {
        expect(readNewCards(formatCardsCsv(cards, true))).toEqual(
          cards.map((card) => ({ ...card, source: "imported" }))
        );
      }
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test("changes nothing on the device that made it", () => {
    const property = fc.property(cardArbitrary, fc.boolean(), (card, includesPrivateNotes) => {
      expect(planFile(formatCardsCsv([card], includesPrivateNotes), [card]).unchangedCount).toBe(1);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

test("an arbitrary file gives a plan or a problem, and never throws", () => {
  const rows = createTextArbitrary(200).map((text) => `Team,Abilities,Weight,Notes\n254,${text}`);

  const property = fc.property(fc.oneof(fc.uint8Array(), createTextArbitrary(200), rows), (content) => {
    const { problem, invalidRows } = planFile(content);
    expect(problem ?? invalidRows).toBeDefined();
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
