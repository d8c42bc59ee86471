import { createBlankCard } from "@/utilities/cards/cardSchema";
import { summarizeCard } from "@/utilities/cards/cardText";

test.each([
  [
    { drivetrain: "swerve", abilities: ["Plays defense", "Climbs to level 1", "Climbs to level 3"] },
    "Swerve, climbs to level 3"
  ],
  [{ drivetrain: "other", abilities: ["L3 in 4 s"] }, "Other drivetrain, L3 in 4 s"],
  [{ abilities: ["Plays defense"] }, "Plays defense"],
  [{ drivetrain: "tank", robotName: "Bulwark" }, "Tank"],
  [{ robotName: "Bulwark" }, "Bulwark"]
])("a card with %j is summarized as %j", (fields, expectedSummary) => {
  expect(summarizeCard({ ...createBlankCard(254, 2026), ...fields })).toBe(expectedSummary);
});
