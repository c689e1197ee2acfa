import { MISSING_TEXT, renderRemark } from "./blocks";
import { html } from "./html";

/**
 * A ruled table, or `emptyText` when it has no rows.
 *
 * Each of `columns` is `{ heading, unit?, widthPercent?, isFigure? }`; columns without a width share
 * the rest. A row is an array of cells, each text or markup; null prints a dash. Pass `rows` and an
 * optional `totalRow`, or `groups` of `{ heading?, rows, totalRow? }`.
 */
export function renderTable({
  columns,
  rows,
  totalRow,
  groups = [{ rows, totalRow }],
  emptyText = "None.",
}) {
  if (groups.every((group) => group.rows.length === 0)) return renderRemark(emptyText);
  return html`<table>
    <thead>
      <tr>
        ${columns.map(renderColumnHeading)}
      </tr>
    </thead>
    ${groups.map((group) => renderGroup(columns, group))}
  </table>`;
}

function renderColumnHeading({ heading, unit, widthPercent, isFigure }) {
  const width = widthPercent ? `${widthPercent}%` : "auto";
  return html`<th class="${isFigure && "figure"}" style="width: ${width}">
    ${heading} ${unit && html`<span class="unit">(${unit})</span>`}
  </th>`;
}

function renderGroup(columns, { heading, rows, totalRow }) {
  return html`<tbody>
    ${
      heading &&
      html`<tr class="group">
        <td colspan="${columns.length}">${heading}</td>
      </tr>`
    }
    ${rows.map((cells) => renderRow(columns, cells))}
    ${totalRow && renderRow(columns, totalRow, "total")}
  </tbody>`;
}

function renderRow(columns, cells, className) {
  return html`<tr class="${className}">
    ${columns.map(({ isFigure }, index) => html`<td class="${isFigure && "figure"}">${cells[index] ?? MISSING_TEXT}</td>`)}
  </tr>`;
}
