import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useMemo } from "react";
import { useTheme } from "../contexts/ThemeContext";
import { RootNavigator } from "./RootNavigator";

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

  return (
    <NavigationContainer theme={theme} onReady={onReady}>
      <StatusBar style={isDark ? "light" : "dark"} />
      <RootNavigator />
    </NavigationContainer>
  );
}
