import type { Browser, Page } from "playwright-core";
import type { LatLng } from "../../domain/schemas/common";
import { resolveAccount, type AccountOption, type TestAccount } from "../stack/accounts";
import { buildPreviewBundle } from "../stack/metro";
import { PORTS, PREVIEW_URL } from "../stack/settings";
import { SCREEN_SIZES, type ScreenSizeName } from "./screenSizes";

const ACTION_TIMEOUT_MS = 45_000;
const NAVIGATION_TIMEOUT_MS = 120_000;

export interface PreviewOptions {
  account?: AccountOption;
  size?: ScreenSizeName;
  theme?: "light" | "dark";
  /** Grants the location permission and reports this position. Without it, access is denied. */
  position?: LatLng;
  /** The path that the app opens at, which it handles as a deep link. */
  path?: string;
  pixelRatio?: number;
  /** The system text size. 2 is 200%. */
  fontScale?: number;
  /** The device's IANA time zone. */
  timeZone?: string;
}

export interface Preview {
  page: Page;
  account: TestAccount | null;
  /** Uncaught errors in the page. */
  pageErrors: Error[];
}

/** Opens the app in a new browser context, which has its own storage, as a separate phone does. */
export async function openPreview(
  browser: Browser,
  options: PreviewOptions = {},
): Promise<Preview> {
  const { size = "medium", theme = "light", position, path = "/", pixelRatio = 1 } = options;
  const { width, height, insets } = SCREEN_SIZES[size];
  const account = await resolveAccount(options.account);
  const context = await browser.newContext({
    viewport: { width, height },
    deviceScaleFactor: pixelRatio,
    colorScheme: theme,
    locale: "en-AU",
    timezoneId: options.timeZone ?? "Australia/Adelaide",
    geolocation: position && { latitude: position.lat, longitude: position.lng, accuracy: 10 },
    permissions: position ? ["geolocation"] : [],
    storageState: {
      cookies: [],
      origins: [
        {
          origin: PREVIEW_URL,
          localStorage: [{ name: "fontScale", value: String(options.fontScale ?? 1) }],
        },
      ],
    },
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  // Disconnects Metro's hot reload, so that saving a source file does not reload the page.
  await context.routeWebSocket(new RegExp(`:${PORTS.preview}/`), () => {});

  const page = await context.newPage();
  const pageErrors: Error[] = [];
  page.on("pageerror", (error) => pageErrors.push(error));
  const devTools = await context.newCDPSession(page);
  await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });

  const tokenFragment = account ? `#customToken=${account.customToken}` : "";
  await page.goto(PREVIEW_URL + path + tokenFragment);
  if (!(await page.evaluate(() => "preview" in window))) {
    // Throws Metro's own message if the cause is a bundling error.
    await buildPreviewBundle();
    throw new Error(`The preview did not start: ${pageErrors[0]?.stack}`);
  }
  return { page, account, pageErrors };
}
