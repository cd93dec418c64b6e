import { generateKeyPairSync } from "node:crypto";
import { copyFileSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import firebaseConfig from "../../firebase.json";
import { LOOPBACK_HOST, PROJECT_ID, getPorts } from "../ports";
import { startProcessGroup, type ProcessGroup } from "./ProcessGroup";
import { PORTS, ROOT_DIRECTORY, RUN_DIRECTORY } from "./settings";

const SOURCE_DIRECTORY = path.join(ROOT_DIRECTORY, "functions");
const TARGET_DIRECTORY = path.join(RUN_DIRECTORY, "functions");

export const FUNCTIONS_BUNDLE_PATH = path.join(TARGET_DIRECTORY, "lib/index.js");
export const EMULATORS_READY_TEXT = "All emulators ready";

function generateSigningKey(): string {
  const { privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  return privateKey.export({ type: "pkcs8", format: "pem" }).toString();
}

/** Copies the functions' manifest and `*.local` settings, with this stack's addresses. */
export function copyFunctionsSettings(publicHost: string): void {
  const defaultPorts = getPorts(0);
  mkdirSync(path.dirname(FUNCTIONS_BUNDLE_PATH), { recursive: true });
  copyFileSync(
    path.join(SOURCE_DIRECTORY, "package.json"),
    path.join(TARGET_DIRECTORY, "package.json"),
  );
  for (const fileName of readdirSync(SOURCE_DIRECTORY).filter((name) => name.endsWith(".local"))) {
    const settings = readFileSync(path.join(SOURCE_DIRECTORY, fileName), "utf8")
      .replace("<generated key>", generateSigningKey)
      .replaceAll(`${LOOPBACK_HOST}:${defaultPorts.identity}`, `${publicHost}:${PORTS.identity}`)
      .replaceAll(`${LOOPBACK_HOST}:${defaultPorts.smtp}`, `${LOOPBACK_HOST}:${PORTS.smtp}`)
      .replaceAll(`${LOOPBACK_HOST}:${defaultPorts.functions}`, `${publicHost}:${PORTS.functions}`);
    writeFileSync(path.join(TARGET_DIRECTORY, fileName), settings);
  }
}

/** The Firebase CLI reads ports only from firebase.json, so each stack gets a generated one. */
function writeEmulatorConfig(bindHost: string): void {
  const config = {
    firestore: { rules: path.join(ROOT_DIRECTORY, firebaseConfig.firestore.rules) },
    functions: { source: "functions", runtime: firebaseConfig.functions.runtime },
    emulators: {
      auth: { host: bindHost, port: PORTS.auth },
      firestore: { host: bindHost, port: PORTS.firestore, websocketPort: PORTS.firestoreWebsocket },
      functions: { host: bindHost, port: PORTS.functions },
      eventarc: { host: LOOPBACK_HOST, port: PORTS.eventarc },
      tasks: { host: LOOPBACK_HOST, port: PORTS.tasks },
      hub: { host: LOOPBACK_HOST, port: PORTS.hub },
      logging: { host: LOOPBACK_HOST, port: PORTS.logging },
      ui: { enabled: false },
      // The rules tests use their own project ids.
      singleProjectMode: false,
    },
  };
  writeFileSync(path.join(RUN_DIRECTORY, "firebase.json"), JSON.stringify(config, null, 2));
}

export function startEmulators(bindHost: string): ProcessGroup {
  writeEmulatorConfig(bindHost);
  return startProcessGroup({
    name: "emulators",
    command: "firebase",
    args: ["emulators:start", "--only", "auth,firestore,functions", "--project", PROJECT_ID],
    workingDirectory: RUN_DIRECTORY,
    environment: {
      FUNCTIONS_DISCOVERY_TIMEOUT: "120",
      METADATA_SERVER_DETECTION: "none",
      // Skip the CLI's checks for newer releases of itself and of firebase-functions.
      NO_UPDATE_NOTIFIER: "1",
      npm_config_offline: "true",
    },
  });
}
