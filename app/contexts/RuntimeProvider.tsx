import { useFonts } from "expo-font";
import { useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { FONT_ASSETS } from "../constants/fonts";
import { createAppRuntime } from "../runtime/createAppRuntime";
import { useLifecycle } from "../runtime/useLifecycle";
import type { AppServices } from "../services/AppServices";
import { AccountProvider } from "./AccountProvider";
import { RuntimeContext } from "./RuntimeContext";
import { ThemeProvider } from "./ThemeContext";
import { ToastProvider } from "./ToastContext";

interface RuntimeProviderProps {
  services: AppServices;
  children: ReactNode;
}

/** Renders `children` once the fonts and the stored data of the current account have loaded. */
export function RuntimeProvider({ services, children }: RuntimeProviderProps) {
  const [runtime] = useState(() => createAppRuntime(services));
  const isLoaded = useLifecycle(runtime);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const appearance = useStore(runtime.settings.store, (settings) => settings.appearance);
  const accountId = useStore(runtime.session.store, (session) => session.accountId);

  if (!isLoaded || !(areFontsLoaded || fontError)) return null;
  return (
    <RuntimeContext.Provider value={runtime}>
      <ThemeProvider appearance={appearance}>
        <AccountProvider key={accountId} accountId={accountId}>
          <ToastProvider>{children}</ToastProvider>
        </AccountProvider>
      </ThemeProvider>
    </RuntimeContext.Provider>
  );
}
