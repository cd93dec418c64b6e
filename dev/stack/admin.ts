import { getAdminAuth, getAdminFirestore } from "../../functions/src/common/firebase";
import { EMULATOR_ENVIRONMENT } from "./settings";

/** Returns Admin SDK clients for this stack's emulators. They bypass the security rules. */
export function getEmulatorAdmin() {
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  return { auth: getAdminAuth(), firestore: getAdminFirestore() };
}
