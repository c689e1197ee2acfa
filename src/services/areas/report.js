import { createPdfService } from "../pdfService";

export function createReportServices(dependencies) {
  return { pdfs: createPdfService(dependencies) };
}
