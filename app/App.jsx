import Ionicons from "@expo/vector-icons/Ionicons";
import { IBMPlexSans_400Regular } from "@expo-google-fonts/ibm-plex-sans/400Regular";
import { IBMPlexSans_600SemiBold } from "@expo-google-fonts/ibm-plex-sans/600SemiBold";
import { IBMPlexSans_700Bold } from "@expo-google-fonts/ibm-plex-sans/700Bold";
import { JetBrainsMono_500Medium } from "@expo-google-fonts/jetbrains-mono/500Medium";
import { JetBrainsMono_700Bold } from "@expo-google-fonts/jetbrains-mono/700Bold";
import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { useEffect } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { AdaptersContext } from "@/src/contexts/AdaptersContext";
import { useWorkspaceLoader } from "@/src/contexts/useWorkspaceLoader";
import { WorkspaceContext } from "@/src/contexts/WorkspaceContext";

import AppShell from "./navigation/AppShell";
import { DatabaseFailureScreen, RenderFailureScreen } from "./startup/FailureScreens";

const FONT_ASSETS = {
  IBMPlexSans_400Regular,
  IBMPlexSans_600SemiBold,
  IBMPlexSans_700Bold,
  JetBrainsMono_500Medium,
  JetBrainsMono_700Bold,
  ...Ionicons.font,
};

/** The root component. The entry point supplies `adapters`, the app's only access to the device. */
export default function App({ adapters }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { workspace, error, retryLoading } = useWorkspaceLoader(adapters);
  const isReady = Boolean(areFontsLoaded || fontError) && Boolean(workspace || error);

  useEffect(() => {
    if (isReady) adapters.system.hideSplashScreen();
  }, [adapters, isReady]);

  if (!isReady) return null;
  return (
    <AdaptersContext value={adapters}>
      <SafeAreaProvider>
        <KeyboardProvider>
          {error ? (
            <DatabaseFailureScreen error={error} onRetry={retryLoading} />
          ) : (
            <Workspace workspace={workspace} />
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </AdaptersContext>
  );
}

function Workspace({ workspace }) {
  return (
    <WorkspaceContext value={workspace}>
      <QueryClientProvider client={workspace.queryClient}>
        <ErrorBoundary FallbackComponent={RenderFailureScreen}>
          <AppShell />
        </ErrorBoundary>
      </QueryClientProvider>
    </WorkspaceContext>
  );
}
