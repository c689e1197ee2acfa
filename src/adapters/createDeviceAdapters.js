import Constants from "expo-constants";

import { createStoreBilling } from "./billing/createStoreBilling";
import { coreAdapters } from "./coreAdapters";
import { datePicker } from "./datePicker";
import { fileChunks } from "./fileChunks";
import { files } from "./files";
import { fileViewer } from "./fileViewer";
import HtmlPreview from "./HtmlPreview";
import { createNotifications } from "./notifications";
import { pickers } from "./pickers";
import { print } from "./print";
import { sharing } from "./sharing";

export function createDeviceAdapters() {
  return {
    ...coreAdapters,
    billing: createStoreBilling({
      clock: coreAdapters.clock,
      androidPackageName: Constants.expoConfig.android?.package,
    }),
    datePicker,
    fileChunks,
    files,
    fileViewer,
    HtmlPreview,
    notifications: createNotifications(),
    pickers,
    print,
    sharing,
  };
}
