import path from "node:path";
import type { Browser } from "playwright-core";
import { openPreview } from "../browser/openPreview";
import { SCREEN_SIZES, type ScreenSizeName } from "../browser/screenSizes";
import { ROOT_DIRECTORY } from "../stack/settings";
import { drawSystemBars } from "./drawSystemBars";
import type { Scenario } from "./Scenario";

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "screenshots");
/** Covers the app's transitions and the map's camera animation. */
const ANIMATION_DURATION_MS = 900;

export interface Variant {
  size: ScreenSizeName;
  theme: "light" | "dark";
  pixelRatio: number;
  fontScale: number;
}

/** "390-light", "320-dark-text200" */
function formatVariant({ size, theme, fontScale }: Variant): string {
  const suffix = fontScale === 1 ? "" : `-text${Math.round(fontScale * 100)}`;
  return `${SCREEN_SIZES[size].width}-${theme}${suffix}`;
}

/** Returns false if the scenario fails, after saving the screen at that point as "FAILED". */
export async function runScenario(
  browser: Browser,
  scenario: Scenario,
  variant: Variant,
): Promise<boolean> {
  const preview = await openPreview(browser, { ...scenario, ...variant });
  const { page, pageErrors } = preview;

  async function saveScreen(state: string) {
    const fileName = `${scenario.name}-${state}-${formatVariant(variant)}.png`;
    await drawSystemBars(page);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
    console.log(`screenshots/${fileName}`);
  }

  async function captureScreen(state: string) {
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.locator('[data-map-idle="false"]:visible').first().waitFor({ state: "hidden" });
    await saveScreen(state);
  }

  try {
    // A reload before the token is exchanged would open the app signed out.
    if (preview.account)
      await page.waitForFunction(() => document.querySelector("#root [role=button]"));
    await scenario.run({ ...preview, captureScreen });
    if (pageErrors.length > 0) throw pageErrors[0];
    return true;
  } catch (error) {
    console.error(`Scenario "${scenario.name}" failed at ${formatVariant(variant)}:`, error);
    await saveScreen("FAILED");
    return false;
  } finally {
    await page.context().close();
  }
}
