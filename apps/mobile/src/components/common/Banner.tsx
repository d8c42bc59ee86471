import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { createThemedStyles } from "@/theme/theme";
import { RADIUS, SPACING } from "@/theme/tokens";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { useScreenReaderAnnouncement } from "./useScreenReaderAnnouncement";

interface BannerProps {
  icon: LucideIcon;
  message: string;
  tone?: "warning" | "neutral";
}

export function Banner({ icon, message, tone = "warning" }: BannerProps): ReactNode {
  const styles = useStyles();
  const isWarning = tone === "warning";
  const color = isWarning ? "onBrightFill" : "text";
  useScreenReaderAnnouncement(isWarning ? message : undefined);
  return (
    <View accessible role={isWarning ? "alert" : undefined} style={[styles.banner, styles[tone]]}>
      <Icon icon={icon} color={color} />
      <AppText variant={isWarning ? "label" : "body"} color={color} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md
  },
  warning: { backgroundColor: colors.warningFill },
  neutral: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  message: { flex: 1 }
}));
