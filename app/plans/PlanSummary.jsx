import AppText from "@/src/components/AppText";
import Inline from "@/src/components/Inline";
import LevelBar from "@/src/components/LevelBar";
import { ResultSurface } from "@/src/components/ResultPanel";
import Stack from "@/src/components/Stack";
import { useInstantFormatter } from "@/src/hooks/useClock";
import { formatCount, joinDetails } from "@/src/lib/text";
import {
  countReadOnlyVessels,
  formatPlanName,
  FREE_VESSEL_LIMIT,
  UNLIMITED_VESSELS,
} from "@/src/lib/vesselLimit";

export default function PlanSummary({ usage }) {
  const formatInstant = useInstantFormatter();
  const { vesselCount, vesselLimit, checkedAt } = usage;
  return (
    <ResultSurface>
      <Stack accessible gap="none">
        <AppText variant="caption" color="resultCaption">
          Current plan
        </AppText>
        <AppText variant="tabTitle" color="resultText">
          {formatPlanName(vesselLimit)}
        </AppText>
      </Stack>
      {vesselLimit === UNLIMITED_VESSELS ? null : (
        <LevelBar
          fraction={vesselCount / vesselLimit}
          color="resultAccent"
          trackColor="resultDivider"
        />
      )}
      <Inline justify="space-between" gap="xs" wraps>
        <AppText variant="label" color="resultText">
          {describeUsage(usage)}
        </AppText>
        {checkedAt && vesselLimit !== FREE_VESSEL_LIMIT ? (
          <AppText variant="secondary" color="resultCaption">
            {`Checked ${formatInstant(checkedAt)}`}
          </AppText>
        ) : null}
      </Inline>
    </ResultSurface>
  );
}

function describeUsage({ vesselCount, vesselLimit }) {
  if (vesselLimit === UNLIMITED_VESSELS) return `${formatCount(vesselCount, "vessel")} in use`;
  const readOnlyCount = countReadOnlyVessels({ vesselCount, vesselLimit });
  return joinDetails([
    `${vesselCount - readOnlyCount} of ${formatCount(vesselLimit, "vessel")} in use`,
    readOnlyCount > 0 && `${readOnlyCount} read-only`,
  ]);
}
