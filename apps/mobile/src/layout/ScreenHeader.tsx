import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { IconButton } from "@/components/common/IconButton";
import { SPACING, TOUCH_TARGET } from "@/theme/tokens";

import { navigateBack } from "./navigateBack";
import { useLayout } from "./useLayout";

interface ScreenHeaderProps {
  title: string;
  subtitle?: ReactNode;
  hasBackButton?: boolean;
  /** Controls at the end of the row. */
  actions?: ReactNode;
}

const LONG_TITLE_LENGTH = 22;

export function ScreenHeader({ title, subtitle, hasBackButton, actions }: ScreenHeaderProps): ReactNode {
  const { isWide } = useLayout();
  const isLongTitle = !isWide && title.length > LONG_TITLE_LENGTH;
  return (
    <View style={styles.header}>
      {hasBackButton && <IconButton icon={ChevronLeft} label="Back" onPress={navigateBack} />}
      <View style={styles.titles}>
        <AppText
          variant={hasBackButton || isLongTitle ? "section" : "title"}
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </AppText>
        {subtitle}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.md, minHeight: TOUCH_TARGET.minimum },
  titles: { flex: 1 }
});
