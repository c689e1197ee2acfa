import { memo } from "react";
import { StyleSheet } from "react-native";

import AppText from "@/src/components/AppText";
import IconButton from "@/src/components/IconButton";
import Inline from "@/src/components/Inline";
import StatusChip from "@/src/components/StatusChip";
import Touchable from "@/src/components/Touchable";
import { useToday } from "@/src/hooks/useClock";
import { formatDay } from "@/src/lib/dates";
import { formatDayAge } from "@/src/lib/logDays";
import { getLogKind } from "@/src/lib/logKinds";
import { joinDetails } from "@/src/lib/text";
import { SPACING } from "@/src/theme";

const DATED_LINE_COUNT = 5;

/**
 * `isDated` adds the date and the kind, for a list without those headings. The entry's fields are
 * separate props because each search returns new objects, which `memo` would treat as changed.
 */
function LogEntryRow({ isDated, onOpenActions, ...entry }) {
  const isOutstanding = entry.kind === "outstanding";
  const details = joinDetails([
    isDated && !isOutstanding && getLogKind(entry.kind).label,
    entry.machineName,
    entry.workListName && `From ${entry.workListName}`,
  ]);

  function openActions() {
    onOpenActions(entry);
  }

  return (
    <Inline gap="none" align="stretch">
      <Touchable onPress={openActions} onLongPress={openActions} style={styles.content}>
        {isDated ? <EntryDate date={entry.date} /> : null}
        <AppText numberOfLines={isDated ? DATED_LINE_COUNT : undefined}>{entry.text}</AppText>
        {isOutstanding || details ? (
          <Inline gap="sm" wraps style={styles.wrappingLine}>
            {isOutstanding ? <OutstandingChip resolvedOn={entry.resolvedOn} /> : null}
            <AppText variant="secondary" style={styles.details}>
              {details}
            </AppText>
          </Inline>
        ) : null}
      </Touchable>
      <IconButton
        icon="ellipsis-vertical"
        variant="subtle"
        label={`More actions for ${entry.text}`}
        onPress={openActions}
      />
    </Inline>
  );
}

export default memo(LogEntryRow);

function EntryDate({ date }) {
  const today = useToday();
  return (
    <Inline gap="sm" wraps style={styles.wrappingLine}>
      <AppText variant="rowTitle">{formatDay(date)}</AppText>
      <AppText variant="secondary">{formatDayAge(date, today)}</AppText>
    </Inline>
  );
}

function OutstandingChip({ resolvedOn }) {
  if (!resolvedOn) return <StatusChip label="Open" tone="warning" />;
  return <StatusChip label={`Resolved ${formatDay(resolvedOn)}`} tone="success" />;
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    justifyContent: "center",
    gap: SPACING.xs,
    paddingLeft: 14,
    paddingVertical: SPACING.md,
  },
  wrappingLine: { rowGap: SPACING.xs },
  details: { flexShrink: 1 },
});
