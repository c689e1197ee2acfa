import { formatDay } from "@/src/lib/dates";
import { joinDetails, normalizeSearchText } from "@/src/lib/text";

import { PAGE_MARGINS_PT } from "./page";

const DRAFT_TEXT = "Draft for verification by the responsible officer. Prepared with Bedplate.";
const FONT_SIZE_PT = 8;
const MAX_SUBJECT_WIDTH_PT = 320;
/** Distances from the bottom edge of the page. */
const OFFSETS_PT = { rule: 46, firstLine: 35, secondLine: 24 };
const PAGES_PER_BATCH = 20;

/**
 * Returns `pdfBytes` with the draft notice, "Page n of m" and the name of `report` on every page.
 * They are stamped after printing, because iOS repeats no CSS footer. `onProgress(fraction)` follows
 * each batch of pages.
 */
export async function stampFooter(pdfBytes, { report, onProgress }) {
  const { title, subject, day } = report;
  // Loaded on first use, which keeps the library's evaluation out of the app's launch.
  const { PDFDocument, StandardFonts, grayscale } = require("@cantoo/pdf-lib");
  const pdf = await PDFDocument.load(pdfBytes, { updateMetadata: false });
  const font = pdf.embedStandardFont(StandardFonts.Helvetica);
  const reportLabel = joinDetails([findStampableSubject(report, font), title, formatDay(day)]);
  const pages = pdf.getPages();

  for (const [index, page] of pages.entries()) {
    if (index % PAGES_PER_BATCH === PAGES_PER_BATCH - 1) {
      onProgress?.(index / pages.length);
      await yieldToEventLoop();
    }
    const pageLabel = `Page ${index + 1} of ${pages.length}`;
    drawFooter(page, { font, color: grayscale(0.3), pageLabel, reportLabel });
  }

  pdf.setTitle(`${subject}: ${title}`);
  pdf.setCreator("Bedplate");
  // Object streams would be compressed in JavaScript, which is slow and saves little.
  return pdf.save({ useObjectStreams: false });
}

/**
 * A PDF standard font has only the letters of Windows-1252. Other Latin letters print as plain
 * capitals, and the IMO number stands for a name in another script.
 */
function findStampableSubject({ subject, imo }, font) {
  const codePoints = font.getCharacterSet();
  const name = [subject, normalizeSearchText(subject).toUpperCase()].find(
    (text) =>
      [...text].every((character) => codePoints.includes(character.codePointAt(0))) &&
      font.widthOfTextAtSize(text, FONT_SIZE_PT) <= MAX_SUBJECT_WIDTH_PT,
  );
  return name ?? (imo && `IMO ${imo}`);
}

function drawFooter(page, { font, color, pageLabel, reportLabel }) {
  const leftPt = PAGE_MARGINS_PT.left;
  const rightPt = page.getWidth() - PAGE_MARGINS_PT.right;
  const pageLabelWidthPt = font.widthOfTextAtSize(pageLabel, FONT_SIZE_PT);
  page.drawLine({
    start: { x: leftPt, y: OFFSETS_PT.rule },
    end: { x: rightPt, y: OFFSETS_PT.rule },
    thickness: 0.4,
    color,
  });
  page.setFont(font);
  page.setFontSize(FONT_SIZE_PT);
  page.setFontColor(color);
  page.drawText(DRAFT_TEXT, { x: leftPt, y: OFFSETS_PT.firstLine });
  page.drawText(pageLabel, { x: rightPt - pageLabelWidthPt, y: OFFSETS_PT.firstLine });
  page.drawText(reportLabel, { x: leftPt, y: OFFSETS_PT.secondLine });
}

function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
