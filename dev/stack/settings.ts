import path from "node:path";
import { getPorts, LOOPBACK_HOST, PROJECT_ID } from "../ports";

const MAX_PORT_OFFSET = 50_000;

function readPortOffset(): number {
  const offset = Number(process.env.PORT_OFFSET ?? 0);
  if (!Number.isInteger(offset) || offset < 0 || offset > MAX_PORT_OFFSET) {
    throw new Error(
      `PORT_OFFSET must be an integer from 0 to ${MAX_PORT_OFFSET}, but is "${process.env.PORT_OFFSET}".`,
    );
  }
  return offset;
}

export const PORT_OFFSET = readPortOffset();
export const PORTS = getPorts(PORT_OFFSET);
export const PREVIEW_URL = `http://${LOOPBACK_HOST}:${PORTS.preview}`;
export const INBOX_URL = `http://${LOOPBACK_HOST}:${PORTS.inbox}`;

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
/** Holds one stack's generated Firebase project, functions bundle and logs. */
export const RUN_DIRECTORY = path.join(ROOT_DIRECTORY, "build", `stack-${PORT_OFFSET}`);

/** Points the Firebase Admin SDK at this stack's emulators. */
export const EMULATOR_ENVIRONMENT = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: "none",
};
