import { memo } from "react";
import { View } from "react-native";

import { useColors } from "@/src/contexts/ThemeContext";

function Divider({ color = "divider" }) {
  const colors = useColors();
  return <View style={{ height: 1, backgroundColor: colors[color] }} />;
}

export default memo(Divider);
