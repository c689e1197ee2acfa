import {
  getCertificateCategory,
  PERSONAL_CERTIFICATE_CATEGORIES,
} from "@/src/lib/certificateCategories";
import { formatDay } from "@/src/lib/dates";

import { renderSignatures } from "./blocks";
import { buildReport } from "./buildReport";
import { renderCertificates } from "./certificateTable";

const NOTICE =
  "This summary lists the details as the holder entered them. It is a draft for verification and does not replace the original certificates.";

/** Competency comes first, then training and travel documents, as a crewing office reads them. */
export function buildCertificateReport({ profile, certificates, today }) {
  const sortedCertificates = [...certificates].sort(
    (first, second) => getCategoryIndex(first) - getCategoryIndex(second),
  );
  return buildReport({
    title: "Certificate summary",
    subject: profile.name ?? "Marine engineer",
    day: today,
    facts: [
      { label: "Rank", value: profile.rank },
      { label: "Certificate of competency", value: profile.cocGrade },
      { label: "Prepared", value: formatDay(today) },
    ],
    notice: NOTICE,
    sections: [
      {
        heading: "Certificates",
        lead: `Status on ${formatDay(today)}. "Due" means valid and close to expiry.`,
        content: renderCertificates(sortedCertificates, today),
      },
      {
        heading: "Declaration",
        lead: "I have checked these details against the original certificates.",
        isUnbroken: true,
        content: renderSignatures([{ role: "Holder", name: profile.name, rank: profile.rank }]),
      },
    ],
  });
}

function getCategoryIndex(certificate) {
  const { value } = getCertificateCategory(certificate.category);
  return PERSONAL_CERTIFICATE_CATEGORIES.findIndex((category) => category.value === value);
}
