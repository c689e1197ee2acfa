import { createOrbBookService } from "../orb/orbBookService";
import { createOrbEntryService } from "../orb/orbEntryService";
import { createOrbFormService } from "../orb/orbFormService";

export function createOrbServices(dependencies) {
  return {
    orbBook: createOrbBookService(dependencies),
    orbEntries: createOrbEntryService(dependencies),
    orbForm: createOrbFormService(dependencies),
  };
}
