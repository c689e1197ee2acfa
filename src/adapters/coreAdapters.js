import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { setBackgroundColorAsync } from "expo-system-ui";
import { AppState, BackHandler, Dimensions, PixelRatio } from "react-native";

import { clipboard } from "./clipboard";
import { clock } from "./clock";
import { computeSha256 } from "./computeSha256";
import { sqlite } from "./sqlite";

/** Each `subscribe` function returns a subscription with a `remove` method. */
export const coreAdapters = {
  sqlite,
  clipboard,
  clock,
  computeSha256,
  createId: randomUUID,
  appVersion: Constants.expoConfig.version,
  haptics: { playLongPress: () => impactAsync(ImpactFeedbackStyle.Medium) },
  system: {
    getFontScale: () => PixelRatio.getFontScale(),
    hideSplashScreen,
    setBackgroundColor: setBackgroundColorAsync,
    subscribeToBackButton: (listener) =>
      BackHandler.addEventListener("hardwareBackPress", listener),
    subscribeToFontScale: (listener) => Dimensions.addEventListener("change", listener),
    subscribeToForeground: (listener) =>
      AppState.addEventListener("change", (state) => {
        if (state === "active") listener();
      }),
  },
};
