import { StyleSheet } from "react-native";

import AppText from "@/src/components/AppText";
import IconButton from "@/src/components/IconButton";
import Inline from "@/src/components/Inline";
import Touchable from "@/src/components/Touchable";
import { useToday } from "@/src/hooks/useClock";
import { formatDay } from "@/src/lib/dates";
import { formatDayAge } from "@/src/lib/logDays";
import { getLogKind } from "@/src/lib/logKinds";
import { joinDetails } from "@/src/lib/text";
import { SPACING } from "@/src/theme";

import { describeEntryContext } from "./describeEntry";
import EntryStatusChip from "./EntryStatusChip";

/** An entry under its date and age. */
export default function DatedEntryRow({ entry, onOpenActions }) {
  const today = useToday();
  // The status chip identifies an outstanding entry.
  const kindLabel = entry.kind === "outstanding" ? null : getLogKind(entry.kind).label;
  return (
    <Inline gap="none" align="stretch">
      <Touchable onPress={onOpenActions} onLongPress={onOpenActions} style={styles.content}>
        <Inline gap="sm" wraps style={styles.dateLine}>
          <AppText variant="rowTitle">{formatDay(entry.date)}</AppText>
          <AppText variant="secondary">{formatDayAge(entry.date, today)}</AppText>
        </Inline>
        <AppText numberOfLines={5}>{entry.text}</AppText>
        <Inline gap="sm">
          <EntryStatusChip entry={entry} />
          <AppText variant="secondary" style={styles.details}>
            {joinDetails([kindLabel, describeEntryContext(entry)])}
          </AppText>
        </Inline>
      </Touchable>
      <IconButton
        icon="ellipsis-vertical"
        variant="subtle"
        label={`More actions for ${entry.text}`}
        onPress={onOpenActions}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.xs, paddingLeft: 14, paddingVertical: SPACING.md },
  details: { flex: 1 },
  dateLine: { rowGap: 2 },
});
