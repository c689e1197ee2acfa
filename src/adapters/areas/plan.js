import Constants from "expo-constants";

import { createStoreBilling } from "../billing/createStoreBilling";

export function createPlanAdapters({ adapters }) {
  return {
    billing: createStoreBilling({
      clock: adapters.clock,
      androidPackageName: Constants.expoConfig.android?.package,
    }),
  };
}
