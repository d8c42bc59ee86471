import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Icon } from "@/components/common/Icon";
import { SPACING } from "@/theme/tokens";

interface AlertNoticeProps {
  icon: LucideIcon;
  tone: "success" | "warning";
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** A row of a settings section that states a condition, and what to do about it. */
export function AlertNotice({ icon, tone, title, message, action }: AlertNoticeProps): ReactNode {
  const color = tone === "success" ? "successText" : "warningText";
  return (
    <View style={styles.notice}>
      <View accessible style={styles.summary}>
        <Icon icon={icon} color={color} />
        <View style={styles.texts}>
          <AppText variant="label" color={color}>
            {title}
          </AppText>
          <AppText variant="detail" color="textSecondary">
            {message}
          </AppText>
        </View>
      </View>
      {action && <Button variant="outlined" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.md, paddingVertical: SPACING.md },
  summary: { flexDirection: "row", gap: SPACING.md },
  texts: { flex: 1 }
});
