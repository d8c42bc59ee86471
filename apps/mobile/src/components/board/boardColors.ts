import { COLORS } from "@/theme/colors";

/** The field is dark in both themes, so that a drawing looks the same on every device that shows it. */
export const FIELD_COLORS = {
  floor: COLORS.dark.sunken,
  wall: "#64748b",
  structure: "#475569",
  gamePieces: COLORS.dark.warningFill,
  neutral: "#94a3b8",
  red: "#ef4444",
  blue: "#3b82f6"
};

export const INK_COLORS = [
  { name: "Lime", value: "#adff2f" },
  { name: "White", value: "#ffffff" },
  { name: "Amber", value: "#fbbf24" },
  { name: "Red", value: "#f87171" },
  { name: "Blue", value: "#60a5fa" }
] as const;
