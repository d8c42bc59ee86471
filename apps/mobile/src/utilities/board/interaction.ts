// Every function is a worklet, and a worklet can call only those that are declared above it.
import { getDistance, interpolatePoint } from "@/utilities/geometry";
import {
  type Camera,
  panCamera,
  type Point,
  toContentPoint,
  toViewPoint,
  type ViewportLayout,
  zoomCamera
} from "@/utilities/viewport/viewport";

import { clampToField, convertContentToField, convertFieldToContent, type FieldView } from "./fieldView";
import type { Station } from "./stations";

/** A pointer that stays within this many points of its start is a tap. */
const TAP_SLOP = 8;
const TWO_FINGER_TAP_MAX_MS = 400;
/** In field inches: half a robot's width. */
export const TOKEN_INSET = 17;

export interface InteractionContext {
  layout: ViewportLayout;
  fieldView: FieldView;
  tokens: { station: Station; position: Point }[];
  /** In points. */
  tokenSize: number;
  fingerDraws: boolean;
  stylusDraws: boolean;
}

/** `x` and `y` are view coordinates, and `start` is where the pointer landed. */
export interface Pointer extends Point {
  id: number;
  start: Point;
}

/** What the pointers are doing. `points`, `offset` and `position` are in field coordinates. */
export type Interaction =
  | { kind: "stroke"; points: Point[] }
  | { kind: "tokenDrag"; station: Station; offset: Point; position: Point; hasMoved: boolean }
  | { kind: "cameraMove"; startCamera: Camera; hasMoved: boolean; twoFingerStartMs: number | null };

export interface InteractionState {
  interaction: Interaction;
  camera: Camera;
}

function isBeyondSlop(pointer: Pointer): boolean {
  "worklet";
  return getDistance(pointer, pointer.start) > TAP_SLOP;
}

function convertViewToField(context: InteractionContext, camera: Camera, viewPoint: Point): Point {
  "worklet";
  return convertContentToField(context.fieldView, toContentPoint(context.layout, camera, viewPoint));
}

/** The token under `pointer`. Of overlapping tokens, the one whose center is nearest. */
function findToken(
  context: InteractionContext,
  camera: Camera,
  pointer: Point
): InteractionContext["tokens"][number] | undefined {
  "worklet";
  let nearestToken;
  let nearestDistance = context.tokenSize / 2;
  for (const token of context.tokens) {
    const center = toViewPoint(
      context.layout,
      camera,
      convertFieldToContent(context.fieldView, token.position)
    );
    const distance = Math.max(Math.abs(center.x - pointer.x), Math.abs(center.y - pointer.y));
    if (distance <= nearestDistance) [nearestToken, nearestDistance] = [token, distance];
  }
  return nearestToken;
}

export function startInteraction(
  context: InteractionContext,
  camera: Camera,
  viewPoint: Point,
  draws: boolean
): Interaction {
  "worklet";
  const point = convertViewToField(context, camera, viewPoint);
  const token = findToken(context, camera, viewPoint);
  if (token) {
    const offset = { x: token.position.x - point.x, y: token.position.y - point.y };
    return { kind: "tokenDrag", ...token, offset, hasMoved: false };
  }
  if (draws) return { kind: "stroke", points: [clampToField(context.fieldView, point, 0)] };
  return { kind: "cameraMove", startCamera: camera, hasMoved: false, twoFingerStartMs: null };
}

function moveCamera(layout: ViewportLayout, camera: Camera, before: Point[], after: Point[]): Camera {
  "worklet";
  const [oldFirst, oldSecond = oldFirst] = before;
  const [newFirst, newSecond = newFirst] = after;
  if (!oldFirst || !oldSecond || !newFirst || !newSecond) return camera;
  const oldCenter = interpolatePoint(oldFirst, oldSecond, 0.5);
  const newCenter = interpolatePoint(newFirst, newSecond, 0.5);
  const oldSpan = getDistance(oldFirst, oldSecond);
  const factor = oldSpan === 0 ? 1 : getDistance(newFirst, newSecond) / oldSpan;
  const translation = { x: newCenter.x - oldCenter.x, y: newCenter.y - oldCenter.y };
  return panCamera(layout, zoomCamera(layout, camera, factor, oldCenter), translation);
}

/** `before` and `after` list the same pointers. */
export function moveInteraction(
  context: InteractionContext,
  { interaction, camera }: InteractionState,
  before: Pointer[],
  after: Pointer[]
): InteractionState {
  "worklet";
  const [pointer] = after;
  if (!pointer) return { interaction, camera };
  const point = convertViewToField(context, camera, pointer);
  if (interaction.kind === "stroke") {
    const points = [...interaction.points, clampToField(context.fieldView, point, 0)];
    return { interaction: { ...interaction, points }, camera };
  }

  const hasMoved = interaction.hasMoved || after.some(isBeyondSlop);
  if (!hasMoved) return { interaction, camera };
  if (interaction.kind === "tokenDrag") {
    const target = { x: point.x + interaction.offset.x, y: point.y + interaction.offset.y };
    const position = clampToField(context.fieldView, target, TOKEN_INSET);
    return { interaction: { ...interaction, position, hasMoved }, camera };
  }
  // The first step includes the slop, so that the field ends up under the fingers where they landed on it.
  const origins = interaction.hasMoved ? before : after.map(({ start }) => start);
  return {
    interaction: { ...interaction, hasMoved },
    camera: moveCamera(context.layout, camera, origins, after)
  };
}

/** Another finger discards a stroke or a drag in progress and starts to pan and zoom. */
export function addFinger(state: InteractionState, fingers: Pointer[], timeMs: number): Interaction {
  "worklet";
  const { interaction, camera } = state;
  const twoFingerStartMs = fingers.length === 2 ? timeMs : null;
  if (interaction.kind === "cameraMove") return { ...interaction, twoFingerStartMs };
  const hasMoved = fingers.some(isBeyondSlop);
  return { kind: "cameraMove", startCamera: camera, hasMoved, twoFingerStartMs };
}

export function isTwoFingerTap(interaction: Interaction, endMs: number): boolean {
  "worklet";
  if (interaction.kind !== "cameraMove" || interaction.hasMoved) return false;
  return (
    interaction.twoFingerStartMs !== null && endMs - interaction.twoFingerStartMs <= TWO_FINGER_TAP_MAX_MS
  );
}
