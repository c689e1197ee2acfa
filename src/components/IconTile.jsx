import { StyleSheet, View } from "react-native";

import { useColors } from "@/src/contexts/ThemeContext";
import { getToneColors } from "@/src/theme";

import Icon from "./Icon";

export default function IconTile({ icon, tone = "neutral", size = 36 }) {
  const { background } = getToneColors(useColors(), tone);
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size / 4.5,
    backgroundColor: background,
  };
  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon
        name={icon}
        size={Math.round(size * 0.54)}
        color={tone === "neutral" ? "primaryText" : tone}
      />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: "center", justifyContent: "center" } });
