import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { View } from "react-native";

import { createThemedStyles } from "@/theme/theme";
import { RADIUS, SPACING } from "@/theme/tokens";

import { Icon } from "./Icon";
import { ListRow, type ListRowProps } from "./ListRow";

interface SwitchRowProps extends Pick<ListRowProps, "title" | "detail" | "icon" | "disabled"> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, and a check mark tells the states apart without color. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]}>
            {value && <Icon icon={Check} size="sm" color="accentFill" />}
          </View>
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: 52,
    padding: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.textSecondary,
    backgroundColor: colors.sunken
  },
  trackOn: { alignItems: "flex-end", borderColor: colors.accentFill, backgroundColor: colors.accentFill },
  thumb: {
    width: SPACING.xxl,
    height: SPACING.xxl,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    backgroundColor: colors.textSecondary
  },
  thumbOn: { backgroundColor: colors.onBrightFill }
}));
