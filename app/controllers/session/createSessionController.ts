import { onAuthStateChanged } from "firebase/auth";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { AppServices } from "../../services/AppServices";
import type { Storage } from "../../stores/recordStorage";

const SESSION_ID = "current";

const sessionSchema = z.object({
  /** Null while signed out, and for a guest. */
  accountId: z.string().nullable(),
  /** True once the traveller has chosen to plan without an account. */
  isGuest: z.boolean(),
});
export type Session = z.infer<typeof sessionSchema>;

/** Stores the account id on the phone, so that start-up never waits for the Auth SDK's request. */
export function createSessionController(services: AppServices, storage: Storage) {
  const records = storage.openRecords("session", sessionSchema);
  const store = createStore<Session>(() => ({ accountId: null, isGuest: false }));

  async function saveSession(session: Session) {
    store.setState(session);
    await records.save(SESSION_ID, session).catch(services.reportError);
  }

  return {
    store,
    continueAsGuest: () => saveSession({ accountId: null, isGuest: true }),
    async load() {
      store.setState((await records.load(SESSION_ID)) ?? {});
    },
    start: () =>
      onAuthStateChanged(services.firebase.auth, (user) => {
        const accountId = user?.uid ?? null;
        if (accountId !== store.getState().accountId)
          void saveSession({ accountId, isGuest: false });
      }),
  };
}
