import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

import { getUserMessage } from "@/src/lib/errors";

const CONFIRMATION_DURATION_MS = 2500;
const ERROR_DURATION_MS = 7000;

export function showToast(message, { tone = "success" } = {}) {
  const visibilityTime = tone === "success" ? CONFIRMATION_DURATION_MS : ERROR_DURATION_MS;
  Toast.show({ type: "message", text1: message, props: { tone }, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast() {
  Toast.hide();
}

export function showErrorToast(error) {
  showToast(getUserMessage(error), { tone: "danger" });
}
