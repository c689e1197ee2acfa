import { afterEach, describe, expect, it, vi } from "vitest";

import { createNativeStore, PLATFORMS } from "@/tests/support/billing/nativeStore";
import {
  buildCodedError,
  buildEnvelopeError,
  TIER_3_ID,
} from "@/tests/support/billing/storePayloads";

/** The outcome or error code of a purchase, with the expo-iap error codes that lead to it. */
const ERROR_CODES_BY_RESULT = {
  cancelled: "user-cancelled",
  pending: "deferred-payment pending",
  storeUnreachable: `connection-closed init-connection interrupted network-error not-prepared
    query-product remote-error service-disconnected service-error service-timeout sync-error`,
  storeRefused: `activity-unavailable already-owned already-prepared billing-unavailable
    billing-response-json-parse-error developer-error duplicate-purchase empty-sku-list
    feature-not-supported iap-not-available item-not-owned item-unavailable not-ended purchase-error
    purchase-verification-failed purchase-verification-finish-failed purchase-verification-finished
    sku-not-found sku-offer-mismatch transaction-validation-failed unknown user-error`,
};
const ERROR_CASES = Object.entries(ERROR_CODES_BY_RESULT).flatMap(([result, codes]) =>
  codes.split(/\s+/).map((code) => [code, result]),
);

function getResult(promise) {
  return promise.then(
    ({ outcome }) => outcome,
    ({ code }) => code,
  );
}

afterEach(() => vi.useRealTimers());

it("has a case for every error code that expo-iap defines", async () => {
  const { ErrorCode } = await import("expo-iap");

  expect(new Set(ERROR_CASES.map(([code]) => code))).toEqual(new Set(Object.values(ErrorCode)));
});

describe.each(PLATFORMS)("on %s", (platform) => {
  it.each(ERROR_CASES)("maps the purchase rejection %s to %s", async (code, expectedResult) => {
    const { billing, nativeModule } = createNativeStore(platform);
    nativeModule.requestPurchase.mockRejectedValue(buildEnvelopeError(code));

    expect(await getResult(billing.purchase(TIER_3_ID))).toBe(expectedResult);
  });

  // On iOS a query-product event belongs to a product query, as paymentDialog.test.js shows.
  const eventCases = ERROR_CASES.filter(([code]) => platform !== "ios" || code !== "query-product");

  it.each(eventCases)("maps the purchase error event %s to %s", async (code, expectedResult) => {
    const store = createNativeStore(platform);
    store.answerDialog("purchase-error", { code, message: "Store failure" });

    expect(await getResult(store.billing.purchase(TIER_3_ID))).toBe(expectedResult);
  });

  it("settles once when a failure is both emitted and rejected", async () => {
    const store = createNativeStore(platform);
    store.nativeModule.requestPurchase.mockImplementation(async () => {
      store.emitEvent("purchase-error", { code: "user-cancelled", productId: TIER_3_ID });
      throw buildEnvelopeError("user-cancelled");
    });

    expect(await getResult(store.billing.purchase(TIER_3_ID))).toBe("cancelled");
  });

  it("maps an error without a code to a refusal", async () => {
    const { billing, nativeModule } = createNativeStore(platform);
    nativeModule.initConnection.mockRejectedValue(new Error("Cannot find native module 'ExpoIap'"));

    expect(await getResult(billing.getProducts())).toBe("storeRefused");
  });

  it.each(["getProducts", "purchase", "restore"])(
    "fails %s offline without a store call",
    async (methodName) => {
      const { billing, nativeModule, network } = createNativeStore(platform);
      network.isInternetReachable = false;

      expect(await getResult(billing[methodName](TIER_3_ID))).toBe("storeUnreachable");
      expect(nativeModule.initConnection).not.toHaveBeenCalled();
    },
  );

  it.each([
    ["initConnection", 20_000],
    ["fetchProducts", 20_000],
    ["getAvailableItems", 20_000],
    ["requestPurchase", 300_000],
  ])("times out %s after %i ms", async (methodName, timeoutMs) => {
    vi.useFakeTimers();
    const { billing, nativeModule } = createNativeStore(platform);
    nativeModule[methodName].mockReturnValue(new Promise(() => {}));

    const result = getResult(billing.purchase(TIER_3_ID));
    await vi.advanceTimersByTimeAsync(timeoutMs);

    expect(await result).toBe("storeUnreachable");
  });

  it("reports a connection that resolves to false as unreachable", async () => {
    const { billing, nativeModule } = createNativeStore(platform);
    nativeModule.initConnection.mockResolvedValue(false);

    expect(await getResult(billing.getProducts())).toBe("storeUnreachable");
  });

  it("connects again after a failed connection", async () => {
    const { billing, nativeModule } = createNativeStore(platform);
    nativeModule.initConnection.mockRejectedValueOnce(buildCodedError("init-connection"));
    await getResult(billing.getProducts());

    expect((await billing.getProducts()).products).toHaveLength(6);
  });

  it("shares one connection between concurrent calls", async () => {
    const { billing, nativeModule } = createNativeStore(platform);

    await Promise.all([billing.getEntitlement(), billing.getProducts()]);

    expect(nativeModule.initConnection).toHaveBeenCalledOnce();
  });
});
