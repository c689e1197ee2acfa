export const A4_SIZE_PT = { width: 595, height: 842 };

/** The bottom margin holds the stamped footer. */
export const PAGE_MARGINS_PT = { top: 42, right: 42, bottom: 58, left: 42 };

/** Adds the margins as a CSS rule, for print engines that take them from the document. */
export function addPageMargins(documentHtml) {
  const { top, right, bottom, left } = PAGE_MARGINS_PT;
  const rule = `@page { margin: ${top}pt ${right}pt ${bottom}pt ${left}pt; }`;
  return documentHtml.replace("</head>", `<style>${rule}</style></head>`);
}
