import type { ReactNode } from "react";
import { type AccessibilityActionEvent, StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg from "react-native-svg";

import type { LiveInput } from "@/hooks/board/useBoardGestures";
import type { Viewport } from "@/hooks/viewport/useViewport";
import { clampToField, convertFieldToContent, type FieldView } from "@/utilities/board/fieldView";
import { TOKEN_INSET } from "@/utilities/board/interaction";
import { formatStation, type Station } from "@/utilities/board/stations";
import { rotatePoint, roundPoint } from "@/utilities/geometry";
import { type Point, toViewPoint } from "@/utilities/viewport/viewport";

import { TOKEN_FACE_SIZE, TokenFace } from "./TokenFace";

const INCHES_PER_FOOT = 12;
const STEP_INCHES = 2 * INCHES_PER_FOOT;

/** Screen reader actions. Each `step` is a direction on the screen. */
const MOVE_ACTIONS = [
  { name: "moveUp", label: "Move up", step: { x: 0, y: -STEP_INCHES } },
  { name: "moveDown", label: "Move down", step: { x: 0, y: STEP_INCHES } },
  { name: "moveLeft", label: "Move left", step: { x: -STEP_INCHES, y: 0 } },
  { name: "moveRight", label: "Move right", step: { x: STEP_INCHES, y: 0 } }
];
const ACTIONS = [
  { name: "activate", label: "Show robot card" },
  ...MOVE_ACTIONS.map(({ name, label }) => ({ name, label }))
];
const VIEW_BOX = [-0.5, -0.5, 1, 1].map((fraction) => fraction * TOKEN_FACE_SIZE).join(" ");

interface RobotTokenProps extends LiveInput {
  station: Station;
  team: number | null;
  position: Point;
  /** In points, at any zoom. */
  size: number;
  fieldView: FieldView;
  viewport: Viewport;
  onPress: () => void;
  onMove: (position: Point) => void;
}

function describePosition({ x, y }: Point): string {
  const [length, breadth] = [Math.round(x / INCHES_PER_FOOT), Math.round(y / INCHES_PER_FOOT)];
  return `${length} feet from the blue wall, ${breadth} feet from the side of Blue 1`;
}

/** The canvas's gestures handle its touches. */
export function RobotToken({
  station,
  team,
  position,
  size,
  fieldView,
  ...props
}: RobotTokenProps): ReactNode {
  const { input, uncommitted } = props;
  const { layout, camera } = props.viewport;

  const positionStyle = useAnimatedStyle(() => {
    let livePosition = position;
    for (const interaction of [uncommitted.get(), input.get().interaction]) {
      if (interaction?.kind === "tokenDrag" && interaction.station.id === station.id) {
        livePosition = interaction.position;
      }
    }
    const center = toViewPoint(layout, camera.get(), convertFieldToContent(fieldView, livePosition));
    return { transform: [{ translateX: center.x - size / 2 }, { translateY: center.y - size / 2 }] };
  });

  function performAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = MOVE_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (!action) {
      props.onPress();
      return;
    }
    const step = rotatePoint(action.step, -fieldView.rotation);
    const target = { x: position.x + step.x, y: position.y + step.y };
    props.onMove(roundPoint(clampToField(fieldView, target, TOKEN_INSET)));
  }

  return (
    <Animated.View
      accessible
      role="button"
      aria-label={team === null ? formatStation(station) : `${formatStation(station)}, team ${team}`}
      aria-valuetext={describePosition(position)}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={performAction}
      // VoiceOver's double tap sends this event instead of the "activate" action.
      onAccessibilityTap={props.onPress}
      style={[styles.token, positionStyle]}
    >
      <Svg width={size} height={size} viewBox={VIEW_BOX} pointerEvents="none">
        <TokenFace station={station} team={team} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ token: { position: "absolute", top: 0, left: 0 } });
