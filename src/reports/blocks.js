import { html } from "./html";

export const MISSING_TEXT = "–";

/** User text with its line breaks and its own writing direction, above an optional `detail`. */
export function renderText(text, detail) {
  // prettier-ignore
  return html`<div class="text" dir="auto">${text}</div>${detail && html`<div class="detail">${detail}</div>`}`;
}

/** Small print under a table, or in place of an empty one. */
export function renderRemark(text) {
  return html`<p class="remark">${text}</p>`;
}

function renderSubheading(text) {
  return html`<h3>${text}</h3>`;
}

/** `tone` is a status tone of the theme. */
export function renderStatus({ label, tone }) {
  return html`<span class="status ${tone}">${label}</span>`;
}

/** A grid of `{ label, value }`, three to a row. A missing value prints a dash. */
export function renderFacts(facts) {
  return html`<dl>
    ${facts.map(
      ({ label, value }) =>
        html`<div>
          <dt>${label}</dt>
          <dd>${value ?? MISSING_TEXT}</dd>
        </div>`,
    )}
  </dl>`;
}

/** One box for each of `signatories` (`{ role, name?, rank? }`). Missing parts are filled in by pen. */
export function renderSignatures(signatories) {
  return html`<div class="signatures">
    ${signatories.map(
      ({ role, name, rank }) =>
        html`<div class="signatory">
          ${[renderSubheading(role), renderBlank("Name", name), renderBlank("Rank", rank), renderBlank("Date and time"), renderBlank("Signature")]}
        </div>`,
    )}
  </div>`;
}

function renderBlank(label, value) {
  return html`<div class="blank">
    <div class="label">${label}</div>
    ${value}
  </div>`;
}
