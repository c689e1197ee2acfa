import { UserFacingError } from "./errors";

const REFUSAL_MESSAGES = {
  billingUnavailable:
    "This phone or store account cannot pay right now. Check your sign-in, payment method and purchase restrictions.",
  productUnavailable: "This is not on sale for your store account or country.",
  alreadyOwned:
    "This has already been bought. Sign in to the store with the account that paid, then restore purchases.",
  unconfirmed: "The purchase was not confirmed. If you were charged, restore purchases.",
  other: "Check your store account and payment method, then try again.",
};

export function createConnectionError(message, cause) {
  return new UserFacingError(message, {
    code: "storeUnreachable",
    userMessage: "The store could not be reached. Everything you already have keeps working.",
    cause,
  });
}

/** `reason` is a key of REFUSAL_MESSAGES. */
export function createRefusalError(reason, cause) {
  return new UserFacingError(`The store refused the request with reason ${reason}`, {
    code: "storeRefused",
    userMessage: REFUSAL_MESSAGES[reason],
    cause,
  });
}
