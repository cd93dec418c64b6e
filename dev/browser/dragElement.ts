import type { Locator } from "playwright-core";

const MOVE_STEP_COUNT = 20;
const SWIPE_START_STEP = 3;

interface DragOptions {
  deltaX?: number;
  deltaY?: number;
  /** How long to press before moving. A long press needs about 700 ms. */
  holdMs?: number;
}

/** Presses the centre of `element`, holds, moves in small steps and releases. */
export async function dragElement(element: Locator, options: DragOptions): Promise<void> {
  const { deltaX = 0, deltaY = 0, holdMs = 0 } = options;
  const page = element.page();
  await element.hover();
  const box = await element.boundingBox();
  if (!box) throw new Error(`Cannot drag ${element}: it is not visible.`);
  const startX = box.x + box.width / 2;
  const startY = box.y + box.height / 2;

  function moveToStep(step: number) {
    const fraction = step / MOVE_STEP_COUNT;
    return page.mouse.move(startX + deltaX * fraction, startY + deltaY * fraction);
  }

  const press = page.mouse.down();
  // A swipe sends its first move with the press, so that a slow machine cannot make it a hold.
  if (holdMs === 0) await Promise.all([press, moveToStep(SWIPE_START_STEP)]);
  else await press.then(() => page.waitForTimeout(holdMs));
  for (let step = holdMs === 0 ? SWIPE_START_STEP : 1; step <= MOVE_STEP_COUNT; step++) {
    await moveToStep(step);
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await page.mouse.up();
}
