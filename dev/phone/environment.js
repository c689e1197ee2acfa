import { Storage } from "expo-sqlite/kv-store";
import { DevSettings } from "react-native";

import { createDeviceAdapters } from "@/src/adapters/createDeviceAdapters";

import { createSimulatedNotifications } from "../createSimulatedNotifications";
import { createFakeBilling } from "../fakeBilling";
import { DEV_OPTIONS, getStoreSettings, resolveOptions } from "../options";

const STORAGE_KEY = "devOptions";

/** Adds the dev options to the dev menu, and uses the real adapters except where an option applies. */
export async function loadDevEnvironment() {
  const options = resolveOptions(JSON.parse(await Storage.getItem(STORAGE_KEY)) ?? {});
  const nextOptions = { ...options, data: "keep" };
  await Storage.setItem(STORAGE_KEY, JSON.stringify(nextOptions));
  addMenuItems(nextOptions);

  const adapters = createDeviceAdapters();
  adapters.billing = createFakeBilling(getStoreSettings(options));
  if (options.notifications === "denied") {
    const { clock } = adapters;
    adapters.notifications = createSimulatedNotifications({ clock, permission: "denied" });
  }
  return { adapters, options };
}

function addMenuItems(options) {
  for (const [name, values] of Object.entries(DEV_OPTIONS)) {
    for (const value of values.filter((candidate) => candidate !== options[name])) {
      DevSettings.addMenuItem(`Set ${name}: ${value}`, async () => {
        await Storage.setItem(STORAGE_KEY, JSON.stringify({ ...options, [name]: value }));
        DevSettings.reload();
      });
    }
  }
}
