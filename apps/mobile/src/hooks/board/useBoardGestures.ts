import { useEffect, useState } from "react";
import { Platform } from "react-native";
import {
  type ComposedGesture,
  GestureStateManager,
  PointerType,
  useManualGesture,
  useSimultaneousGestures
} from "react-native-gesture-handler";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { Viewport } from "@/hooks/viewport/useViewport";
import type { Interaction, InteractionContext } from "@/utilities/board/interaction";
import {
  IDLE_INPUT,
  type InputEvent,
  type InputState,
  isStylusInFingerGesture,
  reduceInput
} from "@/utilities/board/pointerInput";

/** An iOS recognizer holds one type of pointer at a time, so it must release a stylus to receive the palm. */
const HAS_EXCLUSIVE_POINTER_TYPE = Platform.OS === "ios";

export interface LiveInput {
  input: SharedValue<InputState>;
  /** A finished interaction stays here, and on the screen, until React has rendered its result. */
  uncommitted: SharedValue<Interaction | null>;
}

/** Runs `reduceInput` on the UI thread. React receives an interaction once, through `onFinish`. */
export function useBoardGestures(
  context: InteractionContext,
  { camera, setCamera }: Viewport,
  onFinish: (interaction: Interaction, endMs: number) => void
): LiveInput & { gesture: ComposedGesture } {
  const input = useSharedValue(IDLE_INPUT);
  const uncommitted = useSharedValue<Interaction | null>(null);
  const [commitCount, setCommitCount] = useState(0);

  useEffect(() => uncommitted.set(null), [uncommitted, commitCount]);

  function commitInteraction(interaction: Interaction, endMs: number): void {
    onFinish(interaction, endMs);
    setCommitCount((count) => count + 1);
  }

  function dispatchInput(event: InputEvent): InputState {
    "worklet";
    const step = reduceInput(context, { input: input.get(), camera: camera.get() }, event);
    input.set(step.input);
    if (step.camera !== camera.get()) setCamera(step.camera);
    if (step.finished) {
      uncommitted.set(step.finished);
      scheduleOnRN(commitInteraction, step.finished, Date.now());
    }
    return step.input;
  }

  // A manual gesture lasts until it is failed, and failing it sends a cancel event of its own.
  function dispatchFingerInput(handlerTag: number, event: InputEvent): void {
    "worklet";
    const hadFingers = input.get().fingers.length > 0;
    const state = dispatchInput(event);
    const isOver = hadFingers && state.fingers.length === 0;
    const mustReleaseStylus = HAS_EXCLUSIVE_POINTER_TYPE && isStylusInFingerGesture(state);
    if (isOver || mustReleaseStylus) GestureStateManager.fail(handlerTag);
  }

  function dispatchStylusInput(handlerTag: number, event: InputEvent): void {
    "worklet";
    const isOwnCancel = event.type === "stylusCancel" && !input.get().stylus;
    if (!dispatchInput(event).stylus && !isOwnCancel) GestureStateManager.fail(handlerTag);
  }

  const fingerGesture = useManualGesture({
    testID: "board-fingers",
    onTouchesDown: ({ handlerTag, changedTouches: touches }) => {
      dispatchFingerInput(handlerTag, { type: "fingerDown", touches, timeMs: Date.now() });
    },
    onTouchesMove: ({ handlerTag, changedTouches: touches }) => {
      dispatchFingerInput(handlerTag, { type: "fingerMove", touches });
    },
    onTouchesUp: ({ handlerTag, changedTouches: touches }) => {
      dispatchFingerInput(handlerTag, { type: "fingerUp", touches });
    },
    onTouchesCancel: ({ handlerTag }) => {
      dispatchFingerInput(handlerTag, { type: "fingerCancel" });
    }
  });

  const stylusGesture = useManualGesture({
    testID: "board-stylus",
    onTouchesDown: ({ changedTouches: touches }) => {
      dispatchInput({ type: "stylusDown", touches });
    },
    // On Android, the touch-down event still carries the previous gesture's pointer type.
    onBegin: ({ handlerTag, pointerType }) => {
      const isReportedAsStylus = pointerType === PointerType.STYLUS;
      dispatchStylusInput(handlerTag, { type: "stylusBegin", isReportedAsStylus });
    },
    onTouchesMove: ({ handlerTag, changedTouches: touches }) => {
      dispatchStylusInput(handlerTag, { type: "stylusMove", touches });
    },
    onTouchesUp: ({ handlerTag, changedTouches: touches }) => {
      dispatchStylusInput(handlerTag, { type: "stylusUp", touches });
    },
    onTouchesCancel: ({ handlerTag }) => {
      dispatchStylusInput(handlerTag, { type: "stylusCancel" });
    }
  });

  return { input, uncommitted, gesture: useSimultaneousGestures(fingerGesture, stylusGesture) };
}
