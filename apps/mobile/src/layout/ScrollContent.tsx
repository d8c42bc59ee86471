import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { SPACING } from "@/theme/tokens";

interface ScrollContentProps {
  children: ReactNode;
  gap?: number;
}

const KEYBOARD_CLEARANCE = 56;

/** A scrolling column that keeps the focused field, and the message below it, above the keyboard. */
export function ScrollContent({ children, gap = SPACING.md }: ScrollContentProps): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, { gap }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: SPACING.lg } });
