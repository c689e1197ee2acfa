import { coreAdapters } from "@/src/adapters/coreAdapters";

import { resolveOptions } from "../options";
import { createBackupStandIns } from "./areas/backup";
import { createPlanStandIns } from "./areas/plan";
import { createRecordStandIns } from "./areas/record";
import { createReportStandIns } from "./areas/report";
import { createTableImportStandIns } from "./areas/tableImport";
import BrowserCalendar from "./BrowserCalendar";

/** Reads the dev options from the URL, and replaces the adapters that a browser cannot run. */
export async function loadDevEnvironment() {
  const url = new URL(window.location.href);
  const options = resolveOptions(Object.fromEntries(url.searchParams));
  url.searchParams.delete("data");
  window.history.replaceState(null, "", url);

  const adapters = {
    ...coreAdapters,
    haptics: { playLongPress() {} },
    system: { ...coreAdapters.system, subscribeToBackButton: subscribeToEscapeKey },
    datePicker: { Calendar: BrowserCalendar },
  };
  Object.assign(adapters, createRecordStandIns({ adapters, options }));
  Object.assign(adapters, createReportStandIns({ adapters, options }));
  Object.assign(adapters, createPlanStandIns({ adapters, options }));
  Object.assign(adapters, createTableImportStandIns({ adapters, options }));
  Object.assign(adapters, createBackupStandIns({ adapters, options }));
  return { adapters, options };
}

function subscribeToEscapeKey(listener) {
  function handleKeyUp(event) {
    if (event.key === "Escape") listener();
  }
  window.addEventListener("keyup", handleKeyUp);
  return { remove: () => window.removeEventListener("keyup", handleKeyUp) };
}
