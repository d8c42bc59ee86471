import type { CDPSession, Locator, Page } from "@playwright/test";

import { interpolatePoint } from "@/utilities/geometry";
import type { Point } from "@/utilities/viewport/viewport";

const STEP_COUNT = 8;
const REST_SECONDS = 0.2;

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error("The locator's element is not visible.");
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

function listSteps(start: Point, end: Point): Point[] {
  return Array.from({ length: STEP_COUNT }, (_, index) =>
    interpolatePoint(start, end, (index + 1) / STEP_COUNT)
  );
}

/** Sends Chromium's own touch and pen events. Points are page coordinates. */
export class BoardInput {
  private constructor(private readonly session: CDPSession) {}

  static async attach(page: Page): Promise<BoardInput> {
    return new BoardInput(await page.context().newCDPSession(page));
  }

  /** `points` lists every finger that is down afterwards. */
  async sendTouch(
    type: "touchStart" | "touchMove" | "touchEnd" | "touchCancel",
    points: Point[] = []
  ): Promise<void> {
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    await this.session.send("Input.dispatchTouchEvent", { type, touchPoints });
  }

  async sendPen(type: "mousePressed" | "mouseMoved" | "mouseReleased", point: Point): Promise<void> {
    const buttons = type === "mouseReleased" ? 0 : 1;
    const pen = { pointerType: "pen", button: "left", clickCount: 1, force: 0.5 } as const;
    await this.session.send("Input.dispatchMouseEvent", { type, buttons, ...point, ...pen });
  }

  async dragFinger(start: Point, end: Point): Promise<void> {
    await this.sendTouch("touchStart", [start]);
    for (const point of listSteps(start, end)) await this.sendTouch("touchMove", [point]);
    // A finger that lifts at speed starts a fling, and Chromium spends the next tap on stopping it.
    const timestamp = Date.now() / 1000 + REST_SECONDS;
    await this.session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [], timestamp });
  }

  async movePen(start: Point, end: Point): Promise<void> {
    for (const point of listSteps(start, end)) await this.sendPen("mouseMoved", point);
  }

  async dragPen(start: Point, end: Point): Promise<void> {
    await this.sendPen("mousePressed", start);
    await this.movePen(start, end);
    await this.sendPen("mouseReleased", end);
  }

  /** Spreads two fingers vertically about `center`, from 40 points apart to `factor` times that. */
  async spreadFingers(center: Point, factor: number): Promise<void> {
    const getFingers = (offset: number): Point[] =>
      [-offset, offset].map((dy) => ({ x: center.x, y: center.y + dy }));
    await this.sendTouch("touchStart", getFingers(20));
    for (const { y } of listSteps({ x: 0, y: 20 }, { x: 0, y: 20 * factor })) {
      await this.sendTouch("touchMove", getFingers(y));
    }
    await this.sendTouch("touchEnd");
  }
}
