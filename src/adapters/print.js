import { printToFileAsync } from "expo-print";
import { Platform } from "react-native";

import { A4_SIZE_PT, addPageMargins, PAGE_MARGINS_PT } from "@/src/reports/page";

export const print = {
  /** Prints `html` on A4 and returns the URI of a PDF in the cache directory. */
  async printToFile(html) {
    // iOS takes margins as an option and Android only from CSS. Without textZoom, Android scales the
    // printed text with the system font size.
    const options =
      Platform.OS === "ios"
        ? { html, margins: PAGE_MARGINS_PT }
        : { html: addPageMargins(html), textZoom: 100 };
    const { uri } = await printToFileAsync({ ...A4_SIZE_PT, ...options });
    return uri;
  },
};
