import { BottomTabBarHeightContext } from "expo-router/js-tabs";
import { type ReactNode, use } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles } from "@/theme/theme";
import { MAX_WIDTH, SPACING } from "@/theme/tokens";

import { useLayout } from "./useLayout";

interface ScreenProps {
  children: ReactNode;
  /** "form" is one column; "content" leaves room for two panes. */
  width?: "form" | "content";
  /** The screen's main actions, fixed at the bottom in a row. */
  footer?: ReactNode;
}

/** The frame of every screen: background, safe area, page padding and maximum width. */
export function Screen({ children, width = "form", footer }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { pagePadding, isShort } = useLayout();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const column = [styles.column, { maxWidth: MAX_WIDTH[width], paddingHorizontal: pagePadding }];
  const safeArea = {
    paddingTop: insets.top + (isShort ? SPACING.sm : SPACING.md),
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right
  };
  return (
    <View style={[styles.page, safeArea]}>
      <View style={[column, styles.body]}>{children}</View>
      {footer && (
        <View style={styles.footerBorder}>
          <View style={[column, styles.footer, isShort && styles.shortFooter]}>{footer}</View>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { width: "100%", alignSelf: "center" },
  body: { flex: 1, gap: SPACING.md },
  footerBorder: { borderTopWidth: 1, borderColor: colors.border },
  footer: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm, paddingVertical: SPACING.md },
  shortFooter: { paddingVertical: SPACING.xs }
}));
