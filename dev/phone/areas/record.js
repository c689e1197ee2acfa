import { createSimulatedNotifications } from "../../createSimulatedNotifications";

export function createRecordStandIns({ adapters, options }) {
  if (options.notifications !== "denied") return {};
  return {
    notifications: createSimulatedNotifications({ clock: adapters.clock, permission: "denied" }),
  };
}
