import { createContext, useContext, type ReactNode } from "react";
import { useColorScheme } from "react-native";

import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from "../constants/colors";

export type Appearance = "system" | "light" | "dark";

interface Theme {
  colors: ThemeColors;
  isDark: boolean;
}

const LIGHT_THEME: Theme = { colors: LIGHT_COLORS, isDark: false };
const DARK_THEME: Theme = { colors: DARK_COLORS, isDark: true };

const ThemeContext = createContext(LIGHT_THEME);

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme();
  const scheme = appearance === "system" ? systemScheme : appearance;
  return (
    <ThemeContext value={scheme === "dark" ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
