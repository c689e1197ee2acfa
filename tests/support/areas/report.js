import { createTestPrint, TestHtmlPreview } from "../testPrint";

export function createReportStandIns({ adapters }) {
  return { print: createTestPrint(adapters.files), HtmlPreview: TestHtmlPreview };
}
