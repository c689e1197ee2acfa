import { describe, expect, it } from "vitest";

import { ORB_PRODUCT_ID } from "@/src/lib/storeProducts";
import { createNativeStore, PLATFORMS } from "@/tests/support/billing/nativeStore";
import {
  buildEnvelopeError,
  buildOffer,
  buildProduct,
  TIER_3_ID,
} from "@/tests/support/billing/storePayloads";

describe.each(PLATFORMS)("on %s", (platform) => {
  it("returns a subscription's localized price and period", async () => {
    const { products } = await createNativeStore(platform).billing.getProducts();

    expect(products[0]).toEqual({
      id: "app.bedplate.vessels_3",
      displayPrice: "1,00 €",
      period: { count: 1, unit: "month" },
      isPending: false,
    });
  });

  it("returns the ORB purchase without a period", async () => {
    const { products } = await createNativeStore(platform).billing.getProducts();

    expect(products[5]).toMatchObject({ id: "app.bedplate.orb", period: null });
  });

  it("returns the entitlement with the products", async () => {
    const store = createNativeStore(platform);
    store.setOwnedPurchase(TIER_3_ID, { id: "1001" });

    expect((await store.billing.getProducts()).entitlement).toEqual({
      vesselLimit: 3,
      orbUnlocked: false,
      purchaseRef: "1001",
    });
  });

  it("reports an empty product list as a refusal", async () => {
    const { billing, nativeModule } = createNativeStore(platform);
    nativeModule.fetchProducts.mockResolvedValue([]);

    await expect(billing.getProducts()).rejects.toMatchObject({ code: "storeRefused" });
  });

  it("reports a failed product query as a connection error", async () => {
    const { billing, nativeModule } = createNativeStore(platform);
    nativeModule.fetchProducts.mockRejectedValue(buildEnvelopeError("query-product"));

    await expect(billing.getProducts()).rejects.toMatchObject({ code: "storeUnreachable" });
  });
});

describe("Google Play subscriptions", () => {
  async function findParsedTier(overrides) {
    const { billing, nativeModule } = createNativeStore("android");
    nativeModule.fetchProducts.mockResolvedValue([
      { ...buildProduct("android", TIER_3_ID), ...overrides },
      buildProduct("android", ORB_PRODUCT_ID),
    ]);
    return (await billing.getProducts()).products.find(({ id }) => id === TIER_3_ID);
  }

  it.each(["not-found", "no-offers-available", "unknown"])(
    "omits a product with status %s",
    async (productStatusAndroid) => {
      expect(await findParsedTier({ productStatusAndroid })).toBeUndefined();
    },
  );

  it("omits a product that has only a prepaid plan", async () => {
    const subscriptionOffers = [buildOffer("prepaid", [["1,00 €", "P1M", 3]])];

    expect(await findParsedTier({ subscriptionOffers })).toBeUndefined();
  });

  it("takes the base plan's price and not a trial's", async () => {
    const subscriptionOffers = [
      buildOffer("trial", [
        ["Free", "P1W", 2],
        ["2,00 €", "P1M", 1],
      ]),
      buildOffer("base", [["2,00 €", "P1M", 1]]),
    ];

    const product = await findParsedTier({ displayPrice: "Free", subscriptionOffers });

    expect(product.displayPrice).toBe("2,00 €");
  });

  it.each([
    ["P4W", { count: 4, unit: "week" }],
    ["P6M", { count: 6, unit: "month" }],
    ["P1Y", { count: 1, unit: "year" }],
  ])("parses billingPeriod %s", async (billingPeriod, expectedPeriod) => {
    const subscriptionOffers = [buildOffer("base", [["1,00 €", billingPeriod, 1]])];

    expect((await findParsedTier({ subscriptionOffers })).period).toEqual(expectedPeriod);
  });
});
