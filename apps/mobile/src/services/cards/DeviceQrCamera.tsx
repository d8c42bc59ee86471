import { type BarcodeSettings, CameraView } from "expo-camera";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { QrCameraProps } from "./cardServices";

const QR_ONLY: BarcodeSettings = { barcodeTypes: ["qr"] };

export function DeviceQrCamera({ isTorchOn, onScan, onError }: QrCameraProps): ReactNode {
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={QR_ONLY}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
