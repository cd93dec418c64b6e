import { createContext, useContext } from "react";
import type { AccountRuntime } from "../runtime/createAccountRuntime";
import type { AppRuntime } from "../runtime/createAppRuntime";
import type { AppServices } from "../services/AppServices";

export const RuntimeContext = createContext<AppRuntime | null>(null);
export const AccountContext = createContext<AccountRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error("useRuntime requires a RuntimeContext provider");
  return runtime;
}

export function useAccount(): AccountRuntime {
  const account = useContext(AccountContext);
  if (!account) throw new Error("useAccount requires an AccountContext provider");
  return account;
}

export function useServices(): AppServices {
  return useRuntime().services;
}
