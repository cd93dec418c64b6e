import type { NavigationState } from "@react-navigation/native";
import { useState } from "react";
import { useAccount, useRuntime } from "../contexts/RuntimeContext";

/** Returns the stack below Sign in, or undefined unless Sign in interrupted a screen above Home. */
function findInterruptedState(state: NavigationState): NavigationState | undefined {
  const routes = state.routes.slice(0, -1);
  const isInterrupted =
    state.routes[state.index].name === "SignIn" && routes.length > 1 && routes[0].name === "Home";
  return isInterrupted ? { ...state, routes, index: routes.length - 1 } : undefined;
}

/** A sign-in rebuilds the navigator. These props reopen the screens that the guest had open. */
export function useSignInReturn() {
  const { links } = useRuntime();
  const { accountId } = useAccount();
  const [initialState] = useState(() =>
    accountId === null ? undefined : links.store.getState().interruptedState,
  );

  function onStateChange(state: NavigationState | undefined) {
    links.setInterruptedState(
      accountId === null ? state && findInterruptedState(state) : undefined,
    );
  }

  return { initialState, onStateChange };
}
