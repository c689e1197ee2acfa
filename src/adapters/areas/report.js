import HtmlPreview from "../HtmlPreview";
import { print } from "../print";

export function createReportAdapters() {
  return { print, HtmlPreview };
}
