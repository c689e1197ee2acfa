import { describe, expect, it } from "vitest";

import { ORB_PRODUCT_ID } from "@/src/lib/storeProducts";
import { createNativeStore, PLATFORMS } from "@/tests/support/billing/nativeStore";
import { buildCodedError, TIER_3_ID, TIER_10_ID } from "@/tests/support/billing/storePayloads";

const PAST_MS = Date.parse("2027-03-01T00:00:00Z");
const FUTURE_MS = Date.parse("2027-04-01T00:00:00Z");

describe.each(PLATFORMS)("on %s", (platform) => {
  it("restores the highest tier and the ORB purchase", async () => {
    const store = createNativeStore(platform);
    const purchases = [TIER_10_ID, ORB_PRODUCT_ID, TIER_3_ID].map((id) => store.buildPurchase(id));
    store.nativeModule.getAvailableItems.mockResolvedValue(purchases);

    expect(await store.billing.restore()).toMatchObject({
      outcome: "restored",
      entitlement: { vesselLimit: 10, orbUnlocked: true },
    });
  });

  it.each([[null], [[{ id: "incomplete" }]]])(
    "rejects the malformed purchase list %j",
    async (value) => {
      const { billing, nativeModule } = createNativeStore(platform);
      nativeModule.getAvailableItems.mockResolvedValue(value);

      await expect(billing.getEntitlement()).rejects.toMatchObject({ code: "storeRefused" });
    },
  );

  it.each([
    [true, true],
    [false, false],
    [undefined, false],
  ])(
    "with isInternetReachable %s reports isConclusive %s",
    async (isInternetReachable, expected) => {
      const { billing, network } = createNativeStore(platform);
      network.isInternetReachable = isInternetReachable;

      expect((await billing.getEntitlement()).isConclusive).toBe(expected);
    },
  );
});

it.each([
  ["android", { purchaseState: "pending" }],
  ["android", { purchaseState: "unknown" }],
  ["android", { isSuspendedAndroid: true }],
  ["ios", { expirationDateIOS: PAST_MS }],
  ["ios", { revocationDateIOS: PAST_MS }],
  ["ios", { isUpgradedIOS: true }],
])("on %s grants nothing for a purchase with %j", async (platform, overrides) => {
  const store = createNativeStore(platform);
  store.setOwnedPurchase(TIER_3_ID, overrides);

  expect((await store.billing.getEntitlement()).entitlement.vesselLimit).toBe(1);
});

describe("on the App Store", () => {
  it("grants a subscription that expires in the future", async () => {
    const store = createNativeStore("ios");
    store.setOwnedPurchase(TIER_3_ID, { expirationDateIOS: FUTURE_MS });

    expect((await store.billing.getEntitlement()).entitlement.vesselLimit).toBe(3);
  });

  it.each([
    [{ willAutoRenew: true }, false],
    [{ willAutoRenew: true, isInBillingRetry: true, gracePeriodExpirationDate: FUTURE_MS }, false],
    [{ willAutoRenew: true, isInBillingRetry: true, gracePeriodExpirationDate: PAST_MS }, true],
    [{ willAutoRenew: true, expirationReason: "2" }, true],
    [{ willAutoRenew: false }, true],
    [null, true],
  ])(
    "with renewalInfo %j reports an absence with isConclusive %s",
    async (renewalInfo, expected) => {
      const { billing, nativeModule } = createNativeStore("ios");
      nativeModule.subscriptionStatusIOS.mockResolvedValue([{ state: "expired", renewalInfo }]);

      expect((await billing.getEntitlement()).isConclusive).toBe(expected);
    },
  );

  it("reports an absence as inconclusive when the status query fails", async () => {
    const { billing, nativeModule } = createNativeStore("ios");
    nativeModule.subscriptionStatusIOS.mockRejectedValue(buildCodedError("service-error"));

    expect((await billing.getEntitlement()).isConclusive).toBe(false);
  });

  it("does not sync in a background refresh, which could prompt for sign-in", async () => {
    const { billing, nativeModule } = createNativeStore("ios");

    await billing.getEntitlement();

    expect(nativeModule.syncIOS).not.toHaveBeenCalled();
  });

  it("reports a sync that resolves to false as unreachable", async () => {
    const { billing, nativeModule } = createNativeStore("ios");
    nativeModule.syncIOS.mockResolvedValue(false);

    await expect(billing.restore()).rejects.toMatchObject({ code: "storeUnreachable" });
  });

  it("reports a cancelled sign-in as an inconclusive restore", async () => {
    const { billing, nativeModule } = createNativeStore("ios");
    nativeModule.syncIOS.mockRejectedValue(buildCodedError("user-cancelled"));

    expect(await billing.restore()).toMatchObject({ outcome: "cancelled", isConclusive: false });
  });
});
