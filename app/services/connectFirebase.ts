import { initializeApp, type FirebaseOptions } from "firebase/app";
import { initializeAuth, type Persistence } from "firebase/auth";
import { getFirestore } from "firebase/firestore/lite";
import { getFunctions } from "firebase/functions";
import { FUNCTIONS_REGION } from "../../domain/schemas/contract";
import type { FirebaseConnection } from "./FirebaseConnection";

/** `persistence` stores the signed-in session. It is keyed by `appName` and the API key. */
export function connectFirebase(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseConnection {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
