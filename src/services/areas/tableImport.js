import { createTableImportService } from "../tableImportService";

export function createTableImportServices(dependencies) {
  return { tableImport: createTableImportService(dependencies) };
}
