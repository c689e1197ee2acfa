import { useWindowDimensions } from "react-native";

import { useFontScale } from "@/src/contexts/ThemeContext";

/** The window width divided by the font scale, so a phone falls below it only with large text. */
const MIN_REGULAR_WIDTH = 300;

/** True when large system text leaves too little width for content side by side. */
export function useIsNarrowLayout() {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
