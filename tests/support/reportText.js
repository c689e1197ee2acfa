import { decodePDFRawStream, PDFDocument } from "@cantoo/pdf-lib";

/** Returns the text of a report's body with single spaces between elements. Entities stay encoded. */
export function extractBodyText(html) {
  const body = html.slice(html.indexOf("<body>"));
  return body
    .replace(/<[^>]*>/g, " ")
    .replace(/\s+/g, " ")
    .trim();
}

/**
 * Returns the strings that each page draws in a standard font, which only the footer step uses. A
 * print engine embeds its fonts, and names them differently.
 */
export async function readStampedTexts(pdfBytes) {
  const pdf = await PDFDocument.load(pdfBytes);
  return pdf.getPages().map((page) => {
    const operators = readPageOperators(page);
    const matches = operators.matchAll(/\/Helvetica\S* \d+ Tf[^<]*<([\dA-F]+)> Tj/g);
    return [...matches].map(([, hexText]) => Buffer.from(hexText, "hex").toString("latin1"));
  });
}

function readPageOperators(page) {
  const streamRefs = page.node.Contents().asArray();
  const chunks = streamRefs.map((ref) => decodePDFRawStream(page.doc.context.lookup(ref)).decode());
  return Buffer.concat(chunks).toString("latin1");
}
