import { COLORS } from "@/src/theme";

import { html } from "./html";

const colors = COLORS.light;

// Only system fonts, because a linked font can print blank. No text depends on a background color,
// which a printer may drop.
export const STYLESHEET = html`<style>
  * {
    box-sizing: border-box;
    margin: 0;
  }
  html {
    -webkit-text-size-adjust: none;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    font:
      12px/1.4 -apple-system,
      "Helvetica Neue",
      Roboto,
      Arial,
      sans-serif;
    color: ${colors.primaryText};
    background: white;
    overflow-wrap: anywhere;
    /* The page margin clips a border that lies on it. */
    padding: 0 1px;
  }
  @media screen {
    body {
      padding: 32px;
    }
  }

  header {
    padding-bottom: 12px;
    border-bottom: 3px solid ${colors.accent};
  }
  .masthead {
    display: flex;
    justify-content: space-between;
    align-items: center;
    gap: 16px;
  }
  .kind,
  .draft {
    font-weight: 700;
    letter-spacing: 0.12em;
    text-transform: uppercase;
  }
  .kind {
    font-size: 13px;
    color: ${colors.accent};
  }
  .draft {
    flex: none;
    padding: 2px 7px;
    font-size: 9px;
    border: 1px solid;
    color: ${colors.secondaryText};
  }
  h1 {
    margin-top: 6px;
    font-size: 28px;
    line-height: 1.15;
    letter-spacing: -0.01em;
  }
  .subtitle {
    margin-top: 4px;
    font-size: 13px;
    color: ${colors.secondaryText};
  }

  section {
    margin-top: 22px;
  }
  h2 {
    margin-bottom: 6px;
    font-size: 15px;
  }
  h2 .number {
    display: inline-block;
    min-width: 26px;
    color: ${colors.accent};
  }
  h3 {
    margin: 12px 0 4px;
    font-size: 12.5px;
  }
  h2,
  h3,
  .lead,
  thead,
  .group {
    break-after: avoid;
  }
  .lead {
    margin-bottom: 6px;
  }
  .lead,
  .detail,
  .remark {
    font-size: 11px;
    font-weight: 400;
    color: ${colors.secondaryText};
  }
  .remark {
    margin-top: 6px;
  }
  .text,
  .detail {
    white-space: pre-wrap;
  }
  .notice {
    margin-top: 12px;
    padding: 7px 10px;
    font-size: 10.5px;
    background: ${colors.controlBackground};
    color: ${colors.secondaryText};
  }

  dt,
  th,
  .blank .label {
    font-size: 9px;
    font-weight: 700;
    letter-spacing: 0.06em;
    text-transform: uppercase;
    color: ${colors.secondaryText};
  }
  .unit {
    text-transform: none;
  }
  dl {
    display: flex;
    flex-wrap: wrap;
    break-inside: avoid;
  }
  dl div {
    flex: 1 0 33.33%;
    padding: 7px 12px 7px 0;
    border-bottom: 1px solid ${colors.divider};
  }
  dl div:not(:last-child) {
    flex-grow: 0;
  }
  dd {
    margin-top: 1px;
    font-size: 12.5px;
    font-weight: 700;
  }

  .status {
    font-weight: 700;
  }
  .status.accent {
    color: ${colors.accent};
  }
  .status.success {
    color: ${colors.success};
  }
  .status.warning {
    color: ${colors.warning};
  }
  .status.danger {
    color: ${colors.danger};
  }
  .status.neutral {
    color: ${colors.secondaryText};
  }

  .unbroken,
  .signatures {
    break-inside: avoid;
  }
  .signatures {
    display: flex;
    gap: 16px;
    margin-top: 12px;
  }
  .signatory {
    max-width: 50%;
    flex: 1;
    padding: 0 14px 12px;
    border: 1px solid ${colors.inputBorder};
  }
  .blank {
    min-height: 46px;
    padding: 8px 0 3px;
    border-bottom: 1px solid;
  }
  .blank:last-child {
    min-height: 66px;
  }
  .blank .label {
    margin-bottom: 3px;
  }
</style>`;
