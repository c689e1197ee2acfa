import { replaceEqualDeep } from "@tanstack/react-query";
import { createStore } from "zustand";

import { getToday } from "@/src/lib/timeZones";

/** Creates the store of the values that most screens need without waiting for a query. */
export async function createAppStore({ services, clock }) {
  function readClock() {
    return { today: getToday(clock), timeZone: clock.getTimeZone() };
  }

  async function readStoredState() {
    return {
      activeVessel: await services.vessels.getActiveVessel(),
      entitlement: await services.entitlement.getEntitlement(),
      appearance: (await services.settings.getSetting("appearance")) ?? "system",
      hasSeenWelcome: (await services.settings.getSetting("hasSeenWelcome")) ?? false,
    };
  }

  const initialState = await readStoredState();
  return createStore((setState) => {
    // Unchanged values keep their identity, so their subscribers do not render again.
    function mergeState(changes) {
      setState((state) => replaceEqualDeep(state, { ...state, ...changes }));
    }

    return {
      ...initialState,
      ...readClock(),
      reloadClock: () => mergeState(readClock()),
      reloadStoredState: async () => mergeState(await readStoredState()),
    };
  });
}
