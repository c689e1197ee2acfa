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
import { SPACING } from "@/src/theme";

import { buildColumns } from "./soundingTableColumns";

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
  const { width: windowWidth } = useWindowDimensions();
  const fontScale = useFontScale();
  const scrollX = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));
  const pinnedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));
  const columns = buildColumns(tank);
  const rowHeight = ROW_HEIGHT * fontScale;
  const tableWidth = columns.length * COLUMN_WIDTH * fontScale;

  /** The first cell stays in view, so every volume is read beside its level. */
  function renderCells(renderText, backgroundStyle) {
    return (
      <>
        <Animated.View style={[styles.cell, styles.pinnedCell, backgroundStyle, pinnedStyle]}>
          {renderText(columns[0])}
        </Animated.View>
        {columns.slice(1).map((column) => renderText(column, styles.cell))}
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
        {renderCells(renderFigure, styles.rowBackground)}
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
            <View style={[styles.row, styles.headingRow, styles.headingBackground]}>
              {renderCells(renderHeading, styles.headingBackground)}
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
      {tableWidth > windowWidth ? (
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
  rowBackground: { backgroundColor: colors.cardBackground },
  headingRow: { paddingVertical: SPACING.sm },
  headingBackground: { backgroundColor: colors.controlBackground },
  cell: { flex: 1, paddingRight: SPACING.md },
  pinnedCell: {
    zIndex: 1,
    alignSelf: "stretch",
    justifyContent: "center",
    borderRightWidth: 1,
    borderRightColor: colors.divider,
  },
  text: { textAlign: "right" },
  hint: { marginBottom: SPACING.lg, textAlign: "center" },
}));
