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
}

/** Returns false if the scenario fails, after saving the screen at that point as "FAILED". */
export async function runScenario(
  browser: Browser,
  scenario: Scenario,
  variant: Variant,
): Promise<boolean> {
  const preview = await openPreview(browser, { ...scenario, ...variant });
  const { page, pageErrors } = preview;

  async function capture(state: string) {
    const fileName = `${scenario.name}-${state}-${SCREEN_SIZES[variant.size].width}-${variant.theme}.png`;
    await drawSystemBars(page);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
    console.log(`screenshots/${fileName}`);
  }

  try {
    await scenario.run({ ...preview, capture });
    if (pageErrors.length > 0) throw pageErrors[0];
    return true;
  } catch (error) {
    console.error(`Scenario "${scenario.name}" failed:`, error);
    await capture("FAILED");
    return false;
  } finally {
    await page.context().close();
  }
}
