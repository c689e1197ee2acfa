import { StyleSheet, View } from "react-native";

import AppText from "@/src/components/AppText";

/** The right end of a row: a figure, with an optional smaller one below it. */
export default function FigurePair({ value, detail }) {
  return (
    <View style={styles.pair}>
      <AppText variant="figureBold">{value}</AppText>
      {detail ? (
        <AppText variant="figureSmall" color="secondaryText">
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: "flex-end" } });
