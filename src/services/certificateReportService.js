import { getToday } from "@/src/lib/timeZones";
import { buildCertificateReport } from "@/src/reports/buildCertificateReport";

import { selectProfile } from "./profileService";

export function createCertificateReportService({ database, clock }) {
  /** Returns the report of the profile and the personal certificates, with `hasName` and `certificateCount`. */
  async function buildReport() {
    const profile = await selectProfile(database);
    const certificates = await database.selectRows(
      "SELECT * FROM certificates WHERE vesselId IS NULL ORDER BY issued DESC, title",
    );
    return {
      ...buildCertificateReport({ profile, certificates, today: getToday(clock) }),
      hasName: profile.name !== null,
      certificateCount: certificates.length,
    };
  }

  return { buildReport };
}
