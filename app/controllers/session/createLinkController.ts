import type { NavigationState } from "@react-navigation/native";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { parseAppLink, type AppLink } from "../../../domain/account/links";
import type { AppServices } from "../../services/AppServices";
import type { Storage } from "../../stores/recordStorage";

const SHARE_TOKEN_ID = "shareToken";

interface LinkState {
  /** A link that the navigator has not handled yet. */
  incomingLink: AppLink | null;
  /** A shared trip to open once signed in. It survives a restart. */
  pendingShareToken: string | null;
  /** The screens that a guest left for Sign in, to reopen once signed in. */
  interruptedState?: NavigationState;
}

export function createLinkController(services: AppServices, storage: Storage) {
  const records = storage.openRecords("pendingLinks", z.string());
  const store = createStore<LinkState>(() => ({ incomingLink: null, pendingShareToken: null }));

  return {
    store,
    clearIncomingLink: () => store.setState({ incomingLink: null }),
    setInterruptedState: (interruptedState?: NavigationState) =>
      store.setState({ interruptedState }),
    setPendingShareToken(token: string | null) {
      store.setState({ pendingShareToken: token });
      const write = token ? records.save(SHARE_TOKEN_ID, token) : records.remove(SHARE_TOKEN_ID);
      write.catch(services.reportError);
    },
    async load() {
      store.setState({ pendingShareToken: await records.load(SHARE_TOKEN_ID) });
    },
    start: () =>
      services.subscribeToLinks((url) => store.setState({ incomingLink: parseAppLink(url) })),
  };
}
