import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { createThemedStyles } from "@/theme/theme";
import { RADIUS, SPACING } from "@/theme/tokens";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon } from "./Icon";

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Also the error state: there `action` is the retry. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon icon={icon} size="xl" color="accentText" />
      </View>
      <AppText variant="section" role="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        {message}
      </AppText>
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    padding: SPACING.xxl
  },
  iconCircle: {
    marginBottom: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface
  },
  text: { maxWidth: 340, textAlign: "center" },
  action: { minWidth: 160, marginTop: SPACING.md }
}));
