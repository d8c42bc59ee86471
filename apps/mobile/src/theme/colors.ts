export type ColorScheme = "dark" | "light";

const DARK_COLORS = {
  page: "#0f172a",
  surface: "#1e293b",
  sunken: "#020617",
  border: "#3b485e",
  scrim: "rgba(0, 0, 0, 0.45)",
  text: "#e5e7eb",
  textSecondary: "#a3adbd",
  accentFill: "#adff2f",
  accentText: "#adff2f",
  warningFill: "#fbbf24",
  warningText: "#fbbf24",
  warningBorder: "#fbbf24",
  /** Text on `accentFill`, `warningFill` and every team color. */
  onBrightFill: "#020617",
  infoText: "#67e8f9",
  successFill: "#15803d",
  successText: "#4ade80",
  dangerFill: "#dc2626",
  dangerText: "#f98686",
  redFill: "#dc2626",
  redTint: "#432c3c",
  redText: "#fca5a5",
  blueFill: "#1d4ed8",
  blueTint: "#22385c",
  blueText: "#93c5fd",
  /** Text on `successFill`, `dangerFill`, `redFill` and `blueFill`. */
  onDeepFill: "#ffffff"
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;

const LIGHT_COLORS: Colors = {
  ...DARK_COLORS,
  page: "#f8fafc",
  surface: "#ffffff",
  sunken: "#f1f5f9",
  border: "#d9dee6",
  text: "#0f172a",
  textSecondary: "#526075",
  accentFill: "#a3e635",
  accentText: "#3f6212",
  warningText: "#92400e",
  warningBorder: "#d97706",
  infoText: "#155e75",
  successText: "#166534",
  dangerText: "#b91c1c",
  redTint: "#fee2e2",
  redText: "#b91c1c",
  blueTint: "#dbeafe",
  blueText: "#1d4ed8"
};

export const COLORS: Record<ColorScheme, Colors> = { dark: DARK_COLORS, light: LIGHT_COLORS };

/** The highlight colors of followed teams. None is red or blue, which mean alliances. */
export const TEAM_COLORS = [
  { name: "Lime", value: "#adff2f" },
  { name: "Pink", value: "#f0abfc" },
  { name: "Orange", value: "#fdba74" },
  { name: "Mint", value: "#5eead4" },
  { name: "Yellow", value: "#fde047" },
  { name: "Violet", value: "#c4b5fd" }
] as const;
