import { createLogbookService } from "../logbookService";
import { createMachineryService } from "../machineryService";
import { createNoteService } from "../noteService";

export function createLogbookServices(dependencies) {
  return {
    logbook: createLogbookService(dependencies),
    machinery: createMachineryService(dependencies),
    notes: createNoteService(dependencies),
  };
}
