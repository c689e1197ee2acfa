import { EventEmitter } from "node:events";

import { vi } from "vitest";

import { createStoreBilling } from "@/src/adapters/billing/createStoreBilling";
import { PRODUCT_IDS } from "@/src/lib/storeProducts";

import { createTestClock } from "../testDevice";
import { createTestWorkspace } from "../testWorkspace";
import { buildProduct, buildPurchase } from "./storePayloads";

const device = vi.hoisted(() => ({ Platform: {}, nativeModule: {}, network: {} }));

// Only the native side is replaced, so expo-iap's own validation and error mapping run.
vi.mock("react-native", () => ({
  Platform: device.Platform,
  Linking: { openURL: (url) => device.nativeModule.openURL(url) },
}));
vi.mock("expo-modules-core", () => ({ requireNativeModule: () => device.nativeModule }));
vi.mock("expo-network", () => ({ getNetworkStateAsync: async () => device.network }));

export const PLATFORMS = ["ios", "android"];

/** The store adapter on a mocked native module: online, with every product on sale and none owned. */
export function createNativeStore(platform) {
  const emitter = new EventEmitter();
  const clock = createTestClock();
  device.Platform.OS = platform;
  device.network.isInternetReachable = true;
  const nativeModule = Object.assign(device.nativeModule, {
    addListener(eventName, listener) {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
    initConnection: vi.fn(async () => true),
    fetchProducts: vi.fn(async () => PRODUCT_IDS.map((id) => buildProduct(platform, id))),
    getAvailableItems: vi.fn(async () => []),
    requestPurchase: vi.fn(async () => []),
    finishTransaction: vi.fn(async () => true),
    acknowledgePurchaseAndroid: vi.fn(async () => ({ responseCode: 0 })),
    syncIOS: vi.fn(async () => true),
    subscriptionStatusIOS: vi.fn(async () => []),
    deepLinkToSubscriptionsAndroid: vi.fn(async () => null),
    openURL: vi.fn(async () => {}),
  });

  /** Makes the payment dialog emit `payload` as `eventName` and resolve with no purchase. */
  function answerDialog(eventName, payload) {
    nativeModule.requestPurchase.mockImplementation(async () => {
      emitter.emit(eventName, payload);
      return platform === "ios" ? null : [];
    });
  }

  return {
    billing: createStoreBilling({ clock, androidPackageName: "app.bedplate" }),
    clock,
    nativeModule,
    network: device.network,
    finishMock:
      nativeModule[platform === "ios" ? "finishTransaction" : "acknowledgePurchaseAndroid"],
    answerDialog,
    emitEvent: (eventName, payload) => emitter.emit(eventName, payload),
    buildPurchase: (productId, overrides) => buildPurchase(platform, productId, overrides),
    setOwnedPurchase: (productId, overrides) =>
      nativeModule.getAvailableItems.mockResolvedValue([
        buildPurchase(platform, productId, overrides),
      ]),
  };
}

/** A test workspace whose entitlement service runs on the store adapter. */
export async function createNativeStoreWorkspace(platform) {
  const store = createNativeStore(platform);
  const workspace = await createTestWorkspace({ billing: store.billing, clock: store.clock });
  return { ...workspace, store, service: workspace.services.entitlement };
}
