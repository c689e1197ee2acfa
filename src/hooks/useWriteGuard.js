import { useNavigation } from "@react-navigation/native";

import { useSheets } from "./useSheets";
import { useActiveVessel } from "./useVessels";

/**
 * Returns `guardWrite(handler, vessel?)` for the controls that start a write. For a read-only
 * vessel (the active one by default) the returned handler explains why instead of running.
 */
export function useWriteGuard() {
  const navigation = useNavigation();
  const activeVessel = useActiveVessel();
  const { openConfirmation } = useSheets();

  return function guardWrite(handler, vessel = activeVessel) {
    if (!vessel?.isReadOnly) return handler;
    return () =>
      openConfirmation({
        title: "This vessel is read-only",
        message: `${vessel.name} is beyond your plan's vessel limit. You can still view and export its records. To edit it, subscribe or choose it in place of another vessel.`,
        confirmLabel: "See plans",
        cancelLabel: "Not now",
        confirmVariant: "primary",
        onConfirm: () => navigation.navigate("Plans"),
      });
  };
}
