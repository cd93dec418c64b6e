import path from "node:path";
import { startProcessGroup, type ProcessGroup } from "./ProcessGroup";
import { PORT_OFFSET, PORTS, PREVIEW_URL, ROOT_DIRECTORY } from "./settings";

export const METRO_READY_TEXT = "Waiting on http";

const EXPO_ENVIRONMENT = {
  BROWSER: "none",
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_NO_TYPESCRIPT_SETUP: "1",
  // Skips the download of the standalone DevTools and the Bonjour announcement.
  EXPO_UNSTABLE_HEADLESS: "1",
  EXPO_PUBLIC_PORT_OFFSET: String(PORT_OFFSET),
};

export function startPreviewMetro(): ProcessGroup {
  return startProcessGroup({
    name: "preview",
    command: path.join(ROOT_DIRECTORY, "node_modules/.bin/expo"),
    args: ["start", "dev/preview", "--web", "--localhost", "--port", String(PORTS.preview)],
    environment: EXPO_ENVIRONMENT,
  });
}

export function startPhoneMetro(publicHost: string, isLan: boolean): ProcessGroup {
  const hostFlag = isLan ? "--lan" : "--localhost";
  return startProcessGroup({
    name: "phone",
    command: path.join(ROOT_DIRECTORY, "node_modules/.bin/expo"),
    args: ["start", "dev/phone", "--dev-client", hostFlag, "--port", String(PORTS.phone)],
    environment: { ...EXPO_ENVIRONMENT, REACT_NATIVE_PACKAGER_HOSTNAME: publicHost },
  });
}

/** Requests the preview's script, so that the first page load does not wait for a cold build. */
export async function buildPreviewBundle(): Promise<void> {
  const html = await (await fetch(PREVIEW_URL)).text();
  const scriptPath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!scriptPath) throw new Error(`The page at ${PREVIEW_URL} has no script element.`);
  const response = await fetch(new URL(scriptPath, PREVIEW_URL));
  const body = await response.text();
  if (!response.ok) throw new Error(`The preview failed to bundle: ${body.slice(0, 1_000)}`);
}
