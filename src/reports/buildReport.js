import { VERIFICATION_NOTICE } from "@/src/lib/notices";

import { renderFacts, renderRemark } from "./blocks";
import { html } from "./html";
import { STYLESHEET } from "./stylesheet";
import { TABLE_STYLESHEET } from "./tableStylesheet";

/** The printable width of A4 plus the screen padding, so the preview wraps lines as the PDF does. */
export const PREVIEW_WIDTH_PX = 745;

/**
 * Returns a report, `{ title, subject, imo, day, html }`, for ReportPreview and the pdfs service.
 *
 * The title block shows `title` (the kind of document), `subject` (the vessel or person) and
 * optionally `subtitle`, `facts` (see renderFacts) and `remark`. `subject`, `title` and `day` name
 * the file. A vessel's `imo` is for the footer.
 *
 * Each of `sections` is `{ heading, lead?, content, isUnbroken? }`; they are numbered when there are
 * several, and an unbroken one stays on one page.
 */
export function buildReport({
  title,
  subject,
  imo,
  subtitle,
  day,
  facts = [],
  remark,
  notice = VERIFICATION_NOTICE,
  sections,
}) {
  const markup = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=${PREVIEW_WIDTH_PX}" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <title>${subject}: ${title}</title>
        ${[STYLESHEET, TABLE_STYLESHEET]}
      </head>
      <body>
        <header>
          <div class="masthead">
            <div class="kind">${title}</div>
            <div class="draft">Draft for verification</div>
          </div>
          <h1>${subject}</h1>
          ${subtitle && html`<p class="subtitle">${subtitle}</p>`}
        </header>
        ${renderFacts(facts)} ${remark && renderRemark(remark)}
        <p class="notice">${notice}</p>
        ${sections.map((section, index) => renderSection(section, sections.length > 1 && index + 1))}
      </body>
    </html>`;
  return { title, subject, imo, day, html: markup.toString() };
}

function renderSection({ heading, lead, content, isUnbroken }, sectionNumber) {
  return html`<section class="${isUnbroken && "unbroken"}">
    <h2>${sectionNumber && html`<span class="number">${sectionNumber}</span>`}${heading}</h2>
    ${lead && html`<p class="lead">${lead}</p>`} ${content}
  </section>`;
}
