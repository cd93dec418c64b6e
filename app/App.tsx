import * as SplashScreen from "expo-splash-screen";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { ErrorBoundary } from "./components/Common/ErrorBoundary";
import { RuntimeProvider } from "./contexts/RuntimeProvider";
import { ThemeProvider } from "./contexts/ThemeContext";
import { AppNavigation } from "./navigation/AppNavigation";
import type { AppServices } from "./services/AppServices";

interface AppProps {
  services: AppServices;
}

export function App({ services }: AppProps) {
  function handleError(error: unknown) {
    SplashScreen.hide();
    services.reportError(error);
  }

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {/* The error screen appears without the stored settings, so it follows the system. */}
        <ThemeProvider appearance="system">
          <ErrorBoundary onError={handleError}>
            <RuntimeProvider services={services}>
              <AppNavigation onReady={SplashScreen.hide} />
            </RuntimeProvider>
          </ErrorBoundary>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
