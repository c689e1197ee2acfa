import { ScrollView, StyleSheet } from "react-native";

import AppText from "@/src/components/AppText";
import EmptyState from "@/src/components/EmptyState";
import ScreenFrame from "@/src/components/ScreenFrame";
import { ThemeProvider } from "@/src/contexts/ThemeContext";
import { SPACING } from "@/src/theme";

export function DatabaseFailureScreen({ error, onRetry }) {
  const advice = error.userMessage ?? "Check that the phone has free storage, then try again.";
  return (
    <FailureScreen
      title="Your records could not be opened"
      message={`${advice} Nothing has been changed. Do not uninstall Bedplate: that deletes your records.`}
      error={error}
      onRetry={onRetry}
    />
  );
}

export function RenderFailureScreen({ error, resetErrorBoundary }) {
  return (
    <FailureScreen
      title="This screen could not be shown"
      message="Everything you saved is still on this phone."
      error={error}
      onRetry={resetErrorBoundary}
    />
  );
}

function FailureScreen({ title, message, error, onRetry }) {
  return (
    <ThemeProvider appearance="system">
      <ScreenFrame>
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState
            icon="alert-circle-outline"
            tone="danger"
            title={title}
            message={message}
            action={{ label: "Try again", onPress: onRetry }}
          />
          <AppText variant="figureSmall" color="captionText" selectable style={styles.detail}>
            {error.message}
          </AppText>
        </ScrollView>
      </ScreenFrame>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg },
  detail: { textAlign: "center" },
});
