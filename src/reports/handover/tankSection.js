import { formatDay } from "@/src/lib/dates";
import { formatNumber } from "@/src/lib/numbers";
import {
  BALANCE_FLAG_LABELS,
  getBalanceStatus,
  summarizeTanksByContent,
} from "@/src/lib/tankBalance";
import { formatCount } from "@/src/lib/text";
import { getWallTime } from "@/src/lib/timeZones";

import { renderStatus, renderText } from "../blocks";
import { renderTable } from "../table";

const BALANCE_WARNINGS = {
  belowZero: { label: BALANCE_FLAG_LABELS.belowZero, tone: "danger" },
  aboveCapacity: { label: BALANCE_FLAG_LABELS.aboveCapacity, tone: "danger" },
  high: { label: "Nearly full", tone: "warning" },
};

export function renderTanks(allTanks, { timeZone }) {
  return renderTable({
    columns: [
      { heading: "Tank" },
      { heading: "Last measured", widthPercent: 20 },
      { heading: "Capacity", unit: "m³", widthPercent: 15, isFigure: true },
      { heading: "Full", unit: "%", widthPercent: 10, isFigure: true },
      { heading: "Quantity", unit: "m³", widthPercent: 16, isFigure: true },
    ],
    groups: summarizeTanksByContent(allTanks).map((summary) => ({
      heading: summary.label,
      rows: summary.tanks.map((tank) => buildTankCells(tank, timeZone)),
      totalRow: summary.tanks.length > 1 && buildTotalCells(summary),
    })),
    emptyText: "No tanks are recorded.",
  });
}

function buildTankCells(tank, timeZone) {
  const capacityText = formatNumber(tank.capacityM3, 3);
  if (tank.balanceM3 === null) return [tank.name, null, capacityText, null, "Not sounded"];

  const { day, time } = getWallTime(tank.measuredAt, timeZone);
  const warning = BALANCE_WARNINGS[getBalanceStatus(tank)];
  return [
    tank.name,
    `${formatDay(day)} ${time}`,
    capacityText,
    formatNumber((100 * tank.balanceM3) / tank.capacityM3, 0),
    renderText(formatNumber(tank.balanceM3, 3), warning && renderStatus(warning)),
  ];
}

function buildTotalCells({ label, totalM3, notSoundedCount }) {
  return [
    renderText(
      `${label} total`,
      notSoundedCount > 0 && `Without ${formatCount(notSoundedCount, "tank")} not sounded`,
    ),
    "",
    "",
    "",
    totalM3 === null ? "Not sounded" : formatNumber(totalM3, 3),
  ];
}
