import type { TextStyle } from "react-native";

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;
export const RADIUS = { sm: 6, md: 10, lg: 16, pill: 999 } as const;
export const TOUCH_TARGET = { minimum: 44, regular: 48, primary: 56 } as const;
export const ICON_SIZE = { sm: 14, md: 20, lg: 24, xl: 32 } as const;
export const MAX_WIDTH = { sheet: 520, form: 640, content: 1200 } as const;
export const OPACITY = { pressed: 0.7, disabled: 0.45 } as const;

export const FONT = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold"
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONT.bold, fontSize: 48, lineHeight: 54, letterSpacing: -1.5 },
  headline: { fontFamily: FONT.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.5 },
  title: { fontFamily: FONT.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  section: { fontFamily: FONT.bold, fontSize: 18, lineHeight: 24 },
  action: { fontFamily: FONT.bold, fontSize: 17, lineHeight: 22 },
  label: { fontFamily: FONT.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONT.regular, fontSize: 15, lineHeight: 21 },
  detail: { fontFamily: FONT.regular, fontSize: 13, lineHeight: 18 },
  detailStrong: { fontFamily: FONT.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT.semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONT.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: "uppercase"
  }
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
