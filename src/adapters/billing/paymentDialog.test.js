import { describe, expect, it } from "vitest";

import { ORB_PRODUCT_ID } from "@/src/lib/storeProducts";
import { createNativeStore, PLATFORMS } from "@/tests/support/billing/nativeStore";
import {
  buildCodedError,
  TIER_3_ID,
  TIER_5_ID,
  TIER_10_ID,
} from "@/tests/support/billing/storePayloads";

describe.each(PLATFORMS)("on %s", (platform) => {
  it("grants a purchase that arrives as an event", async () => {
    const store = createNativeStore(platform);
    store.answerDialog("purchase-updated", store.buildPurchase(TIER_5_ID));

    const response = await store.billing.purchase(TIER_5_ID);

    expect(response).toMatchObject({ outcome: "purchased", entitlement: { vesselLimit: 5 } });
  });

  it("grants a purchase that arrives as the call's value", async () => {
    const store = createNativeStore(platform);
    const purchase = store.buildPurchase(ORB_PRODUCT_ID);
    store.nativeModule.requestPurchase.mockResolvedValue(
      platform === "ios" ? purchase : [purchase],
    );

    const response = await store.billing.purchase(ORB_PRODUCT_ID);

    expect(response).toMatchObject({ outcome: "purchased", entitlement: { orbUnlocked: true } });
  });

  it("refuses a purchase whose state is unknown", async () => {
    const store = createNativeStore(platform);
    store.answerDialog(
      "purchase-updated",
      store.buildPurchase(TIER_5_ID, { purchaseState: "unknown" }),
    );

    await expect(store.billing.purchase(TIER_5_ID)).rejects.toThrow("reason unconfirmed");
  });

  it("opens no dialog for a product that the account owns", async () => {
    const store = createNativeStore(platform);
    store.setOwnedPurchase(ORB_PRODUCT_ID);

    expect((await store.billing.purchase(ORB_PRODUCT_ID)).outcome).toBe("purchased");
    expect(store.nativeModule.requestPurchase).not.toHaveBeenCalled();
  });

  it("reads the account again after already-owned", async () => {
    const store = createNativeStore(platform);
    store.setOwnedPurchase(ORB_PRODUCT_ID);
    store.nativeModule.getAvailableItems.mockResolvedValueOnce([]);
    store.answerDialog("purchase-error", { code: "already-owned" });

    expect((await store.billing.purchase(ORB_PRODUCT_ID)).entitlement.orbUnlocked).toBe(true);
  });

  it("ignores the events of other products while the dialog is open", async () => {
    const store = createNativeStore(platform);
    store.nativeModule.requestPurchase.mockImplementation(async () => {
      store.emitEvent("purchase-updated", store.buildPurchase(TIER_3_ID));
      store.emitEvent("purchase-error", { code: "purchase-error", productId: TIER_5_ID });
      return [store.buildPurchase(ORB_PRODUCT_ID)];
    });

    expect((await store.billing.purchase(ORB_PRODUCT_ID)).outcome).toBe("purchased");
  });

  it("keeps the old tier after a downgrade is scheduled", async () => {
    const store = createNativeStore(platform);
    store.setOwnedPurchase(TIER_5_ID);
    store.nativeModule.requestPurchase.mockResolvedValue([store.buildPurchase(TIER_5_ID)]);

    const response = await store.billing.purchase(TIER_3_ID);

    expect(response).toMatchObject({ outcome: "scheduled", entitlement: { vesselLimit: 5 } });
  });
});

describe("on the App Store", () => {
  it("ignores the error event of a concurrent product query", async () => {
    const store = createNativeStore("ios");
    store.nativeModule.requestPurchase.mockImplementation(async () => {
      store.emitEvent("purchase-error", { code: "query-product" });
      return store.buildPurchase(TIER_3_ID);
    });

    expect((await store.billing.purchase(TIER_3_ID)).outcome).toBe("purchased");
  });

  it("marks a deferred payment as pending until its purchase arrives", async () => {
    const store = createNativeStore("ios");
    store.answerDialog("purchase-error", { code: "deferred-payment", productId: TIER_3_ID });
    await store.billing.purchase(TIER_3_ID);
    expect((await store.billing.getProducts()).products[0].isPending).toBe(true);

    store.emitEvent("purchase-updated", store.buildPurchase(TIER_3_ID));

    expect((await store.billing.getProducts()).products[0].isPending).toBe(false);
  });
});

describe("on Google Play", () => {
  it("neither grants nor finishes a pending purchase", async () => {
    const store = createNativeStore("android");
    const overrides = { purchaseState: "pending", isAcknowledgedAndroid: false };
    store.answerDialog("purchase-updated", store.buildPurchase(TIER_3_ID, overrides));

    expect(await store.billing.purchase(TIER_3_ID)).toMatchObject({
      outcome: "pending",
      entitlement: { vesselLimit: 1 },
      unfinishedPurchases: [],
    });
  });

  it("marks a product as pending when the account lists a pending purchase", async () => {
    const store = createNativeStore("android");
    store.setOwnedPurchase(TIER_3_ID, { purchaseState: "pending" });

    expect((await store.billing.getProducts()).products[0].isPending).toBe(true);
  });

  it.each([
    [TIER_10_ID, "with-time-proration"],
    [TIER_3_ID, "deferred"],
  ])("replaces the 5-vessel tier with %s in mode %s", async (productId, replacementMode) => {
    const store = createNativeStore("android");
    store.setOwnedPurchase(TIER_5_ID);
    store.answerDialog("purchase-error", { code: "user-cancelled" });

    await store.billing.purchase(productId);

    expect(store.nativeModule.requestPurchase.mock.lastCall[0]).toMatchObject({
      type: "subs",
      skus: [productId],
      subscriptionOffers: [{ sku: productId, offerToken: "base" }],
      purchaseToken: "token:app.bedplate.vessels_5",
      subscriptionProductReplacementParams: { oldProductId: TIER_5_ID, replacementMode },
    });
  });

  it("opens no dialog when the current subscription cannot be read", async () => {
    const { billing, nativeModule } = createNativeStore("android");
    nativeModule.getAvailableItems.mockRejectedValue(buildCodedError("service-error"));

    await expect(billing.purchase(TIER_10_ID)).rejects.toMatchObject({ code: "storeUnreachable" });
    expect(nativeModule.requestPurchase).not.toHaveBeenCalled();
  });
});
