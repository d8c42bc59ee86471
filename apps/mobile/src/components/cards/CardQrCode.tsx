import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { RADIUS, SPACING } from "@/theme/tokens";

// Scanners need dark on white, so these colors do not follow the theme.
const MODULE_COLOR = "#000000";
const BACKGROUND_COLOR = "#ffffff";

const QUIET_ZONE_MODULE_COUNT = 4;
/** In any of the encodings that a link can get, error correction included. */
const MIN_MODULES_PER_CHARACTER = 7;
/** A longer link gives up error correction for larger modules. */
const MAX_MEDIUM_CORRECTION_LENGTH = 550;
/** Keeps the rounded corners out of the quiet zone. */
const FRAME_PADDING = SPACING.sm;

interface CardQrCodeProps {
  url: string;
  label: string;
  /** Of the whole white square. */
  size: number;
}

export function CardQrCode({ url, label, size }: CardQrCodeProps): ReactNode {
  const codeSize = size - 2 * FRAME_PADDING;
  // The library takes the quiet zone in points and does not report its module count.
  const maxModuleSize = codeSize / Math.sqrt(MIN_MODULES_PER_CHARACTER * url.length);
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <QRCode
        value={url}
        size={codeSize}
        quietZone={QUIET_ZONE_MODULE_COUNT * maxModuleSize}
        ecl={url.length > MAX_MEDIUM_CORRECTION_LENGTH ? "L" : "M"}
        color={MODULE_COLOR}
        backgroundColor={BACKGROUND_COLOR}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { padding: FRAME_PADDING, borderRadius: RADIUS.lg, backgroundColor: BACKGROUND_COLOR }
});
