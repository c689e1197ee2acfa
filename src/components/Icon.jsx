import Ionicons from "@expo/vector-icons/Ionicons";
import { memo } from "react";

import { useColors } from "@/src/contexts/ThemeContext";

/** A decorative Ionicons glyph. `color` is a theme color name. */
function Icon({ name, size = 20, color = "primaryText" }) {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}

export default memo(Icon);
