import { useToday } from "./useClock";
import { useServiceMutation } from "./useServiceMutation";
import { useServiceQuery } from "./useServiceQuery";

/** The certificates of `vesselId` and the personal ones; a null `vesselId` gives only the latter. */
export function useCertificates(vesselId) {
  return useServiceQuery("certificates", "listCertificates", [vesselId, useToday()]);
}

export function useCertificate(certificateId) {
  return useServiceQuery("certificates", "getCertificate", [certificateId]);
}

export function useScanDocuments(vesselId) {
  return useServiceQuery("certificates", "listScanDocuments", [vesselId]);
}

export function useCertificateMutations() {
  return {
    createCertificate: useServiceMutation("certificates", "createCertificate"),
    updateCertificate: useServiceMutation("certificates", "updateCertificate"),
    setRenewalStatus: useServiceMutation("certificates", "setRenewalStatus"),
    deleteCertificate: useServiceMutation("certificates", "deleteCertificate"),
  };
}
