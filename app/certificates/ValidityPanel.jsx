import AppText from "@/src/components/AppText";
import Inline from "@/src/components/Inline";
import LevelBar from "@/src/components/LevelBar";
import { ResultSurface } from "@/src/components/ResultPanel";
import Stack from "@/src/components/Stack";
import { useToday } from "@/src/hooks/useClock";
import { countDaysBetween } from "@/src/lib/dates";
import { NO_BREAK_SPACE } from "@/src/lib/numbers";

import CertificateChips from "./CertificateChips";

export default function ValidityPanel({ certificate }) {
  const today = useToday();
  const { issued, expires } = certificate;
  const chips = (
    <Inline gap="sm" wraps>
      <CertificateChips certificate={certificate} />
    </Inline>
  );
  if (!expires) return chips;

  const daysLeft = countDaysBetween(today, expires);
  const dayCount = Math.abs(daysLeft);
  // Both counts include the day of expiry, on which the certificate is still valid.
  const remainingFraction = (daysLeft + 1) / (countDaysBetween(issued, expires) + 1);
  return (
    <ResultSurface>
      <Inline justify="space-between" align="flex-start" wraps>
        <Stack accessible gap="none">
          <AppText variant="caption" color="resultCaption">
            {describeDaysLeft(daysLeft)}
          </AppText>
          <AppText variant="result" color="resultText">
            {dayCount}
            <AppText variant="rowTitle" color="resultText">
              {`${NO_BREAK_SPACE}${dayCount === 1 ? "day" : "days"}`}
            </AppText>
          </AppText>
        </Stack>
        {chips}
      </Inline>
      <LevelBar fraction={remainingFraction} color="resultAccent" trackColor="resultDivider" />
    </ResultSurface>
  );
}

function describeDaysLeft(daysLeft) {
  if (daysLeft === 0) return "Expires today";
  return daysLeft > 0 ? "Time left" : "Past expiry";
}
