import type { Page } from "playwright-core";

/** Overlays a status bar and a home bar, so that content under either shows in a screenshot. */
export async function drawSystemBars(page: Page): Promise<void> {
  // Inverting the backdrop keeps the bars visible over both light and dark content.
  await page.addStyleTag({
    content: `
      [data-testid="dev-controls-tab"] { display: none; }
      html::before, html::after {
        position: fixed; z-index: 2147483647; pointer-events: none; mix-blend-mode: difference;
      }
      html::before {
        content: "9:41"; top: 0; left: 9%; color: white;
        font: 600 15px/env(safe-area-inset-top) system-ui, sans-serif;
      }
      html::after {
        content: ""; bottom: 8px; left: 33%; width: 34%; border-radius: 3px; background: white;
        height: min(5px, env(safe-area-inset-bottom));
      }`,
  });
}
