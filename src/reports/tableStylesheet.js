import { COLORS } from "@/src/theme";

import { html } from "./html";

const colors = COLORS.light;

export const TABLE_STYLESHEET = html`<style>
  table {
    width: 100%;
    table-layout: fixed;
    border-collapse: collapse;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 5px 7px;
    text-align: left;
    vertical-align: top;
  }
  th {
    vertical-align: bottom;
    color: ${colors.accent};
    background: ${colors.accentBackground};
    border-bottom: 1px solid ${colors.accent};
  }
  td {
    border-bottom: 1px solid ${colors.divider};
  }
  .figure {
    text-align: right;
    font-variant-numeric: tabular-nums;
  }
  .group td {
    padding-top: 9px;
    font-weight: 700;
    color: ${colors.accent};
  }
  .total {
    break-before: avoid;
  }
  .total td {
    font-weight: 700;
    background: ${colors.pageBackground};
    border-bottom-color: ${colors.inputBorder};
  }
</style>`;
