import { randomUUID } from "node:crypto";

import { createElement } from "react";

import { A4_SIZE_PT } from "@/src/reports/page";

import { writeTestFile } from "./testFiles";

/**
 * The print adapter. `printedDocuments` records each HTML text. Replace `renderPdf(html)`, which
 * gives two blank pages, to use a real print engine or to inject a fault.
 */
export function createTestPrint(files) {
  const print = {
    printedDocuments: [],
    renderPdf: () => createBlankPdf(2),
    async printToFile(html) {
      print.printedDocuments.push(html);
      const uri = files.getCacheUri("Print", `${randomUUID()}.pdf`);
      writeTestFile(uri, await print.renderPdf(html));
      return uri;
    },
  };
  return print;
}

export async function createBlankPdf(pageCount) {
  // Loaded on first use, so that tests without a PDF do not load the library.
  const { PDFDocument } = require("@cantoo/pdf-lib");
  const pdf = await PDFDocument.create();
  for (let index = 0; index < pageCount; index += 1)
    pdf.addPage([A4_SIZE_PT.width, A4_SIZE_PT.height]);
  return pdf.save({ useObjectStreams: false });
}

/** The HtmlPreview adapter. A test finds it by its label and reads its `html` prop. */
export function TestHtmlPreview({ html, label }) {
  return createElement("HtmlPreview", { "aria-label": label, html });
}
