import { ScrollView } from "react-native";

import { describeHeel, describeTrim } from "@/src/calibration/tankReading";
import AppText from "@/src/components/AppText";
import Card from "@/src/components/Card";
import FieldFrame from "@/src/components/fields/FieldFrame";
import StatusChip from "@/src/components/StatusChip";
import Touchable from "@/src/components/Touchable";
import { createStyleHook } from "@/src/contexts/ThemeContext";
import { formatNumber } from "@/src/lib/numbers";
import { formatCount } from "@/src/lib/text";
import { SPACING } from "@/src/theme";

import { ROLE_OPTIONS } from "./useTableEditing";

/** The first rows of a table under each column's role. Pressing a column changes its role. */
export default function ColumnRoles({ columns, onPressColumn }) {
  const styles = useStyles();
  const hasHeadings = columns.some(({ heading }) => heading);
  return (
    <FieldFrame
      label={formatCount(columns.length, "column")}
      hint="Tap a column to change what it holds."
    >
      <Card hasPadding={false}>
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {columns.map((column, position) => {
            const chip = describeRole(column);
            return (
              <Touchable
                key={column.index}
                label={`Column ${column.index + 1}: ${chip.label}`}
                onPress={() => onPressColumn(column.index)}
                style={[styles.column, position > 0 && styles.laterColumn]}
              >
                <AppText variant="caption">Column {column.index + 1}</AppText>
                <StatusChip {...chip} />
                {hasHeadings ? (
                  <AppText variant="secondary" numberOfLines={1} style={styles.text}>
                    {column.heading || "No heading"}
                  </AppText>
                ) : null}
                <AppText variant="figureSmall" numberOfLines={3} style={styles.text}>
                  {column.sampleCells.join("\n")}
                </AppText>
              </Touchable>
            );
          })}
        </ScrollView>
      </Card>
    </FieldFrame>
  );
}

function describeRole({ role, value, isDirected, unit }) {
  if (role === null) return { label: "Choose", tone: "danger" };
  const { label } = ROLE_OPTIONS.find((option) => option.value === role);
  if (role === "unused") return { label };
  if (value === undefined) return { label: `${label}, ${unit}`, tone: "accent" };

  const [describeValue, valueUnit] = role === "trim" ? [describeTrim, " m"] : [describeHeel, "°"];
  const signedText = `${value > 0 ? "+" : ""}${formatNumber(value)}${valueUnit}`;
  return { label: `${label} ${isDirected ? describeValue(value) : signedText}`, tone: "accent" };
}

const useStyles = createStyleHook((colors) => ({
  content: { flexGrow: 1 },
  column: { flexGrow: 1, alignItems: "flex-start", gap: SPACING.xs, padding: SPACING.md },
  laterColumn: { borderLeftWidth: 1, borderLeftColor: colors.divider },
  text: { maxWidth: 140 },
}));
