import { StatusBar } from "expo-status-bar";
import { createContext, useContext, useEffect, useState } from "react";
import { StyleSheet, useColorScheme } from "react-native";

import { COLORS } from "@/src/theme";

import { useAdapters } from "./AdaptersContext";

const ColorSchemeContext = createContext("light");
const FontScaleContext = createContext(1);

/** `appearance` is "system", "light" or "dark". */
export function ThemeProvider({ appearance, children }) {
  const { system } = useAdapters();
  const systemColorScheme = useColorScheme() === "dark" ? "dark" : "light";
  const colorScheme = appearance === "system" ? systemColorScheme : appearance;
  const [fontScale, setFontScale] = useState(system.getFontScale);

  useEffect(() => {
    const subscription = system.subscribeToFontScale(() => setFontScale(system.getFontScale()));
    return () => subscription.remove();
  }, [system]);

  useEffect(() => {
    system.setBackgroundColor(COLORS[colorScheme].pageBackground);
  }, [system, colorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
      <FontScaleContext value={fontScale}>{children}</FontScaleContext>
    </ColorSchemeContext>
  );
}

export function useActiveColorScheme() {
  return useContext(ColorSchemeContext);
}

/** The factor by which the system enlarges text. */
export function useFontScale() {
  return useContext(FontScaleContext);
}

export function useColors() {
  return COLORS[useActiveColorScheme()];
}

/** Returns a hook that gives the style sheet of `buildStyles(colors)` for the active color scheme. */
export function createStyleHook(buildStyles) {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(COLORS.light)),
    dark: StyleSheet.create(buildStyles(COLORS.dark)),
  };
  return function useStyles() {
    return styleSheets[useActiveColorScheme()];
  };
}
