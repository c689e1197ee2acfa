import { createCertificateService } from "../certificateService";
import { createDocumentService } from "../documentService";
import { createProfileService } from "../profileService";
import { createReminderService } from "../reminderService";

export function createRecordServices(dependencies) {
  const reminders = createReminderService(dependencies);
  return {
    reminders,
    certificates: createCertificateService(dependencies, reminders),
    documents: createDocumentService(dependencies),
    profile: createProfileService(dependencies),
  };
}

/** Never rejects: the deletion is committed, and the next launch repeats both steps. */
export async function cleanUpAfterVesselDeletion({ documents, reminders }) {
  await Promise.allSettled([documents.deleteOrphanFiles(), reminders.reconcileReminders()]);
}
