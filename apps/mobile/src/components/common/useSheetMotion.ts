import { useEffect, useState } from "react";
import { useWindowDimensions, type ViewStyle } from "react-native";
import { type PanGesture, usePanGesture } from "react-native-gesture-handler";
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { useIsReducedMotion } from "@/stores/deviceStore";

const OPEN_SPRING = { damping: 22, stiffness: 220, mass: 0.9, overshootClamping: true };
const CLOSE_DURATION_MS = 220;
const DISMISS_DISTANCE = 120;
const DISMISS_VELOCITY = 900;

interface SheetMotion {
  /** Stays true until the closing animation ends. */
  isMounted: boolean;
  dragGesture: PanGesture;
  sheetStyle: AnimatedStyle<ViewStyle>;
  scrimStyle: AnimatedStyle<ViewStyle>;
}

export function useSheetMotion(isOpen: boolean, isDismissible: boolean, onClose: () => void): SheetMotion {
  const { height } = useWindowDimensions();
  const isReducedMotion = useIsReducedMotion();
  const [isMounted, setIsMounted] = useState(isOpen);
  const offset = useSharedValue(height);
  if (isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isOpen) {
      offset.set(isReducedMotion ? 0 : withSpring(0, OPEN_SPRING));
      return;
    }
    const duration = isReducedMotion ? 0 : CLOSE_DURATION_MS;
    offset.set(withTiming(height, { duration }));
    const timer = setTimeout(() => setIsMounted(false), duration);
    return () => clearTimeout(timer);
  }, [isOpen, isReducedMotion, height, offset]);

  const dragGesture = usePanGesture({
    enabled: isDismissible,
    onUpdate: (event) => {
      offset.set(Math.max(0, event.translationY));
    },
    onDeactivate: (event) => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
      else offset.set(isReducedMotion ? 0 : withSpring(0, OPEN_SPRING));
    }
  });
  const sheetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / height }));

  return { isMounted, dragGesture, sheetStyle, scrimStyle };
}
