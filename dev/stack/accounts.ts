import { randomUUID } from "node:crypto";
import type { Entitlement } from "../../domain/schemas/entitlement";
import { getEmulatorAdmin } from "./admin";

export interface TestAccount {
  userId: string;
  email: string;
  customToken: string;
}

export function createUniqueEmail(): string {
  return `traveller-${randomUUID().slice(0, 8)}@example.com`;
}

export async function setEntitlement(userId: string, entitlement: Entitlement): Promise<void> {
  await getEmulatorAdmin().firestore.doc(`users/${userId}`).set(entitlement, { merge: true });
}

/** Creates an account in the emulators without sending mail. */
export async function createAccount({
  email = createUniqueEmail(),
  isPremium = false,
} = {}): Promise<TestAccount> {
  const { auth } = getEmulatorAdmin();
  const { uid: userId } = await auth.createUser({ email, emailVerified: true });
  if (isPremium) await setEntitlement(userId, { premium: true, premiumUntil: null });
  return { userId, email, customToken: await auth.createCustomToken(userId) };
}

/** A new free or premium account, an existing account, or null for signed out. */
export type AccountOption = "free" | "premium" | TestAccount | null;

export async function resolveAccount(option: AccountOption = "free"): Promise<TestAccount | null> {
  return typeof option === "string" ? createAccount({ isPremium: option === "premium" }) : option;
}
