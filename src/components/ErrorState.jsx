import { getUserMessage } from "@/src/lib/errors";

import EmptyState from "./EmptyState";

export default function ErrorState({ title = "Could not load this", error, onRetry }) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      message={getUserMessage(error)}
      action={{ label: "Try again", onPress: onRetry }}
    />
  );
}
