import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { Touchable } from "@/components/common/Touchable";
import { createThemedStyles } from "@/theme/theme";
import { RADIUS, SPACING } from "@/theme/tokens";

import { useLayout } from "./useLayout";

export interface TabDefinition {
  /** The route's file name in app/(tabs). */
  name: string;
  label: string;
  icon: LucideIcon;
}

export function TabBar({ tabs, ...props }: BottomTabBarProps & { tabs: TabDefinition[] }): ReactNode {
  const styles = useStyles();
  const { isShort } = useLayout();
  const { state, insets } = props;
  const safeArea = { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right };

  function pressTab(routeKey: string, isSelected: boolean): void {
    props.emitter.emit({ type: "tabPress", target: routeKey, canPreventDefault: true });
    if (!isSelected) props.navigateToTab(routeKey);
  }

  return (
    <View role="tablist" style={[styles.bar, safeArea]}>
      {tabs.map((tab) => {
        const route = state.routes.find(({ name }) => name === tab.name);
        if (!route) return null;
        const isSelected = route === state.routes[state.index];
        const color = isSelected ? "accentText" : "textSecondary";
        return (
          <Touchable
            key={tab.name}
            role="tab"
            aria-label={tab.label}
            aria-selected={isSelected}
            onPress={() => pressTab(route.key, isSelected)}
            style={[styles.tab, isShort && styles.inlineTab]}
          >
            {isSelected && <View style={styles.indicator} />}
            <Icon icon={tab.icon} size={isShort ? "md" : "lg"} color={color} />
            <AppText variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {tab.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: "row", borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.page },
  tab: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xxs,
    paddingVertical: SPACING.sm
  },
  inlineTab: { flexDirection: "row", gap: SPACING.sm },
  indicator: {
    position: "absolute",
    top: -1,
    width: 32,
    height: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentText
  }
}));
