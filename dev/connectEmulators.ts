import { connectAuthEmulator, type Persistence } from "firebase/auth";
import { connectFirestoreEmulator, setLogLevel } from "firebase/firestore/lite";
import { connectFunctionsEmulator } from "firebase/functions";
import { connectFirebase } from "../app/services/connectFirebase";
import type { FirebaseConnection } from "../app/services/FirebaseConnection";
import { PROJECT_ID, type Ports } from "./ports";

export interface EmulatorOptions {
  host: string;
  ports: Ports;
  persistence: Persistence;
  appName?: string;
}

export type EmulatorConnection = FirebaseConnection & Pick<EmulatorOptions, "host" | "ports">;

export function connectEmulators(options: EmulatorOptions): EmulatorConnection {
  const { host, ports, persistence, appName } = options;
  const firebase = connectFirebase({ apiKey: "demo", projectId: PROJECT_ID }, persistence, appName);
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);
  // The SDK logs each failed request as an error, and the app expects them while offline.
  setLogLevel("silent");
  return { ...firebase, host, ports };
}
