import { onAuthStateChanged, signOut, type User } from "firebase/auth";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { AppServices } from "../../services/AppServices";
import { runRequest } from "../../services/runRequest";
import type { Storage } from "../../stores/recordStorage";

const SESSION_ID = "current";
/** Applies only when the session record is missing or unreadable. */
const AUTH_RESTORE_TIMEOUT_MS = 3_000;

const sessionSchema = z.object({
  /** Null while signed out, and for a guest. */
  accountId: z.string().nullable().default(null),
  email: z.string().nullable().default(null),
  /** True once the traveller has chosen to plan without an account. */
  isGuest: z.boolean().default(false),
  /** True when the Auth SDK has lost the account's credentials. Its local data stays open. */
  isExpired: z.boolean().default(false),
  /** An account that has signed out of the app but not yet of the Auth SDK. */
  signingOutAccountId: z.string().nullable().default(null),
});
type Session = z.infer<typeof sessionSchema>;

/**
 * Stores the account id on the phone. The Auth SDK makes a request before it reports or changes
 * its user, so neither start-up nor sign-out waits for it, and only the traveller signs out.
 */
export function createSessionController(services: AppServices, storage: Storage) {
  const { auth } = services.firebase;
  const records = storage.openRecords("session", sessionSchema);
  const emptySession = sessionSchema.parse({});
  const store = createStore<Session>(() => emptySession);

  async function updateSession(changes: Partial<Session>) {
    store.setState(changes);
    await records.save(SESSION_ID, store.getState()).catch(services.reportError);
  }

  function clearCredentials() {
    signOut(auth).catch(services.reportError);
  }

  function handleAuthUser(user: User | null) {
    const { accountId, signingOutAccountId } = store.getState();
    if (!user) void updateSession({ isExpired: accountId !== null, signingOutAccountId: null });
    else if (user.uid === signingOutAccountId) clearCredentials();
    else void updateSession({ ...emptySession, accountId: user.uid, email: user.email });
  }

  return {
    store,
    continueAsGuest: () => updateSession({ isGuest: true }),
    /** The account's records stay on the phone, in its own namespace, for its next sign-in. */
    async signOut() {
      const { accountId, isExpired } = store.getState();
      await updateSession({ ...emptySession, signingOutAccountId: isExpired ? null : accountId });
      clearCredentials();
    },
    async load() {
      const session = await records.load(SESSION_ID);
      if (session) return store.setState(session);
      // On a first launch the SDK answers at once. After a timeout, `start` reports its user.
      await runRequest(() => auth.authStateReady(), AUTH_RESTORE_TIMEOUT_MS).catch(() => null);
      handleAuthUser(auth.currentUser);
    },
    start: () => onAuthStateChanged(auth, handleAuthUser),
  };
}

export function isSignedIn({ accountId, isExpired }: Session): boolean {
  return accountId !== null && !isExpired;
}
