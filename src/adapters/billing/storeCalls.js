import { createConnectionError, createRefusalError } from "@/src/lib/billingErrors";
import { UserFacingError } from "@/src/lib/errors";
import { rejectAfterTimeout } from "@/src/lib/timeout";

const QUERY_TIMEOUT_MS = 20_000;
/** For calls that wait for the user in a store dialog. */
export const DIALOG_TIMEOUT_MS = 300_000;

const CONNECTION_ERROR_CODES = [
  "connection-closed",
  "init-connection",
  "interrupted",
  "network-error",
  "not-prepared",
  "query-product",
  "remote-error",
  "service-disconnected",
  "service-error",
  "service-timeout",
  "sync-error",
];

const REFUSAL_REASONS = {
  "billing-unavailable": "billingUnavailable",
  "feature-not-supported": "billingUnavailable",
  "iap-not-available": "billingUnavailable",
  "item-unavailable": "productUnavailable",
  "sku-not-found": "productUnavailable",
  "sku-offer-mismatch": "productUnavailable",
};

/** Settles as `promise` does, or rejects with a connection error after `timeoutMs`. */
export function applyTimeout(promise, timeoutMs = QUERY_TIMEOUT_MS) {
  return rejectAfterTimeout(promise, timeoutMs, () =>
    createConnectionError(`The store call exceeded timeoutMs ${timeoutMs}`),
  );
}

/** Converts an expo-iap rejection or error event to a UserFacingError. */
export function convertStoreError(error) {
  if (error instanceof UserFacingError) return error;
  if (CONNECTION_ERROR_CODES.includes(error.code)) {
    return createConnectionError(`The store call failed with code ${error.code}`, error);
  }
  return createRefusalError(REFUSAL_REASONS[error.code] ?? "other", error);
}
