import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { View } from "react-native";

import { createThemedStyles } from "@/theme/theme";
import { RADIUS } from "@/theme/tokens";

import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface ColorPickerProps {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly { name: string; value: string }[];
  value: string;
  onChange: (value: string) => void;
}

export function ColorPicker({ label, options, value, onChange }: ColorPickerProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(({ name, value: color }) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={name}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={styles.target}
        >
          <View style={[styles.swatch, { backgroundColor: color }]}>
            {color === value && <Icon icon={Check} color="onBrightFill" />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
  target: { alignItems: "center", justifyContent: "center" },
  swatch: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border
  }
}));
