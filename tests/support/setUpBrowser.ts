import type { Browser } from "playwright-core";
import { launchBrowser } from "../../dev/browser/launchBrowser";
import { openPreview, type PreviewOptions } from "../../dev/browser/openPreview";

/** Runs one Chromium for the calling file, and closes its pages after each test. */
export function setUpBrowser() {
  let browser: Browser;

  beforeAll(async () => {
    browser = await launchBrowser();
  });
  afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
  afterAll(() => browser.close());

  return {
    openPreview: (options?: PreviewOptions) => openPreview(browser, options),
    openPage: () => browser.newPage(),
  };
}
