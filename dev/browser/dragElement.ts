import type { Locator } from "playwright-core";

const MOVE_STEP_COUNT = 20;

export interface DragOptions {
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

  await page.mouse.down();
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
    const fraction = step / MOVE_STEP_COUNT;
    await page.mouse.move(startX + deltaX * fraction, startY + deltaY * fraction);
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await page.mouse.up();
}
