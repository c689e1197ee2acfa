import { StyleSheet, View } from "react-native";

import { SPACING } from "@/src/theme";

import AppText from "../AppText";
import Icon from "../Icon";
import Touchable from "../Touchable";

/** `actions` are `{ label, icon, onPress, isDestructive? }`; falsy entries are skipped. */
export default function ActionList({ actions, onClose }) {
  function runAction(action) {
    onClose();
    return action.onPress();
  }

  return (
    <View>
      {actions.filter(Boolean).map((action) => {
        const color = action.isDestructive ? "danger" : "primaryText";
        return (
          <Touchable
            key={action.label}
            label={action.label}
            onPress={() => runAction(action)}
            style={styles.action}
          >
            <Icon name={action.icon} size={22} color={color} />
            <AppText variant="button" color={color} style={styles.label}>
              {action.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  action: { flexDirection: "row", alignItems: "center", gap: SPACING.lg, minHeight: 54 },
  label: { flex: 1 },
});
