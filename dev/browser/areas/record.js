import { createSimulatedNotifications } from "../../createSimulatedNotifications";
import { browserFiles } from "../browserFiles";
import { browserFileViewer } from "../browserFileViewer";
import { browserPickers } from "../browserPickers";
import { browserSharing } from "../browserSharing";

export function createRecordStandIns({ adapters, options }) {
  return {
    files: browserFiles,
    pickers: browserPickers,
    sharing: browserSharing,
    fileViewer: browserFileViewer,
    notifications: createSimulatedNotifications({
      clock: adapters.clock,
      permission: options.notifications,
    }),
  };
}
