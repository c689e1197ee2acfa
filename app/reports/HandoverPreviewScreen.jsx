import { useHandoverReport } from "@/src/hooks/useReports";
import { describePeriod } from "@/src/reports/handover/handoverOptions";

import ReportPreview from "./ReportPreview";

/** Route params: `{ vesselId, options }`, with the fields of handoverOptionsSchema in `options`. */
export default function HandoverPreviewScreen({ route }) {
  const { vesselId, options } = route.params;
  const reportQuery = useHandoverReport(vesselId, options);
  return (
    <ReportPreview
      title="Handover preview"
      subtitle={describePeriod(options)}
      query={reportQuery}
    />
  );
}
