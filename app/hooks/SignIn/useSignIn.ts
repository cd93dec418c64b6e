import { useStore } from "zustand";
import { useRuntime } from "../../contexts/RuntimeContext";

/** The sign-in controller's actions together with its current state. */
export function useSignIn() {
  const { signIn } = useRuntime();
  return { ...signIn, ...useStore(signIn.store) };
}
