import type { Locator, Page } from '@playwright/test';

type Hand = 'touch' | 'mouse';
interface Point {
  x: number;
  y: number;
}

export async function centreOf(target: Locator): Promise<Point> {
  // A trial click waits until the target has stopped moving, and nothing covers it.
  await target.click({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

async function pointerOf(page: Page, hand: Hand) {
  if (hand === 'mouse') {
    const move = ({ x, y }: Point) => page.mouse.move(x, y);
    return {
      down: (point: Point) => move(point).then(() => page.mouse.down()),
      move,
      up: () => page.mouse.up(),
    };
  }
  const session = await page.context().newCDPSession(page);
  const send = (type: 'touchStart' | 'touchMove' | 'touchEnd') => (point?: Point) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints: point ? [point] : [] });
  return { down: send('touchStart'), move: send('touchMove'), up: send('touchEnd') };
}

/** Presses at `from`, holds, moves to `to`, waits for `beforeRelease`, and lets go. */
export async function stroke(
  page: Page,
  hand: Hand,
  from: Point,
  to: Point,
  { hold = 0, beforeRelease = async () => {} } = {},
) {
  const pointer = await pointerOf(page, hand);
  await pointer.down(from);
  // The page's own timer, so that a busy page still sees a long press.
  await page.evaluate((ms) => new Promise((resolve) => setTimeout(resolve, ms)), hold);
  for (let step = 1; step <= 8; step += 1) {
    await pointer.move({
      x: from.x + ((to.x - from.x) * step) / 8,
      y: from.y + ((to.y - from.y) * step) / 8,
    });
  }
  await beforeRelease();
  await pointer.up();
}

export const LONG = 600;

export async function swipe(target: Locator, hand: Hand = 'touch') {
  const { x, y } = await centreOf(target);
  await stroke(target.page(), hand, { x: x + 60, y }, { x: x - 80, y });
}

export async function longPress(target: Locator, hand: Hand = 'touch') {
  const point = await centreOf(target);
  await stroke(target.page(), hand, point, point, { hold: LONG });
}

export async function drag(source: Locator, target: Locator, hand: Hand = 'touch') {
  await stroke(source.page(), hand, await centreOf(source), await centreOf(target), { hold: LONG });
}

export async function doubleTap(target: Locator, hand: Hand = 'touch') {
  if (hand === 'mouse') return target.dblclick();
  const point = await centreOf(target);
  const { down, up } = await pointerOf(target.page(), hand);
  // Sent together, so that a slow driver cannot stretch the gap between the taps.
  await Promise.all([down(point), up(), down(point), up()]);
}
