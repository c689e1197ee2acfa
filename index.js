import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import App from "@/app/App";
import { createDeviceAdapters } from "@/src/adapters/createDeviceAdapters";

const adapters = createDeviceAdapters();

function Root() {
  return <App adapters={adapters} />;
}

preventAutoHideAsync();
registerRootComponent(Root);
