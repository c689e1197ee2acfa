import { createSimulatedNotifications } from "@/dev/createSimulatedNotifications";

import { createTestFiles } from "../testFiles";
import { createTestFileViewer } from "../testFileViewer";
import { createTestPickers } from "../testPickers";
import { createTestSharing } from "../testSharing";

export function createRecordStandIns({ adapters }) {
  const files = createTestFiles();
  return {
    files,
    pickers: createTestPickers(files),
    sharing: createTestSharing(),
    fileViewer: createTestFileViewer(),
    notifications: createSimulatedNotifications({
      clock: adapters.clock,
      platform: process.env.EXPO_OS,
    }),
  };
}
