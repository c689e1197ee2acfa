import AppText from "@/src/components/AppText";
import Inline from "@/src/components/Inline";
import LevelBar from "@/src/components/LevelBar";
import { ResultSurface } from "@/src/components/ResultPanel";
import Stack from "@/src/components/Stack";
import { useToday } from "@/src/hooks/useClock";
import { countDaysBetween, formatDay } from "@/src/lib/dates";

import CertificateChips from "./CertificateChips";

export default function ValidityPanel({ certificate }) {
  const today = useToday();
  const { label, value, unit, remainingFraction } = describeValidity(certificate, today);
  const hasExpiry = certificate.expires !== null;

  return (
    <ResultSurface>
      <Inline justify="space-between" align="flex-start" wraps>
        <Stack accessible gap="none">
          <AppText variant="caption" color="resultCaption">
            {label}
          </AppText>
          <Inline align="baseline" gap="sm">
            <AppText variant={hasExpiry ? "result" : "figureLarge"} color="resultText">
              {value}
            </AppText>
            {unit ? (
              <AppText variant="rowTitle" color="resultText">
                {unit}
              </AppText>
            ) : null}
          </Inline>
        </Stack>
        <Inline gap="sm" wraps>
          <CertificateChips certificate={certificate} />
        </Inline>
      </Inline>
      {hasExpiry ? (
        <LevelBar fraction={remainingFraction} color="resultAccent" trackColor="resultDivider" />
      ) : null}
    </ResultSurface>
  );
}

function describeValidity({ issued, expires }, today) {
  if (!expires) return { label: "Valid from", value: formatDay(issued) };
  const daysLeft = countDaysBetween(today, expires);
  return {
    label: describeDaysLeft(daysLeft),
    value: Math.abs(daysLeft),
    unit: Math.abs(daysLeft) === 1 ? "day" : "days",
    // Both counts include the day of expiry, on which the certificate is still valid.
    remainingFraction: (daysLeft + 1) / (countDaysBetween(issued, expires) + 1),
  };
}

function describeDaysLeft(daysLeft) {
  if (daysLeft === 0) return "Expires today";
  return daysLeft > 0 ? "Time left" : "Past expiry";
}
