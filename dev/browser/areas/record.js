import { browserFiles } from "../browserFiles";
import { browserPickers } from "../browserPickers";
import { browserSharing } from "../browserSharing";

export function createRecordStandIns() {
  return { files: browserFiles, pickers: browserPickers, sharing: browserSharing };
}
