import { createTestFiles } from "../testFiles";
import { createTestPickers } from "../testPickers";
import { createTestSharing } from "../testSharing";

export function createRecordStandIns() {
  const files = createTestFiles();
  return { files, pickers: createTestPickers(files), sharing: createTestSharing() };
}
