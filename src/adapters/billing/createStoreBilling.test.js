import { describe, expect, it, vi } from "vitest";

import { addCalendarDays } from "@/src/lib/dates";
import { ORB_PRODUCT_ID } from "@/src/lib/storeProducts";
import {
  createNativeStore,
  createNativeStoreWorkspace,
  PLATFORMS,
} from "@/tests/support/billing/nativeStore";
import { buildCodedError, TIER_5_ID, TIER_10_ID } from "@/tests/support/billing/storePayloads";
import { TODAY } from "@/tests/support/testDevice";
import { failStatements } from "@/tests/support/testWorkspace";

async function createSubscribedWorkspace(platform) {
  const workspace = await createNativeStoreWorkspace(platform);
  const { store, service } = workspace;
  store.answerDialog("purchase-updated", store.buildPurchase(TIER_5_ID));
  await service.purchaseProduct(TIER_5_ID);
  return workspace;
}

async function refreshDaily({ store, service }, dayCount) {
  for (let dayIndex = 1; dayIndex <= dayCount; dayIndex += 1) {
    store.clock.setNow(`${addCalendarDays(TODAY, dayIndex)}T10:00:00Z`);
    await service.refreshEntitlement();
  }
}

describe.each(PLATFORMS)("on %s", (platform) => {
  it("finishes a purchase once", async () => {
    const { store, service } = await createSubscribedWorkspace(platform);

    await service.refreshEntitlement();

    expect(store.finishMock).toHaveBeenCalledOnce();
  });

  it("finishes a purchase only after its entitlement is stored", async () => {
    const workspace = await createNativeStoreWorkspace(platform);
    const { store, service } = workspace;
    store.answerDialog("purchase-updated", store.buildPurchase(TIER_5_ID));
    failStatements(workspace, /UPDATE/);
    await expect(service.purchaseProduct(TIER_5_ID)).rejects.toThrow("disk is full");
    expect(store.finishMock).not.toHaveBeenCalled();

    workspace.adapters.sqlite.onStatement = null;
    await service.refreshEntitlement();

    expect(store.finishMock).toHaveBeenCalledOnce();
  });

  it("keeps a purchase whose finish call fails", async () => {
    const { store, service } = await createNativeStoreWorkspace(platform);
    store.answerDialog("purchase-updated", store.buildPurchase(TIER_5_ID));
    store.finishMock.mockRejectedValue(buildCodedError("service-error"));

    await service.purchaseProduct(TIER_5_ID);

    expect((await service.getEntitlement()).vesselLimit).toBe(5);
  });

  it("grants and finishes a purchase that completed while the app was closed", async () => {
    const { store, service } = await createNativeStoreWorkspace(platform);
    store.nativeModule.initConnection.mockImplementation(async () => {
      store.emitEvent("purchase-updated", store.buildPurchase(ORB_PRODUCT_ID));
      return true;
    });

    await service.refreshEntitlement();

    expect((await service.getEntitlement()).orbUnlocked).toBe(true);
    expect(store.finishMock).toHaveBeenCalledOnce();
  });

  it("notifies subscribers of a purchase outside any dialog", async () => {
    const store = createNativeStore(platform);
    const listener = vi.fn();
    store.billing.subscribeToPurchases(listener);
    await store.billing.getEntitlement();

    store.emitEvent("purchase-updated", store.buildPurchase(TIER_5_ID));

    expect(listener).toHaveBeenCalledOnce();
  });

  it("starts no grace period while the account's list lags a new purchase", async () => {
    const { service } = await createSubscribedWorkspace(platform);

    await service.refreshEntitlement();

    expect(await service.getEntitlement()).toMatchObject({ vesselLimit: 5, missingSince: null });
  });

  it("lapses after daily online refreshes without the subscription", async () => {
    const workspace = await createSubscribedWorkspace(platform);

    await refreshDaily(workspace, 4);

    expect((await workspace.service.getEntitlement()).vesselLimit).toBe(1);
  });

  it("changes no entitlement during 60 days offline with an empty purchase list", async () => {
    const workspace = await createSubscribedWorkspace(platform);
    const entitlementInPort = await workspace.service.getEntitlement();
    workspace.store.network.isInternetReachable = false;

    await refreshDaily(workspace, 60);

    expect(await workspace.service.getEntitlement()).toEqual(entitlementInPort);
  });
});

it("on ios changes no entitlement during 60 days on Wi-Fi without internet", async () => {
  const workspace = await createSubscribedWorkspace("ios");
  const entitlementInPort = await workspace.service.getEntitlement();
  workspace.store.nativeModule.subscriptionStatusIOS.mockResolvedValue([
    { state: "subscribed", renewalInfo: { willAutoRenew: true } },
  ]);

  await refreshDaily(workspace, 60);

  expect(await workspace.service.getEntitlement()).toEqual(entitlementInPort);
});

it("on android repeats an acknowledgement on each refresh until the account shows it", async () => {
  const workspace = await createNativeStoreWorkspace("android");
  workspace.store.setOwnedPurchase(TIER_5_ID, { isAcknowledgedAndroid: false });
  await refreshDaily(workspace, 2);

  workspace.store.setOwnedPurchase(TIER_5_ID, { isAcknowledgedAndroid: true });
  await workspace.service.refreshEntitlement();

  expect(workspace.store.finishMock).toHaveBeenCalledTimes(2);
});

it("on android replaces a new subscription that the account's list still omits", async () => {
  const { store, service } = await createSubscribedWorkspace("android");
  store.answerDialog("purchase-updated", store.buildPurchase(TIER_10_ID));

  await service.purchaseProduct(TIER_10_ID);

  expect(store.nativeModule.requestPurchase.mock.lastCall[0]).toMatchObject({
    subscriptionProductReplacementParams: { oldProductId: TIER_5_ID },
  });
});

it("on android opens the subscription's own settings page", async () => {
  const { billing, nativeModule } = createNativeStore("android");

  await billing.openSubscriptionSettings(TIER_5_ID);

  expect(nativeModule.deepLinkToSubscriptionsAndroid).toHaveBeenCalledWith({
    skuAndroid: "app.bedplate.vessels_5",
    packageNameAndroid: "app.bedplate",
  });
});

it("on ios opens the account's subscription settings", async () => {
  const { billing, nativeModule } = createNativeStore("ios");

  await billing.openSubscriptionSettings(TIER_5_ID);

  expect(nativeModule.openURL).toHaveBeenCalledWith("https://apps.apple.com/account/subscriptions");
});
