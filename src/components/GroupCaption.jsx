import { StyleSheet } from "react-native";

import AppText from "./AppText";
import Inline from "./Inline";

/** The uppercase caption above a card, with an optional figure at its right. */
export default function GroupCaption({ title, summary, style }) {
  return (
    <Inline justify="space-between" gap="xs" wraps style={style}>
      <AppText variant="caption" role="heading" style={styles.text}>
        {title}
      </AppText>
      {summary ? (
        <AppText variant="figureSmall" color="secondaryText" style={styles.text}>
          {summary}
        </AppText>
      ) : null}
    </Inline>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
