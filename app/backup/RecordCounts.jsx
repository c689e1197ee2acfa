import { StyleSheet } from "react-native";

import AppText from "@/src/components/AppText";
import Inline from "@/src/components/Inline";
import RowGroup from "@/src/components/RowGroup";
import { SPACING } from "@/src/theme";

const TABLE_LABELS = {
  tanks: "Tanks",
  machinery: "Machinery",
  workLists: "Work lists",
  logEntries: "Log entries",
  notes: "Notes",
  calculations: "Calculations",
  soundingRounds: "Sounding rounds",
  bunkerSurveys: "Bunker surveys",
  orbEntries: "ORB entries",
  certificates: "Certificates",
  documents: "Documents",
};

/** A table with one column of counts for each entry of `summariesByTitle`. It omits rows of zeros. */
export default function RecordCounts({ summariesByTitle }) {
  const titles = Object.keys(summariesByTitle);
  const rows = Object.entries(TABLE_LABELS)
    .map(([tableName, label]) => ({
      label,
      counts: titles.map((title) => summariesByTitle[title].rowCounts[tableName]),
    }))
    .filter(({ counts }) => counts.some(Boolean));
  if (rows.length === 0) return null;

  return (
    <RowGroup>
      <Inline aria-hidden gap="xs" style={styles.row}>
        <AppText variant="caption" style={styles.label}>
          Records
        </AppText>
        {titles.map((title) => (
          <AppText key={title} variant="caption" style={styles.count}>
            {title}
          </AppText>
        ))}
      </Inline>
      {rows.map((row) => (
        <CountRow key={row.label} titles={titles} {...row} />
      ))}
    </RowGroup>
  );
}

function CountRow({ label, counts, titles }) {
  const spokenCounts = counts.map((count, index) => `${count} ${titles[index].toLowerCase()}`);
  return (
    <Inline
      accessible
      role="group"
      aria-label={`${label}: ${spokenCounts.join(", ")}`}
      gap="xs"
      style={styles.row}
    >
      <AppText color="secondaryText" style={styles.label}>
        {label}
      </AppText>
      {counts.map((count, index) => (
        <AppText
          key={titles[index]}
          variant={index === counts.length - 1 ? "figureBold" : "figure"}
          style={styles.count}
        >
          {count}
        </AppText>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  label: { flex: 1 },
  count: { minWidth: 60, textAlign: "right" },
});
