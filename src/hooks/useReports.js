import { keepPreviousData } from "@tanstack/react-query";

import { useServiceQuery } from "./useServiceQuery";

/** `period` is `{ startDay, endDay }`. The previous counts stay while a changed period loads. */
export function useHandoverCounts(vesselId, period) {
  return useServiceQuery("handovers", "countRecords", [vesselId, period], {
    placeholderData: keepPreviousData,
  });
}

export function useHandoverReport(vesselId, options) {
  return useServiceQuery("handovers", "buildReport", [vesselId, options]);
}

export function useCertificateReport() {
  return useServiceQuery("certificateReports", "buildReport");
}
