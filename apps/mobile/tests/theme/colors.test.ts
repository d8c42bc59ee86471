import { COLORS, TEAM_COLORS } from "@/theme/colors";

const MIN_AA_CONTRAST = 4.5;
const BACKGROUNDS = ["page", "surface", "sunken"];
const TEXT_COLORS = Object.keys(COLORS.dark).filter((name) => /^text|Text$/.test(name));

const PAIRS = [
  ...TEXT_COLORS.flatMap((text) => BACKGROUNDS.map((background) => [text, background])),
  ...["accentFill", "warningFill"].map((fill) => ["onBrightFill", fill]),
  ...["successFill", "dangerFill", "redFill", "blueFill"].map((fill) => ["onDeepFill", fill]),
  ["redText", "redTint"],
  ["blueText", "blueTint"]
];

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLORS))("the %s theme meets WCAG AA", (_, colors) => {
  test.each(PAIRS)("for %s on %s", (text, background) => {
    expect(getContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(MIN_AA_CONTRAST);
  });

  test.each(TEAM_COLORS)("for text on the $name team color", ({ value }) => {
    expect(getContrast(colors.onBrightFill, value)).toBeGreaterThanOrEqual(MIN_AA_CONTRAST);
  });
});
