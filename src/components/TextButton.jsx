import { StyleSheet } from "react-native";

import AppText from "./AppText";
import Touchable from "./Touchable";

export default function TextButton({ label, onPress, style }) {
  return (
    <Touchable label={label} onPress={onPress} style={[styles.button, style]}>
      <AppText variant="rowTitle" color="accent">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { justifyContent: "center" } });
