import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Polygon, Polyline, Text } from "react-native-svg";

import { buildSketchLayout, SKETCH_SIZE } from "@/src/calculators/tankGeometry/sketchLayout";
import Card from "@/src/components/Card";
import { useColors } from "@/src/contexts/ThemeContext";
import { FONTS, SPACING } from "@/src/theme";

const FONT_SIZE = 12;
const LINE_HEIGHT = 14;
const LABEL_GAP = 6;

/** The dimensioned drawing of a tank calculator's shape, filled to the entered level. */
export default function TankSketch({ calculator, values, outputs }) {
  const colors = useColors();
  const { tankFaces, liquidFaces, dimensions } = buildSketchLayout(calculator, values, outputs);
  const dimensionTexts = dimensions.map(describeDimension);
  return (
    <Card hasPadding={false}>
      <View
        accessible
        role="img"
        aria-label={`Sketch: ${dimensionTexts.join(", ")}`}
        style={styles.drawing}
      >
        <Svg width="100%" height="100%" viewBox={`0 0 ${SKETCH_SIZE.width} ${SKETCH_SIZE.height}`}>
          {liquidFaces.map((points, index) => (
            <Polygon
              key={index}
              points={points.join(" ")}
              fill={colors.accent}
              fillOpacity={outputs ? 0.3 : 0.08}
              stroke={colors.accent}
              strokeLinejoin="round"
            />
          ))}
          {tankFaces.map((points, index) => (
            <Polygon
              key={index}
              points={points.join(" ")}
              fill="none"
              stroke={colors.primaryText}
              strokeWidth={1.5}
              strokeLinejoin="round"
            />
          ))}
          {dimensions.map((dimension) => (
            <Dimension
              key={dimension.term}
              dimension={dimension}
              color={dimension.labelSide === "right" ? colors.accent : colors.secondaryText}
            />
          ))}
        </Svg>
      </View>
    </Card>
  );
}

function Dimension({ dimension, color }) {
  const endPoints = [dimension.start, dimension.end];
  const { x, y, textAnchor, lines } = positionLabel(dimension);
  return (
    <G>
      <Polyline points={endPoints.join(" ")} stroke={color} />
      {endPoints.map(([pointX, pointY], index) => (
        <Circle key={index} cx={pointX} cy={pointY} r={2} fill={color} />
      ))}
      {lines.map((line, index) => (
        <Text
          key={line}
          x={x}
          y={y + index * LINE_HEIGHT}
          textAnchor={textAnchor}
          fontFamily={FONTS.mono}
          fontSize={FONT_SIZE}
          fill={color}
        >
          {line}
        </Text>
      ))}
    </G>
  );
}

/** A label beside a vertical line takes two lines of text, and stays above the line's lower end. */
function positionLabel(dimension) {
  const { start, end, labelSide, term, valueText } = dimension;
  const [middleX, middleY] = [(start[0] + end[0]) / 2, (start[1] + end[1]) / 2];
  if (labelSide === "above" || labelSide === "below") {
    const y = labelSide === "above" ? start[1] - LABEL_GAP : start[1] + LINE_HEIGHT + 2;
    return { x: middleX, y, textAnchor: "middle", lines: [describeDimension(dimension)] };
  }
  const isLeft = labelSide === "left";
  return {
    x: isLeft ? middleX - LABEL_GAP : middleX + LABEL_GAP,
    y: Math.min(middleY, start[1] - LINE_HEIGHT),
    textAnchor: isLeft ? "end" : "start",
    lines: [term, valueText].filter(Boolean),
  };
}

function describeDimension({ term, valueText }) {
  return `${term} ${valueText}`.trim();
}

const styles = StyleSheet.create({
  drawing: { height: SKETCH_SIZE.height, marginVertical: SPACING.sm },
});
