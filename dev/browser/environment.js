import "./phoneDefaults.css";

import { coreAdapters } from "@/src/adapters/coreAdapters";

import { createSimulatedNotifications } from "../createSimulatedNotifications";
import { createFakeBilling } from "../fakeBilling";
import { getStoreSettings, resolveOptions } from "../options";
import BrowserCalendar from "./BrowserCalendar";
import { browserFileChunks } from "./browserFileChunks";
import { browserFiles } from "./browserFiles";
import { browserFileViewer } from "./browserFileViewer";
import BrowserHtmlPreview from "./BrowserHtmlPreview";
import { browserPickers } from "./browserPickers";
import { browserPrint } from "./browserPrint";
import { browserSharing } from "./browserSharing";
import { browserSqlite } from "./browserSqlite";
import { browserSystem } from "./browserSystem";

/** Reads the dev options from the URL, and replaces the adapters that a browser cannot run. */
export async function loadDevEnvironment() {
  const url = new URL(window.location.href);
  const options = resolveOptions(Object.fromEntries(url.searchParams));
  url.searchParams.delete("data");
  window.history.replaceState(null, "", url);

  const adapters = {
    ...coreAdapters,
    billing: createFakeBilling(getStoreSettings(options)),
    datePicker: { Calendar: BrowserCalendar },
    fileChunks: browserFileChunks,
    files: browserFiles,
    fileViewer: browserFileViewer,
    haptics: { playLongPress() {} },
    HtmlPreview: BrowserHtmlPreview,
    notifications: createSimulatedNotifications({
      clock: coreAdapters.clock,
      permission: options.notifications,
    }),
    pickers: browserPickers,
    print: browserPrint,
    sharing: browserSharing,
    sqlite: browserSqlite,
    system: browserSystem,
  };
  return { adapters, options };
}
