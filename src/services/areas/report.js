import { createCertificateReportService } from "../certificateReportService";
import { createHandoverService } from "../handoverService";
import { createPdfService } from "../pdfService";

export function createReportServices(dependencies) {
  return {
    pdfs: createPdfService(dependencies),
    handovers: createHandoverService(dependencies),
    certificateReports: createCertificateReportService(dependencies),
  };
}
