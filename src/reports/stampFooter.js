import { PAGE_MARGINS_PT } from "./page";

/** Fixed text only: the PDF standard fonts cannot encode letters outside Windows-1252. */
const FOOTER_TEXT = "Draft for verification by the responsible officer. Prepared with Bedplate.";
const FONT_SIZE_PT = 8;
const BASELINE_PT = 30;
const RULE_HEIGHT_PT = 42;
const PAGES_PER_BATCH = 20;

/**
 * Returns `pdfBytes` with the draft footer and "Page n of m" on every page. They are stamped after
 * printing, because iOS repeats no CSS footer. `onProgress(fraction)` follows each batch of pages.
 */
export async function stampFooter(pdfBytes, { title, onProgress }) {
  // Loaded on first use, which keeps the library's evaluation out of the app's launch.
  const { PDFDocument, StandardFonts, grayscale } = require("@cantoo/pdf-lib");
  const pdf = await PDFDocument.load(pdfBytes, { updateMetadata: false });
  const font = pdf.embedStandardFont(StandardFonts.Helvetica);
  const pages = pdf.getPages();

  for (const [index, page] of pages.entries()) {
    if (index % PAGES_PER_BATCH === PAGES_PER_BATCH - 1) {
      onProgress?.(index / pages.length);
      await yieldToEventLoop();
    }
    drawFooter(page, {
      font,
      color: grayscale(0.3),
      pageLabel: `Page ${index + 1} of ${pages.length}`,
    });
  }

  pdf.setTitle(title);
  pdf.setCreator("Bedplate");
  // Object streams would be compressed in JavaScript, which is slow and saves little.
  return pdf.save({ useObjectStreams: false });
}

function drawFooter(page, { font, color, pageLabel }) {
  const leftPt = PAGE_MARGINS_PT.left;
  const rightPt = page.getWidth() - PAGE_MARGINS_PT.right;
  const textOptions = { y: BASELINE_PT, size: FONT_SIZE_PT, color };
  page.drawLine({
    start: { x: leftPt, y: RULE_HEIGHT_PT },
    end: { x: rightPt, y: RULE_HEIGHT_PT },
    thickness: 0.4,
    color,
  });
  page.setFont(font);
  page.drawText(FOOTER_TEXT, { ...textOptions, x: leftPt });
  page.drawText(pageLabel, {
    ...textOptions,
    x: rightPt - font.widthOfTextAtSize(pageLabel, FONT_SIZE_PT),
  });
}

function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
