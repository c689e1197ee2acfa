import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";

import SheetHost from "@/src/components/sheets/SheetHost";
import ToastHost from "@/src/components/ToastHost";
import { ThemeProvider, useActiveColorScheme } from "@/src/contexts/ThemeContext";
import { useAppStore } from "@/src/contexts/WorkspaceContext";
import { useClockSync } from "@/src/hooks/useClock";
import { COLORS } from "@/src/theme";

import RootStack from "./RootStack";

const NAVIGATION_THEMES = {
  light: buildNavigationTheme(DefaultTheme, COLORS.light),
  dark: buildNavigationTheme(DarkTheme, COLORS.dark),
};

export default function AppShell() {
  const appearance = useAppStore((state) => state.appearance);
  useClockSync();
  return (
    <ThemeProvider appearance={appearance}>
      <ThemedNavigation />
      <ToastHost />
    </ThemeProvider>
  );
}

function ThemedNavigation() {
  const colorScheme = useActiveColorScheme();
  return (
    <NavigationContainer theme={NAVIGATION_THEMES[colorScheme]}>
      <SheetHost>
        <RootStack />
      </SheetHost>
    </NavigationContainer>
  );
}

function buildNavigationTheme(baseTheme, colors) {
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      background: colors.pageBackground,
      card: colors.cardBackground,
      text: colors.primaryText,
      border: colors.divider,
    },
  };
}
