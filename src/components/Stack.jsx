import { View } from "react-native";

import { SPACING } from "@/src/theme";

/** Lays children out vertically. `gap` is a key of SPACING; `isFlexible` fills the free space. */
export default function Stack({ gap = "md", isFlexible, style, ...viewProps }) {
  return <View {...viewProps} style={[{ gap: SPACING[gap] }, isFlexible && { flex: 1 }, style]} />;
}
