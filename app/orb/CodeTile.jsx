import { View } from "react-native";

import AppText from "@/src/components/AppText";
import { createStyleHook } from "@/src/contexts/ThemeContext";
import { RADIUS } from "@/src/theme";

/** The code letter of an operation, in place of a row's icon. */
export default function CodeTile({ code }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.tile}>
      <AppText variant="figureBold" color="accent">
        {code}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: 36,
    minHeight: 36,
    backgroundColor: colors.accentBackground,
    borderRadius: RADIUS.control,
  },
}));
