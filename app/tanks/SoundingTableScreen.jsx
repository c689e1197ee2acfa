import { FlatList, useWindowDimensions, View } from "react-native";
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";

import AppText from "@/src/components/AppText";
import Card from "@/src/components/Card";
import QueryScreen from "@/src/components/QueryScreen";
import StackScreen from "@/src/components/StackScreen";
import { createStyleHook, useFontScale } from "@/src/contexts/ThemeContext";
import { useTank } from "@/src/hooks/useTanks";
import { sumValues } from "@/src/lib/numbers";
import { SPACING } from "@/src/theme";

import { buildColumns } from "./soundingTableColumns";

const TITLE = "Sounding table";
const ROW_HEIGHT = 36;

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
  const { width: windowWidth } = useWindowDimensions();
  const fontScale = useFontScale();
  const scrollX = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));
  const pinnedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));
  const columns = buildColumns(tank);
  const rowHeight = ROW_HEIGHT * fontScale;
  const tableWidth = sumValues(columns.map(({ width }) => width)) * fontScale;
  const cellStyles = columns.map(({ width }) => [styles.cell, { width: width * fontScale }]);

  /** The first cell stays in view, so every volume is read beside its level. */
  function renderCells(renderText, firstCellStyle) {
    return (
      <>
        <Animated.View style={[cellStyles[0], styles.pinnedCell, firstCellStyle, pinnedStyle]}>
          {renderText(columns[0])}
        </Animated.View>
        {columns.slice(1).map((column, index) => renderText(column, cellStyles[index + 1]))}
      </>
    );
  }

  function renderHeading({ heading }, style) {
    return (
      <AppText key={heading} variant="chip" color="secondaryText" style={[styles.text, style]}>
        {heading}
      </AppText>
    );
  }

  function renderRow({ index }) {
    function renderFigure({ heading, color, formatCell }, style) {
      return (
        <AppText key={heading} variant="figureSmall" color={color} style={[styles.text, style]}>
          {formatCell(index)}
        </AppText>
      );
    }

    return (
      <View accessible style={[styles.row, { height: rowHeight }]}>
        {renderCells(renderFigure, styles.pinnedFigure)}
      </View>
    );
  }

  return (
    <StackScreen title={TITLE} subtitle={`${tank.name} · ${tank.calibrationRowCount} rows`}>
      <Card hasPadding={false} isFlexible style={styles.card}>
        <Animated.ScrollView
          horizontal
          bounces={false}
          onScroll={handleScroll}
          contentContainerStyle={styles.scrollContent}
        >
          <View style={[styles.scrollContent, { width: tableWidth }]}>
            <View style={[styles.row, styles.headingRow]}>
              {renderCells(renderHeading, styles.pinnedHeading)}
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
        </Animated.ScrollView>
      </Card>
      {tableWidth > windowWidth - 2 * SPACING.lg ? (
        <AppText variant="secondary" style={styles.hint}>
          Swipe sideways for all {columns.length} columns.
        </AppText>
      ) : null}
    </StackScreen>
  );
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
  headingRow: {
    alignItems: "flex-end",
    paddingVertical: SPACING.sm,
    backgroundColor: colors.controlBackground,
  },
  cell: { flexGrow: 1, paddingRight: SPACING.md },
  pinnedCell: {
    zIndex: 1,
    alignSelf: "stretch",
    borderRightWidth: 1,
    borderRightColor: colors.divider,
  },
  pinnedFigure: { justifyContent: "center", backgroundColor: colors.cardBackground },
  pinnedHeading: { justifyContent: "flex-end", backgroundColor: colors.controlBackground },
  text: { textAlign: "right" },
  hint: { marginBottom: SPACING.lg, textAlign: "center" },
}));
