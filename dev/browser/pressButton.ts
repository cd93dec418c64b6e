import type { Page } from "playwright-core";

/** Of several matches, presses the last, which is in the topmost sheet or dialog. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name, exact: true }).last().click();
}
