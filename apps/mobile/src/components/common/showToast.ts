import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

export type ToastKind = "success" | "info" | "error";

const VISIBILITY_TIME_MS: Record<ToastKind, number> = { success: 3000, info: 4000, error: 6000 };

export function showToast(kind: ToastKind, title: string, message?: string): void {
  Toast.show({ type: kind, text1: title, text2: message, visibilityTime: VISIBILITY_TIME_MS[kind] });
  AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title);
}
