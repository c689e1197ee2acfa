import { View } from "react-native";

import { useColors } from "@/src/contexts/ThemeContext";

export default function Divider({ color = "divider" }) {
  const colors = useColors();
  return <View style={{ height: 1, backgroundColor: colors[color] }} />;
}
