import { getUserMessage } from "@/src/lib/errors";

import EmptyState from "./EmptyState";

export default function ErrorState({ title = "Could not load this", error, onRetry }) {
  const canRetry = error.code !== "recordNotFound";
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      message={getUserMessage(error)}
      action={canRetry ? { label: "Try again", onPress: onRetry } : null}
    />
  );
}
