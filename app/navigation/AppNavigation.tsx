import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useMemo, useState } from "react";
import { useTheme } from "../contexts/ThemeContext";
import { RootNavigator } from "./RootNavigator";
import type { RootStackParams } from "./routes";
import { useAppLinks } from "./useAppLinks";
import { useSignInReturn } from "./useSignInReturn";

interface AppNavigationProps {
  onReady(): void;
}

export function AppNavigation({ onReady }: AppNavigationProps) {
  const { colors, isDark } = useTheme();
  const theme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    const { primary, background, text, border } = colors;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, primary, background, card: background, text, border },
    };
  }, [colors, isDark]);

  const navigation = useNavigationContainerRef<RootStackParams>();
  const [isReady, setIsReady] = useState(false);
  useAppLinks(isReady ? navigation : null);
  const signInReturn = useSignInReturn();

  function handleReady() {
    setIsReady(true);
    onReady();
  }

  return (
    <NavigationContainer ref={navigation} theme={theme} onReady={handleReady} {...signInReturn}>
      <StatusBar style={isDark ? "light" : "dark"} />
      <RootNavigator />
    </NavigationContainer>
  );
}
