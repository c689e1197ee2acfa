import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import Banner from "@/src/components/Banner";
import { getUserMessage } from "@/src/lib/errors";

const ERROR_APPEARANCES = {
  storeUnreachable: { tone: "warning", icon: "cloud-offline-outline", title: "Needs connection." },
  storeRefused: { tone: "danger", title: "The store declined." },
};

/** Renders nothing without `error`. */
export function StoreErrorBanner({ error, onRetry }) {
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(getUserMessage(error));
  }, [error]);

  if (!error) return null;
  return (
    <Banner
      tone="danger"
      {...ERROR_APPEARANCES[error.code]}
      message={getUserMessage(error)}
      action={onRetry && { label: "Try again", onPress: onRetry }}
    />
  );
}

export function PendingPaymentBanner({ productName }) {
  return (
    <Banner
      icon="time-outline"
      title="Payment pending."
      message={`You get ${productName} as soon as the store confirms it. There is no need to pay again.`}
    />
  );
}
