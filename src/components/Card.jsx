import { createStyleHook } from "@/src/contexts/ThemeContext";
import { RADIUS, SPACING } from "@/src/theme";

import Stack from "./Stack";
import Touchable from "./Touchable";

/** A bordered surface. With `onPress` it is a control and takes the props of Touchable. */
export default function Card({ hasPadding = true, style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : Stack;
  return <Container {...props} style={[styles.card, hasPadding && styles.padded, style]} />;
}

const useStyles = createStyleHook((colors) => ({
  card: {
    gap: 0,
    overflow: "hidden",
    backgroundColor: colors.cardBackground,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.card,
  },
  padded: { padding: SPACING.lg, gap: SPACING.sm },
}));
