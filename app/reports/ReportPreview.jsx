import { ActivityIndicator, StyleSheet } from "react-native";

import AppText from "@/src/components/AppText";
import Button from "@/src/components/Button";
import Card from "@/src/components/Card";
import ErrorState from "@/src/components/ErrorState";
import LevelBar from "@/src/components/LevelBar";
import Stack from "@/src/components/Stack";
import StackScreen from "@/src/components/StackScreen";
import { useAdapters } from "@/src/contexts/AdaptersContext";
import { useColors } from "@/src/contexts/ThemeContext";
import { usePdfSharing } from "@/src/hooks/usePdfSharing";
import { SPACING } from "@/src/theme";

const STAGE_LABELS = {
  printing: "Laying out the pages…",
  stamping: "Numbering the pages…",
  sharing: "Opening the share sheet…",
};

/**
 * A whole screen that previews `report` (see buildReport) and shares it as a PDF. For a report that
 * a service builds, pass its `query` instead. Other props go to StackScreen.
 */
export default function ReportPreview({ query, report = query.data, ...screenProps }) {
  const { HtmlPreview } = useAdapters();
  const { sharePdf, progress } = usePdfSharing();

  if (query?.error || !report) {
    return (
      <StackScreen {...screenProps}>
        {query.error ? (
          <ErrorState
            title="Could not prepare this report"
            error={query.error}
            onRetry={() => query.refetch()}
          />
        ) : (
          <PreparationState />
        )}
      </StackScreen>
    );
  }

  return (
    <StackScreen
      {...screenProps}
      footer={<Button label="Share PDF" icon="share-outline" onPress={() => sharePdf(report)} />}
    >
      <Stack gap="none" isFlexible style={styles.body}>
        <Card hasPadding={false} isFlexible>
          <HtmlPreview html={report.html} label={`Preview: ${report.title}`} />
        </Card>
        <StatusLine progress={progress} />
      </Stack>
    </StackScreen>
  );
}

function PreparationState() {
  const colors = useColors();
  return (
    <Stack role="progressbar" aria-label="Loading" isFlexible style={styles.status}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <AppText color="secondaryText" style={styles.centered}>
        Preparing the report…
      </AppText>
    </Stack>
  );
}

function StatusLine({ progress }) {
  return (
    <Stack gap="xs" style={styles.status}>
      <AppText
        variant={progress ? "label" : "secondary"}
        aria-live="polite"
        style={styles.centered}
      >
        {progress ? STAGE_LABELS[progress.stage] : "Pinch to zoom. Shared as A4 pages."}
      </AppText>
      {progress ? <LevelBar fraction={progress.fraction} trackColor="divider" /> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: SPACING.lg },
  status: { justifyContent: "center", minHeight: 44 },
  centered: { textAlign: "center" },
});
