import { FlatList, ScrollView, useWindowDimensions, View } from "react-native";

import { describeHeel, describeTrim } from "@/src/calibration/tankReading";
import AppText from "@/src/components/AppText";
import Card from "@/src/components/Card";
import QueryScreen from "@/src/components/QueryScreen";
import StackScreen from "@/src/components/StackScreen";
import { createStyleHook } from "@/src/contexts/ThemeContext";
import { useTank } from "@/src/hooks/useTanks";
import { formatChange, formatNumber } from "@/src/lib/numbers";
import { SPACING } from "@/src/theme";

const TITLE = "Sounding table";
const ROW_HEIGHT = 36;
const COLUMN_WIDTH = 92;

/** Route params: `{ tankId }`. */
export default function SoundingTableScreen({ route }) {
  const tankQuery = useTank(route.params.tankId);
  return (
    <QueryScreen query={tankQuery} title={TITLE}>
      {(tank) => <SoundingTable tank={tank} />}
    </QueryScreen>
  );
}

function SoundingTable({ tank }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const columns = buildColumns(tank);
  const rowHeight = ROW_HEIGHT * fontScale;

  function renderRow({ index }) {
    return (
      <View accessible style={[styles.row, { height: rowHeight }]}>
        {columns.map((column) => (
          <AppText
            key={column.heading}
            variant="figureSmall"
            color={column.color}
            style={styles.cell}
          >
            {column.formatCell(index)}
          </AppText>
        ))}
      </View>
    );
  }

  return (
    <StackScreen title={TITLE} subtitle={`${tank.name} · ${tank.calibrationRowCount} rows`}>
      <Card hasPadding={false} isFlexible style={styles.card}>
        <ScrollView horizontal contentContainerStyle={styles.scrollContent}>
          <View
            style={[styles.scrollContent, { width: columns.length * COLUMN_WIDTH * fontScale }]}
          >
            <View style={[styles.row, styles.headingRow]}>
              {columns.map(({ heading }) => (
                <AppText key={heading} variant="chip" color="secondaryText" style={styles.cell}>
                  {heading}
                </AppText>
              ))}
            </View>
            <FlatList
              data={tank.calibration}
              keyExtractor={(row) => String(row.levelCm)}
              renderItem={renderRow}
              getItemLayout={(_rows, index) => ({
                length: rowHeight,
                offset: rowHeight * index,
                index,
              })}
              initialNumToRender={20}
              windowSize={5}
              style={styles.rows}
            />
          </View>
        </ScrollView>
      </Card>
    </StackScreen>
  );
}

function buildColumns({ calibration, referenceHeightCm, trimTable, heelTable }) {
  const levelColumn = {
    heading: "Sounding\ncm",
    color: "accent",
    formatCell: (rowIndex) => formatNumber(calibration[rowIndex].levelCm),
  };
  const ullageColumn = {
    heading: "Ullage\ncm",
    color: "accent",
    formatCell: (rowIndex) => formatNumber(referenceHeightCm - calibration[rowIndex].levelCm),
  };
  const volumeColumn = {
    heading: "Volume\nm³",
    formatCell: (rowIndex) => formatNumber(calibration[rowIndex].volumeM3, 3),
  };
  const trimColumns = trimTable?.trimsM.map((trimM, columnIndex) => ({
    heading: `m³ at ${describeTrim(trimM)}`,
    formatCell: (rowIndex) => formatNumber(trimTable.volumesM3[rowIndex][columnIndex], 3),
  }));
  const heelColumns = heelTable?.heelsDeg.map((heelDeg, columnIndex) => ({
    heading: `Correction, ${describeHeel(heelDeg)}`,
    formatCell: (rowIndex) => formatChange(heelTable.correctionsM3[rowIndex][columnIndex], null, 3),
  }));
  return [
    levelColumn,
    ...(referenceHeightCm ? [ullageColumn] : []),
    ...(trimColumns ?? [volumeColumn]),
    ...(heelColumns ?? []),
  ];
}

const useStyles = createStyleHook((colors) => ({
  card: { marginHorizontal: SPACING.lg, marginBottom: SPACING.lg },
  scrollContent: { flexGrow: 1 },
  rows: { flex: 1, flexBasis: 0 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  headingRow: { paddingVertical: SPACING.sm, backgroundColor: colors.controlBackground },
  cell: { flex: 1, paddingRight: SPACING.md, textAlign: "right" },
}));
