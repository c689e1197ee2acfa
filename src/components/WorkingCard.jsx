import { memo, useState } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/src/theme";

import AppText from "./AppText";
import Icon from "./Icon";
import ListRow from "./ListRow";
import RowGroup from "./RowGroup";
import Stack from "./Stack";

/**
 * The collapsible working of a calculation. `steps` are `{ label, expression?, result }` texts, or
 * empty while the inputs are incomplete. `notes` are the method's assumptions.
 */
export default function WorkingCard({ steps, notes = [] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleNotes =
    steps.length > 0 ? notes : ["Fill in the fields to see each step.", ...notes];
  return (
    <RowGroup>
      <WorkingHeader isExpanded={isExpanded} onChange={setIsExpanded} />
      {isExpanded ? steps.map((step) => <WorkingStep key={step.label} {...step} />) : null}
      {isExpanded && visibleNotes.length > 0 ? (
        <Stack gap="sm" style={styles.step}>
          {visibleNotes.map((note) => (
            <AppText key={note} variant="secondary">
              {note}
            </AppText>
          ))}
        </Stack>
      ) : null}
    </RowGroup>
  );
}

const WorkingHeader = memo(function WorkingHeader({ isExpanded, onChange }) {
  return (
    <ListRow
      title={isExpanded ? "Hide working" : "Show working"}
      aria-expanded={isExpanded}
      trailing={<Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} />}
      onPress={() => onChange(!isExpanded)}
    />
  );
});

function WorkingStep({ label, expression, result }) {
  return (
    <Stack accessible gap="xs" style={styles.step}>
      <AppText variant="label">{label}</AppText>
      {expression ? (
        <AppText variant="figureSmall" color="secondaryText">
          {expression}
        </AppText>
      ) : null}
      <AppText variant="figureBold">{`= ${result}`}</AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({ step: { paddingHorizontal: 14, paddingVertical: SPACING.md } });
