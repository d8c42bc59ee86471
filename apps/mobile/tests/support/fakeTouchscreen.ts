// Installs the Reanimated and worklets mocks, which must precede the import of Gesture Handler.
import "expo-router/testing-library";

import { act } from "@testing-library/react-native";
import { Platform } from "react-native";
import { PointerType, State } from "react-native-gesture-handler";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";

const TOUCH_EVENT_TYPES = { down: 1, move: 2, up: 3, cancel: 4 };

/**
 * Delivers pointers to manual gestures by the rules of Gesture Handler's native code for the preset's platform.
 *
 * iOS: a gesture that holds one type of pointer never receives the other type. The reported type is that of
 * any touch on the screen; this takes the oldest, which is the worst case.
 * Android: a stylus cancels the fingers and blocks new ones. The reported type is set after the first down event.
 */
export class FakeTouchscreen {
  pointers = [];

  constructor(testIds) {
    this.gestures = testIds.map((testId) => ({ testId, pointers: [], reportedType: PointerType.OTHER }));
    globalThis._setGestureStateAsync = (handlerTag) => {
      this.cancelGesture(
        this.gestures.find(({ testId }) => getByGestureTestId(testId).handlerTag === handlerTag)
      );
    };
  }

  emitEvent(gesture, event) {
    const { handlerTag, detectorCallbacks } = getByGestureTestId(gesture.testId);
    detectorCallbacks.jsEventHandler({ handlerTag, state: State.BEGAN, ...event });
  }

  emitTouches(gesture, eventName, pointers) {
    const changedTouches = pointers.map(({ id, x, y }) => ({ id, x, y }));
    const eventType = TOUCH_EVENT_TYPES[eventName];
    this.emitEvent(gesture, { eventType, changedTouches, allTouches: [], pointerType: gesture.reportedType });
  }

  cancelGesture(gesture) {
    const pointers = gesture.pointers.splice(0);
    if (pointers.length > 0) this.emitTouches(gesture, "cancel", pointers);
  }

  deliverDown(gesture, pointer) {
    const isFirst = gesture.pointers.length === 0;
    if (Platform.OS === "ios") {
      if (!isFirst && gesture.pointers[0].type !== pointer.type) return;
      gesture.reportedType = this.pointers[0].type;
    }
    gesture.pointers.push(pointer);
    this.emitTouches(gesture, "down", [pointer]);
    if (this.pointers.length === 1) gesture.reportedType = pointer.type;
    if (isFirst) {
      this.emitEvent(gesture, {
        oldState: State.UNDETERMINED,
        handlerData: { pointerType: gesture.reportedType }
      });
    }
  }

  listGesturesWithPointer(pointer) {
    return this.gestures.filter((gesture) => gesture.pointers.includes(pointer));
  }

  /** Returns the pointer, for the other methods. */
  async pressPointer({ x, y }, type = PointerType.TOUCH) {
    const pointer = { id: Math.max(-1, ...this.pointers.map(({ id }) => id)) + 1, x, y, type };
    if (Platform.OS === "android") {
      if (this.pointers.some((other) => other.type === PointerType.STYLUS)) return pointer;
      if (type === PointerType.STYLUS) for (const finger of this.pointers) await this.cancelPointer(finger);
    }
    this.pointers.push(pointer);
    await act(async () => this.gestures.forEach((gesture) => this.deliverDown(gesture, pointer)));
    return pointer;
  }

  pressStylus(point) {
    return this.pressPointer(point, PointerType.STYLUS);
  }

  async movePointer(pointer, ...points) {
    await act(async () => {
      for (const { x, y } of points) {
        Object.assign(pointer, { x, y });
        this.listGesturesWithPointer(pointer).forEach((gesture) =>
          this.emitTouches(gesture, "move", [pointer])
        );
      }
    });
  }

  async removePointer(pointer, notifyGesture) {
    this.pointers = this.pointers.filter((other) => other !== pointer);
    await act(async () => {
      this.listGesturesWithPointer(pointer).forEach(notifyGesture);
      // The worklets mock runs `scheduleOnRN` callbacks from a timer.
      await jest.advanceTimersByTimeAsync(0);
    });
  }

  liftPointer(pointer) {
    return this.removePointer(pointer, (gesture) => {
      gesture.pointers = gesture.pointers.filter((other) => other !== pointer);
      this.emitTouches(gesture, "up", [pointer]);
    });
  }

  /** Both platforms cancel every pointer of a gesture that holds `pointer`. */
  cancelPointer(pointer) {
    return this.removePointer(pointer, (gesture) => this.cancelGesture(gesture));
  }

  async dragPointer([start, ...points], type = PointerType.TOUCH) {
    const pointer = await this.pressPointer(start, type);
    await this.movePointer(pointer, ...points);
    await this.liftPointer(pointer);
  }

  dragStylus(points) {
    return this.dragPointer(points, PointerType.STYLUS);
  }

  async tapTwoFingers(first, second, durationMs = 100) {
    const fingers = [await this.pressPointer(first), await this.pressPointer(second)];
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
    for (const finger of fingers) await this.liftPointer(finger);
  }
}
