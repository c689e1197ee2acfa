import { sortByUrgency } from "@/src/lib/certificateStatus";
import { formatDay } from "@/src/lib/dates";
import { formatCount, joinDetails } from "@/src/lib/text";
import { getWallTime } from "@/src/lib/timeZones";

import { renderRemark, renderSignatures, renderText } from "../blocks";
import { buildReport } from "../buildReport";
import { renderCertificates } from "../certificateTable";
import { describePeriod, HANDOVER_SECTIONS } from "./handoverOptions";
import { renderTanks } from "./tankSection";
import {
  renderCalculations,
  renderMachinery,
  renderNotes,
  renderParticulars,
} from "./vesselSections";
import {
  renderCompletedWork,
  renderLogEntries,
  renderOpenItems,
  renderRecommendations,
} from "./workSections";

const NOTICE =
  "Open items, running hours, quantities and certificates are as recorded when this report was prepared. It is a draft until the responsible officer has verified it, and does not replace official books or approved documents.";

/** `renderContent(rows, context)` gives a section's content; the other keys go to buildReport. */
const SECTION_LAYOUTS = {
  particulars: { renderContent: (_rows, { vessel }) => renderParticulars(vessel) },
  openItems: {
    lead: "Every outstanding item and unfinished task, whatever its date.",
    renderContent: renderOpenItems,
  },
  recommendations: { renderContent: renderRecommendations },
  machinery: { renderContent: renderMachinery },
  tanks: {
    lead: "Observed volumes: the last measurement of each tank, with the operations recorded since.",
    renderContent: renderTanks,
  },
  certificates: {
    renderContent: (rows, { today }) => renderCertificates(sortByUrgency(rows, today), today),
  },
  notes: { renderContent: renderNotes },
  completedWork: {
    lead: "Maintenance, finished work list tasks and resolved outstanding items.",
    renderContent: renderCompletedWork,
  },
  logEntries: { lead: "Daily activities and watch notes.", renderContent: renderLogEntries },
  calculations: { renderContent: renderCalculations },
  signatures: {
    isUnbroken: true,
    renderContent: (_rows, context) => renderAcceptance(context),
  },
};

/** `options` is the output of handoverOptionsSchema. The report says what it leaves out. */
export function buildHandoverReport({
  vessel,
  options,
  rowsBySection,
  countsBySection,
  now,
  timeZone,
}) {
  const { day: today, time } = getWallTime(now, timeZone);
  const context = { vessel, options, today, timeZone };
  const includedSections = HANDOVER_SECTIONS.filter(({ id }) => options.sectionIds.includes(id));

  return buildReport({
    title: "Handover report",
    subject: vessel.name,
    imo: vessel.imo,
    subtitle: joinDetails([
      "Engine department",
      vessel.type,
      vessel.imo && `IMO ${vessel.imo}`,
      vessel.flag,
    ]),
    day: today,
    // An empty value leaves room to write it in by pen.
    facts: [
      { label: "Period", value: describePeriod(options) },
      { label: "Prepared", value: `${formatDay(today)} ${time}` },
      { label: "Port or position", value: options.port ?? "" },
      {
        label: "Handed over by",
        value: joinDetails([options.outgoingName, options.outgoingRank]),
      },
      { label: "Taken over by", value: options.relieverName ?? "" },
      { label: "Open items", value: countsBySection.openItems.listedCount },
    ],
    notice: NOTICE,
    remark: describeExcludedSections(options.sectionIds),
    sections: includedSections.map(({ id, label }) => {
      const { renderContent, ...layout } = SECTION_LAYOUTS[id];
      const content = [
        renderContent(rowsBySection[id], context),
        renderOmissionRemark(countsBySection[id]?.omittedCount),
      ];
      return { ...layout, heading: label, content };
    }),
  });
}

/** Names the vessel and the period, because the signatures can fall on a page of their own. */
function renderAcceptance({ vessel, options }) {
  return [
    renderText(
      `We have gone through this handover report for ${vessel.name}, covering ${describePeriod(options)}. The duties are handed over as it describes.`,
    ),
    renderSignatures([
      { role: "Handed over by", name: options.outgoingName, rank: options.outgoingRank },
      { role: "Taken over by", name: options.relieverName },
    ]),
  ];
}

function describeExcludedSections(sectionIds) {
  const labels = HANDOVER_SECTIONS.filter(({ id }) => !sectionIds.includes(id)).map(({ label }) =>
    label.toLowerCase(),
  );
  return labels.length > 0 ? `Not included in this report: ${labels.join(", ")}.` : null;
}

function renderOmissionRemark(omittedCount) {
  if (!omittedCount) return null;
  return renderRemark(`Not listed: ${formatCount(omittedCount, "record")} outside this period.`);
}
