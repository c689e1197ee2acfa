import BrowserHtmlPreview from "../BrowserHtmlPreview";
import { browserPrint } from "../browserPrint";

export function createReportStandIns() {
  return { print: browserPrint, HtmlPreview: BrowserHtmlPreview };
}
