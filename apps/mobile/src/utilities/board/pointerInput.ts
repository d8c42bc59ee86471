// Every function is a worklet, and a worklet can call only those that are declared above it.
import type { Camera, Point } from "@/utilities/viewport/viewport";

import {
  addFinger,
  type Interaction,
  type InteractionContext,
  moveInteraction,
  type Pointer,
  startInteraction
} from "./interaction";

export type Touch = Point & { id: number };

/**
 * Input comes from two gestures, because Gesture Handler reports one pointer type for a whole gesture, and
 * because an iOS recognizer that holds a finger ignores the stylus. The finger gesture takes every pointer
 * that it is given. The stylus gesture releases all but a stylus, and overrules the finger gesture.
 */
export interface InputState {
  /** The finger gesture's pointers. */
  fingers: Pointer[];
  /** The stylus gesture's pointer. Until `isStylusActive`, it may yet prove to be a finger. */
  stylus: Pointer | null;
  isStylusActive: boolean;
  /** Belongs to the stylus while it is active. Null while only a palm is down. */
  interaction: Interaction | null;
}

export interface InputStep {
  input: InputState;
  camera: Camera;
  /** The interaction that this step completed. */
  finished?: Interaction;
}

export type InputEvent =
  | { type: "fingerDown"; touches: Touch[]; timeMs: number }
  | { type: "fingerMove" | "fingerUp" | "stylusDown" | "stylusMove" | "stylusUp"; touches: Touch[] }
  | { type: "stylusBegin"; isReportedAsStylus: boolean }
  | { type: "fingerCancel" | "stylusCancel" };

export const IDLE_INPUT: InputState = { fingers: [], stylus: null, isStylusActive: false, interaction: null };

function createPointer({ id, x, y }: Touch): Pointer {
  "worklet";
  return { id, x, y, start: { x, y } };
}

function updatePointer(pointer: Pointer, touches: Touch[]): Pointer {
  "worklet";
  const touch = touches.find(({ id }) => id === pointer.id);
  return touch ? { ...pointer, x: touch.x, y: touch.y } : pointer;
}

/** Each gesture numbers its pointers separately, so only the landing position identifies one in both. */
function hasPointer(pointers: Pointer[], { start }: Pointer): boolean {
  "worklet";
  return pointers.some((pointer) => pointer.start.x === start.x && pointer.start.y === start.y);
}

export function isStylusInFingerGesture({ fingers, stylus, isStylusActive }: InputState): boolean {
  "worklet";
  return isStylusActive && stylus !== null && hasPointer(fingers, stylus);
}

/** Drops the interaction, and undoes its pan and zoom. */
function discardInteraction({ input, camera }: InputStep): InputStep {
  "worklet";
  const startCamera = input.interaction?.kind === "cameraMove" ? input.interaction.startCamera : camera;
  return { input: { ...input, interaction: null }, camera: startCamera };
}

function movePointers(
  context: InteractionContext,
  step: InputStep,
  before: Pointer[],
  after: Pointer[]
): InputStep {
  "worklet";
  const { input, camera } = step;
  if (!input.interaction) return step;
  const moved = moveInteraction(context, { interaction: input.interaction, camera }, before, after);
  return { input: { ...input, interaction: moved.interaction }, camera: moved.camera };
}

/** Discards the fingers' interaction as palm input. They stay ignored until all have lifted. */
function activateStylus(context: InteractionContext, step: InputStep, stylus: Pointer): InputStep {
  "worklet";
  const { input, camera } = discardInteraction(step);
  const interaction = startInteraction(context, camera, stylus.start, context.stylusDraws);
  return { input: { ...input, isStylusActive: true, interaction }, camera };
}

function releaseStylus({ input, camera }: InputStep): InputStep {
  "worklet";
  if (!input.isStylusActive) return { input: { ...input, stylus: null }, camera };
  return {
    input: { ...IDLE_INPUT, fingers: input.fingers },
    camera,
    finished: input.interaction ?? undefined
  };
}

function addFingers(
  context: InteractionContext,
  step: InputStep,
  touches: Touch[],
  timeMs: number
): InputStep {
  "worklet";
  const { input, camera } = step;
  const fingers = [...input.fingers, ...touches.map(createPointer)];
  const [first] = fingers;
  if (input.isStylusActive || !first) return { input: { ...input, fingers }, camera };

  let interaction = input.interaction;
  if (input.fingers.length === 0) interaction = startInteraction(context, camera, first, context.fingerDraws);
  if (interaction && fingers.length > 1) interaction = addFinger({ interaction, camera }, fingers, timeMs);
  const stylus = input.stylus && !hasPointer(fingers, input.stylus) ? input.stylus : null;
  return { input: { ...input, fingers, stylus, interaction }, camera };
}

export function reduceInput(context: InteractionContext, step: InputStep, event: InputEvent): InputStep {
  "worklet";
  const { input, camera } = step;
  const { stylus, isStylusActive } = input;
  switch (event.type) {
    case "fingerDown":
      return addFingers(context, step, event.touches, event.timeMs);
    case "fingerMove": {
      const fingers = input.fingers.map((finger) => updatePointer(finger, event.touches));
      const tracked = { input: { ...input, fingers }, camera };
      return isStylusActive ? tracked : movePointers(context, tracked, input.fingers, fingers);
    }
    case "fingerUp": {
      const fingers = input.fingers.filter((finger) => !event.touches.some(({ id }) => id === finger.id));
      if (isStylusActive || fingers.length > 0) return { input: { ...input, fingers }, camera };
      return { input: { ...IDLE_INPUT, stylus }, camera, finished: input.interaction ?? undefined };
    }
    case "fingerCancel": {
      const cancelled = { input: { ...input, fingers: [] }, camera };
      return isStylusActive ? cancelled : discardInteraction(cancelled);
    }
    case "stylusDown": {
      const [touch] = event.touches;
      return stylus || !touch ? step : { input: { ...input, stylus: createPointer(touch) }, camera };
    }
    case "stylusBegin": {
      if (!stylus) return step;
      if (event.isReportedAsStylus) return activateStylus(context, step, stylus);
      // iOS reports the type of any one touch on the screen, which may be the palm's. A pointer that the
      // finger gesture does not receive beside its own is a stylus, and its first move confirms that.
      return input.fingers.length > 0 && !hasPointer(input.fingers, stylus) ? step : releaseStylus(step);
    }
    case "stylusMove": {
      if (!stylus || !event.touches.some(({ id }) => id === stylus.id)) return step;
      const active = isStylusActive ? step : activateStylus(context, step, stylus);
      const moved = updatePointer(stylus, event.touches);
      return movePointers(
        context,
        { ...active, input: { ...active.input, stylus: moved } },
        [stylus],
        [moved]
      );
    }
    case "stylusUp":
      return event.touches.some(({ id }) => id === stylus?.id) ? releaseStylus(step) : step;
    case "stylusCancel":
      // A palm's cancellation can cancel every gesture of the view, so the stylus's work is kept.
      return releaseStylus(step);
  }
}
