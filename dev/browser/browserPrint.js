import { A4_SIZE_PT, PAGE_MARGINS_PT } from "@/src/reports/page";

import { browserFiles } from "./browserFiles";

const PX_PER_PT = 4 / 3;
const PIXEL_RATIO = 2;
const { top, right, bottom, left } = PAGE_MARGINS_PT;
const CONTENT_BOX_PT = {
  x: left,
  y: bottom,
  width: A4_SIZE_PT.width - left - right,
  height: A4_SIZE_PT.height - top - bottom,
};
const WIDTH_PX = Math.round(CONTENT_BOX_PT.width * PX_PER_PT);
const HEIGHT_PX = Math.round(CONTENT_BOX_PT.height * PX_PER_PT);
const COLUMN_STYLE = `padding: 0; width: ${WIDTH_PX}px; height: ${HEIGHT_PX}px; columns: ${WIDTH_PX}px; column-gap: 0; column-fill: auto`;

/**
 * A web page cannot print to a file. This stand-in breaks the document into page-sized CSS columns
 * and puts an image of each in a PDF, so its text cannot be selected as it can on a phone.
 */
export const browserPrint = {
  async printToFile(html) {
    const { PDFDocument } = require("@cantoo/pdf-lib");
    const { xhtml, pageCount } = await paginateDocument(html);
    const pdf = await PDFDocument.create();
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
      const image = await pdf.embedJpg(await renderPageImage(xhtml, pageIndex));
      pdf.addPage([A4_SIZE_PT.width, A4_SIZE_PT.height]).drawImage(image, CONTENT_BOX_PT);
    }
    const uri = browserFiles.getCacheUri("Print", `${crypto.randomUUID()}.pdf`);
    await browserFiles.writeBytes(uri, await pdf.save());
    return uri;
  },
};

async function paginateDocument(html) {
  const frame = Object.assign(document.createElement("iframe"), {
    sandbox: "allow-same-origin",
    srcdoc: html,
  });
  frame.style.cssText = "position: fixed; visibility: hidden";
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  const { body, documentElement } = frame.contentDocument;
  body.style.cssText = COLUMN_STYLE;
  const pageCount = Math.round(body.scrollWidth / WIDTH_PX);
  const xhtml = new XMLSerializer().serializeToString(documentElement);
  frame.remove();
  return { xhtml, pageCount };
}

async function renderPageImage(xhtml, pageIndex) {
  const offsetPx = pageIndex * WIDTH_PX;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${offsetPx} 0 ${WIDTH_PX} ${HEIGHT_PX}">
    <foreignObject width="${offsetPx + WIDTH_PX}" height="${HEIGHT_PX}" style="background: white">${xhtml}</foreignObject>
  </svg>`;
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();

  const size = { width: WIDTH_PX * PIXEL_RATIO, height: HEIGHT_PX * PIXEL_RATIO };
  const canvas = Object.assign(document.createElement("canvas"), size);
  canvas.getContext("2d").drawImage(image, 0, 0, size.width, size.height);
  return canvas.toDataURL("image/jpeg");
}
