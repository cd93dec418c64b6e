import { createStore, type StoreApi } from "zustand/vanilla";
import type { AppServices } from "../../services/AppServices";

export interface Connectivity {
  store: StoreApi<{ isOnline: boolean }>;
  isOnline(): boolean;
  /** Calls `listener` each time the connection returns; returns the unsubscribe function. */
  subscribeToReconnect(listener: () => void): () => void;
  start(): () => void;
}

export function createConnectivity(
  services: Pick<AppServices, "subscribeToNetwork">,
): Connectivity {
  const store = createStore(() => ({ isOnline: true }));
  return {
    store,
    isOnline: () => store.getState().isOnline,
    subscribeToReconnect: (listener) =>
      store.subscribe((state, previous) => {
        if (state.isOnline && !previous.isOnline) listener();
      }),
    start: () => services.subscribeToNetwork((isOnline) => store.setState({ isOnline })),
  };
}
