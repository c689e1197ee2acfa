import Ionicons from "@expo/vector-icons/Ionicons";

import { useColors } from "@/src/contexts/ThemeContext";

/** A decorative Ionicons glyph. `color` is a theme color name. */
export default function Icon({ name, size = 20, color = "primaryText" }) {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
