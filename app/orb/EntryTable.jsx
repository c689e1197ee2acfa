import { Fragment } from "react";
import { useWindowDimensions, View } from "react-native";

import AppText from "@/src/components/AppText";
import Card from "@/src/components/Card";
import { createStyleHook, useFontScale } from "@/src/contexts/ThemeContext";
import { formatBookDay, listBookRows, reflowLines } from "@/src/orb/wording";
import { SPACING } from "@/src/theme";

// Widths are in unscaled points.
const DATE_COLUMN = { name: "dateText", width: 92 };
const CODE_COLUMN = { name: "code", width: 42 };
const ITEM_COLUMN = { name: "itemNumber", width: 42 };
const MIN_FOUR_COLUMN_WIDTH = 360;
const HEADER_ROW = {
  dateText: "Date",
  code: "Code",
  itemNumber: "Item",
  lines: ["Record of operations"],
};

/** Printed `blocks` in the book's four columns. Where those do not fit, date and code head each block. */
export default function EntryTable({ blocks }) {
  const { width } = useWindowDimensions();
  const hasFourColumns = width / useFontScale() >= MIN_FOUR_COLUMN_WIDTH;
  return (
    <Card hasPadding={false}>
      {hasFourColumns ? <FourColumnRows blocks={blocks} /> : <TwoColumnRows blocks={blocks} />}
    </Card>
  );
}

function FourColumnRows({ blocks }) {
  const columns = [DATE_COLUMN, CODE_COLUMN, ITEM_COLUMN];
  return [HEADER_ROW, ...listBookRows(blocks)].map((row, index) => (
    <TableRow key={index} columns={columns} row={row} isHeader={row === HEADER_ROW} />
  ));
}

function TwoColumnRows({ blocks }) {
  const styles = useStyles();
  return blocks.map((block, blockIndex) => (
    <Fragment key={blockIndex}>
      <View accessible style={[styles.blockHeader, styles.header, blockIndex > 0 && styles.ruled]}>
        <AppText variant="figureBold" style={styles.text}>
          {formatBookDay(block.day)}
        </AppText>
        <AppText variant="figureBold" style={styles.text}>{`Code ${block.code}`}</AppText>
      </View>
      {listBookRows([block]).map((row, index) => (
        <TableRow key={index} columns={[ITEM_COLUMN]} row={row} />
      ))}
    </Fragment>
  ));
}

/** The fixed-width `columns` of `row`, then its record. */
function TableRow({ columns, row, isHeader }) {
  const styles = useStyles();
  const fontScale = useFontScale();
  const textProps = isHeader
    ? { variant: "chip", color: "secondaryText" }
    : { variant: "figureSmall", style: styles.text };
  return (
    <View accessible style={[styles.row, isHeader ? styles.header : styles.ruled]}>
      {columns.map(({ name, width }) => (
        <View key={name} style={[styles.cell, { width: width * fontScale }]}>
          <AppText {...textProps}>{row[name]}</AppText>
        </View>
      ))}
      <View style={[styles.cell, styles.recordCell]}>
        <AppText {...textProps}>{reflowLines(row.lines)}</AppText>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: "row" },
  header: { backgroundColor: colors.controlBackground },
  blockHeader: {
    flexDirection: "row",
    justifyContent: "space-between",
    paddingHorizontal: 6,
    paddingVertical: SPACING.sm,
  },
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
