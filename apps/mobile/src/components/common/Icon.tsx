import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";

import type { ColorName } from "@/theme/colors";
import { useColors } from "@/theme/theme";
import { ICON_SIZE } from "@/theme/tokens";

interface IconProps {
  icon: LucideIcon;
  size?: keyof typeof ICON_SIZE;
  color?: ColorName;
  /** A color value for the inside of the glyph, such as a followed team's. */
  fill?: string;
}

/** A decorative icon: the text beside it, or its button's label, carries the meaning. */
export function Icon({ icon: Glyph, size = "md", color = "text", fill = "none" }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <Glyph size={ICON_SIZE[size]} color={colors[color]} fill={fill} style={{ flexShrink: 0 }} aria-hidden />
  );
}
