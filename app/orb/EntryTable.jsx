import { useWindowDimensions, View } from "react-native";

import AppText from "@/src/components/AppText";
import Card from "@/src/components/Card";
import { createStyleHook, useFontScale } from "@/src/contexts/ThemeContext";
import { listBookRows } from "@/src/orb/wording";
import { SPACING } from "@/src/theme";

const COLUMN_WIDTHS = { date: 92, wrappedDate: 62, code: 42, item: 42 };
/** Below this width, in unscaled points, the year goes on a second line. */
const MIN_SINGLE_LINE_DATE_WIDTH = 360;

/** Printed `blocks` in the book's four columns. */
export default function EntryTable({ blocks }) {
  return (
    <Card hasPadding={false}>
      <TableRow
        isHeader
        dateText="Date"
        code="Code"
        itemNumber="Item"
        lines={["Record of operations"]}
      />
      {listBookRows(blocks).map((row, index) => (
        <TableRow key={index} {...row} />
      ))}
    </Card>
  );
}

function TableRow({ isHeader, dateText, code, itemNumber, lines }) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const wrapsDate = width / fontScale < MIN_SINGLE_LINE_DATE_WIDTH;
  const cells = [
    wrapsDate
      ? [dateText.replace(/-(\d{4})$/, "-\n$1"), { width: COLUMN_WIDTHS.wrappedDate * fontScale }]
      : [dateText, { width: COLUMN_WIDTHS.date * fontScale }],
    [code, { width: COLUMN_WIDTHS.code * fontScale }],
    [itemNumber, { width: COLUMN_WIDTHS.item * fontScale }],
    // The column is narrow, so a line that ends in a comma runs on into the next.
    [lines.join("\n").replaceAll(",\n", ", "), styles.recordCell],
  ];
  return (
    <View accessible style={[styles.row, isHeader ? styles.header : styles.ruled]}>
      {cells.map(([text, style], index) => (
        <View key={index} style={[styles.cell, style]}>
          <AppText
            variant={isHeader ? "chip" : "figureSmall"}
            color={isHeader ? "secondaryText" : "primaryText"}
            style={styles.text}
          >
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: "row" },
  header: { backgroundColor: colors.controlBackground },
  ruled: { borderTopWidth: 1, borderColor: colors.divider },
  cell: {
    paddingLeft: 6,
    paddingVertical: SPACING.sm,
    borderRightWidth: 1,
    borderColor: colors.divider,
  },
  recordCell: { flex: 1, paddingRight: SPACING.xs, borderRightWidth: 0 },
  text: { fontSize: 12 },
}));
