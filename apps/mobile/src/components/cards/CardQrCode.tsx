import { create as createQrCode } from "qrcode";
import type { ReactNode } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { RADIUS, SPACING } from "@/theme/tokens";

// Scanners need dark on white, so these colors do not follow the theme.
const MODULE_COLOR = "#000000";
const BACKGROUND_COLOR = "#ffffff";

const QUIET_ZONE_MODULE_COUNT = 4;
/** A longer link gives up error correction for larger modules. */
const MAX_MEDIUM_CORRECTION_LENGTH = 550;
/** Keeps the rounded corners out of the quiet zone. */
const CORNER_CLEARANCE = SPACING.sm;

interface CardQrCodeProps {
  url: string;
  label: string;
  /** Of the whole white square. */
  size: number;
}

export function CardQrCode({ url, label, size }: CardQrCodeProps): ReactNode {
  const errorCorrectionLevel = url.length > MAX_MEDIUM_CORRECTION_LENGTH ? "L" : "M";
  const moduleCount = createQrCode(url, { errorCorrectionLevel }).modules.size;
  const maxModuleSize = (size - 2 * CORNER_CLEARANCE) / (moduleCount + 2 * QUIET_ZONE_MODULE_COUNT);
  // A module of a fractional number of pixels is drawn with gray seams, which make a dense code unreadable.
  const moduleSize = Math.floor(maxModuleSize * PixelRatio.get()) / PixelRatio.get();
  const codeSize = moduleCount * moduleSize;
  const padding = Math.floor((size - codeSize) / 2);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, { width: size, height: size, padding }]}
    >
      <QRCode
        value={url}
        size={codeSize}
        ecl={errorCorrectionLevel}
        color={MODULE_COLOR}
        backgroundColor={BACKGROUND_COLOR}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: RADIUS.lg, backgroundColor: BACKGROUND_COLOR } });
