import { registerRootComponent } from "expo";
import { useEffect, useState } from "react";
import { Platform } from "react-native";

import App from "@/app/App";

import { prepareDatabase } from "./prepareDatabase";

// Loaded conditionally, because device libraries warn or throw when a browser imports them.
const { loadDevEnvironment } =
  Platform.OS === "web" ? require("./browser/environment") : require("./phone/environment");

async function prepareAdapters() {
  const { adapters, options } = await loadDevEnvironment();
  await prepareDatabase(adapters, options);
  return adapters;
}

// Once per process, because Android can mount the root again while the database is open.
const adaptersPromise = prepareAdapters();

function DevRoot() {
  const [adapters, setAdapters] = useState(null);

  useEffect(() => {
    adaptersPromise.then(setAdapters);
  }, []);

  return adapters ? <App adapters={adapters} /> : null;
}

registerRootComponent(DevRoot);
