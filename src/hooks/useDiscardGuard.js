import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import { useSheets } from "./useSheets";

/**
 * Asks before the screen closes while `hasUnsavedChanges` is true. Returns `runUnguarded(action)`
 * for an action that saves and then closes the screen itself.
 */
export function useDiscardGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const { openConfirmation } = useSheets();
  const isSuspendedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isSuspendedRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    openConfirmation({
      title: "Discard your changes?",
      message: "What you entered here has not been saved.",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      onConfirm: () => navigation.dispatch(data.action),
    });
  });

  return async function runUnguarded(action) {
    isSuspendedRef.current = true;
    try {
      await action();
    } finally {
      isSuspendedRef.current = false;
    }
  };
}
