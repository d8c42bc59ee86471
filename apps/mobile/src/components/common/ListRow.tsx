import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { type Role, StyleSheet, View } from "react-native";

import { useLayout } from "@/layout/useLayout";
import { SPACING, TOUCH_TARGET } from "@/theme/tokens";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

export interface ListRowProps {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  onPress?: () => void;
  /** Replaces the chevron of a pressable row. Null shows nothing. */
  trailing?: ReactNode;
  role?: Role;
  isChecked?: boolean;
  disabled?: boolean;
}

export function ListRow({ title, detail, icon, onPress, trailing, ...props }: ListRowProps): ReactNode {
  const { isLargeText } = useLayout();
  const content = (
    <>
      {icon && !isLargeText && <Icon icon={icon} color="textSecondary" />}
      <View style={styles.texts}>
        <AppText variant="label">{title}</AppText>
        {detail && (
          <AppText variant="detail" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
      {trailing === undefined && onPress ? <Icon icon={ChevronRight} color="textSecondary" /> : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={props.role}
      aria-label={detail ? `${title}, ${detail}` : title}
      aria-checked={props.isChecked}
      disabled={props.disabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: TOUCH_TARGET.primary,
    paddingVertical: SPACING.md
  },
  texts: { flex: 1 }
});
