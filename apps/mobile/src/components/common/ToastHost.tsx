import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastAnimationConfig, type ToastConfigParams } from "react-native-toast-message";

import { useIsReducedMotion } from "@/stores/deviceStore";
import type { ColorName } from "@/theme/colors";
import { createThemedStyles } from "@/theme/theme";
import { MAX_WIDTH, RADIUS, SPACING } from "@/theme/tokens";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import type { ToastKind } from "./showToast";

type ToastParams = ToastConfigParams<unknown>;

const NO_ANIMATION: ToastAnimationConfig = { type: "timing", duration: 0 };

const TOAST_CONFIG: Record<ToastKind, (params: ToastParams) => ReactNode> = {
  success: (params) => <ToastCard {...params} icon={CircleCheck} color="successText" />,
  info: (params) => <ToastCard {...params} icon={Info} color="infoText" />,
  error: (params) => <ToastCard {...params} icon={CircleAlert} color="dangerText" />
};

function ToastCard(props: ToastParams & { icon: LucideIcon; color: ColorName }): ReactNode {
  const styles = useStyles();
  if (!props.text1) return null;
  return (
    <View style={styles.card} aria-hidden={!props.isVisible}>
      <Icon icon={props.icon} color={props.color} />
      <View style={styles.texts}>
        <AppText variant="label">{props.text1}</AppText>
        {props.text2 && (
          <AppText variant="detail" color="textSecondary">
            {props.text2}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const isReducedMotion = useIsReducedMotion();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + SPACING.sm}
      animationConfig={isReducedMotion ? NO_ANIMATION : undefined}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    width: "92%",
    maxWidth: MAX_WIDTH.sheet,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 24px ${colors.scrim}`
  },
  texts: { flex: 1 }
}));
