import * as fc from "fast-check";

import { cardContentSchema, DRIVETRAINS } from "@/utilities/cards/cardSchema";

export const PROPERTY_OPTIONS = { seed: 2027, numRuns: 300 };

/** Mixes the characters that CSV, lists and formulas give a meaning with those of any script. */
export function createTextArbitrary(maxLength) {
  const unit = fc.oneof(
    fc.constantFrom(..."\",;|'=+-@ \t\n\ra1"),
    fc.string({ unit: "binary", minLength: 1, maxLength: 1 })
  );
  return fc.string({ unit, maxLength, size: "max" });
}

function createMeasurementArbitrary(max) {
  return fc.option(fc.double({ min: 0, max, noNaN: true }));
}

export const cardArbitrary = fc
  .record({
    teamNumber: fc.integer({ min: 1, max: 99_999 }),
    season: fc.integer({ min: 1992, max: 2099 }),
    robotName: createTextArbitrary(40),
    drivetrain: fc.option(fc.constantFrom(...DRIVETRAINS)),
    widthIn: createMeasurementArbitrary(60),
    lengthIn: createMeasurementArbitrary(60),
    heightIn: createMeasurementArbitrary(60),
    weightLb: createMeasurementArbitrary(200),
    topSpeedFtS: createMeasurementArbitrary(30),
    abilities: fc.array(createTextArbitrary(40), { maxLength: 5 }),
    notes: createTextArbitrary(500),
    privateNotes: createTextArbitrary(100)
  })
  .map((values) => cardContentSchema.parse(values));
