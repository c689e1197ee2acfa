import { createContext } from "react";

/** Holds `openSheet({ title, subtitle, renderContent })`. Screens use it through useSheets. */
export const SheetContext = createContext(null);
