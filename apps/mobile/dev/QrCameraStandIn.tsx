import type { ReactNode } from "react";
import { StyleSheet, TextInput } from "react-native";

import type { QrCameraProps } from "@/services/cards/cardServices";
import { COLORS } from "@/theme/colors";
import { TYPOGRAPHY } from "@/theme/tokens";

/** Scans whatever text is pasted into it. */
export function QrCameraStandIn({ isTorchOn, onScan }: QrCameraProps): ReactNode {
  return (
    <TextInput
      aria-label="Camera stand-in"
      placeholder="Paste a QR code's text"
      placeholderTextColor={COLORS.dark.textSecondary}
      value=""
      onChangeText={onScan}
      style={[styles.input, isTorchOn && styles.lit]}
    />
  );
}

const styles = StyleSheet.create({
  input: { ...TYPOGRAPHY.detail, flex: 1, textAlign: "center", outlineStyle: "solid", outlineWidth: 0 },
  lit: { backgroundColor: COLORS.dark.border }
});
