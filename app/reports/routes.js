import CertificatePdfScreen from "./CertificatePdfScreen";
import HandoverPreviewScreen from "./HandoverPreviewScreen";
import HandoverScreen from "./HandoverScreen";

export const REPORT_ROUTES = {
  Handover: HandoverScreen,
  HandoverPreview: HandoverPreviewScreen,
  CertificatePdf: CertificatePdfScreen,
};
