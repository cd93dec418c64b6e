import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type ReactNode } from "react";
import { AppState } from "react-native";
import { createAccountRuntime } from "../runtime/createAccountRuntime";
import { createQueryClient } from "../runtime/createQueryClient";
import { useLifecycle } from "../runtime/useLifecycle";
import { AccountContext, useRuntime } from "./RuntimeContext";

interface AccountProviderProps {
  /** Also pass it as `key`, so that no state outlives the account. */
  accountId: string | null;
  children: ReactNode;
}

export function AccountProvider({ accountId, children }: AccountProviderProps) {
  const runtime = useRuntime();
  const [account] = useState(() => createAccountRuntime(runtime, accountId));
  const [queryClient] = useState(() => createQueryClient(runtime.services.reportError));
  const isLoaded = useLifecycle(account);

  useEffect(() => () => queryClient.clear(), [queryClient]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void account.refresh();
    });
    return () => subscription.remove();
  }, [account]);

  if (!isLoaded) return null;
  return (
    <AccountContext.Provider value={account}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountContext.Provider>
  );
}
