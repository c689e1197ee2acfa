import { getCertificateCategory } from "@/src/lib/certificateCategories";
import {
  CERTIFICATE_STATUSES,
  describeRenewal,
  getCertificateStatus,
  isSurveyOverdue,
} from "@/src/lib/certificateStatus";
import { formatDay } from "@/src/lib/dates";
import { joinDetails } from "@/src/lib/text";

import { renderStatus, renderText } from "./blocks";
import { renderTable } from "./table";

/** Lists `certificates` in the given order, each with its status on `today`. */
export function renderCertificates(certificates, today) {
  return renderTable({
    columns: [
      { heading: "Certificate" },
      { heading: "Number", widthPercent: 18 },
      { heading: "Issued", widthPercent: 14 },
      { heading: "Expires", widthPercent: 14 },
      { heading: "Status", widthPercent: 17 },
    ],
    rows: certificates.map((certificate) => [
      renderText(certificate.title, describeCertificate(certificate)),
      certificate.number,
      formatDay(certificate.issued),
      certificate.expires && formatDay(certificate.expires),
      renderStatusCell(certificate, today),
    ]),
    emptyText: "No certificates are recorded.",
  });
}

function describeCertificate({ title, category, nextSurveyDue }) {
  const { value, label, reference } = getCertificateCategory(category);
  return joinDetails([
    value !== "other" && label !== title && label,
    reference,
    nextSurveyDue && `Survey due ${formatDay(nextSurveyDue)}`,
  ]);
}

function renderStatusCell(certificate, today) {
  return [
    renderText(
      renderStatus(CERTIFICATE_STATUSES[getCertificateStatus(certificate, today)]),
      describeRenewal(certificate),
    ),
    isSurveyOverdue(certificate, today) &&
      renderStatus({ label: "Survey overdue", tone: "danger" }),
  ];
}
