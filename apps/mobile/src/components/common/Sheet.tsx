import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { Modal, type ModalProps, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles } from "@/theme/theme";
import { MAX_WIDTH, RADIUS, SPACING, TOUCH_TARGET } from "@/theme/tokens";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { useSheetMotion } from "./useSheetMotion";

interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** When false, the scrim, the drag and Android's Back do not close the sheet. */
  isDismissible?: boolean;
  /** Makes the sheet full height and leaves scrolling to `children`, which is then a list. */
  hasOwnScroll?: boolean;
}

const ALL_ORIENTATIONS: ModalProps["supportedOrientations"] = [
  "portrait",
  "portrait-upside-down",
  "landscape"
];

/**
 * iOS cannot present anything while a sheet is closing. To go from one step to the next, change one
 * sheet's content; open the share sheet or a file picker first, and close this sheet afterwards.
 */
export function Sheet({ isDismissible = true, onClose, ...props }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const motion = useSheetMotion(props.isOpen, isDismissible, onClose);
  if (!motion.isMounted) return null;

  function dismissSheet(): void {
    if (isDismissible) onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ALL_ORIENTATIONS}
      onRequestClose={dismissSheet}
    >
      <GestureHandlerRootView style={styles.fill}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, motion.scrimStyle]}>
          <Pressable aria-hidden focusable={false} style={styles.fill} onPress={dismissSheet} />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.frame, { marginTop: insets.top + SPACING.lg }]}
        >
          <Animated.View
            aria-modal
            onAccessibilityEscape={dismissSheet}
            style={[
              styles.sheet,
              props.hasOwnScroll && styles.fill,
              { paddingBottom: insets.bottom + SPACING.lg },
              motion.sheetStyle
            ]}
          >
            <GestureDetector gesture={motion.dragGesture}>
              <View collapsable={false}>
                <View style={styles.handle} />
                <View style={styles.header}>
                  <AppText variant="section" role="heading" style={styles.fill}>
                    {props.title}
                  </AppText>
                  {isDismissible && <IconButton icon={X} label="Close" variant="plain" onPress={onClose} />}
                </View>
              </View>
            </GestureDetector>
            {props.hasOwnScroll ? (
              <View style={[styles.fill, styles.content]}>{props.children}</View>
            ) : (
              <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
                {props.children}
              </ScrollView>
            )}
            {props.footer && <View style={styles.footer}>{props.footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  frame: { flex: 1, justifyContent: "flex-end", alignItems: "center", pointerEvents: "box-none" },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: MAX_WIDTH.sheet,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.page
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: SPACING.xs,
    marginTop: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: TOUCH_TARGET.regular,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg }
}));
