import { createBackupService } from "./backup/backupService";
import { createRestoreService } from "./backup/restoreService";
import { createBunkerSurveyService } from "./bunkerSurveyService";
import { createCalculationService } from "./calculationService";
import { createCertificateReportService } from "./certificateReportService";
import { createCertificateService } from "./certificateService";
import { createDashboardService } from "./dashboardService";
import { createDocumentService } from "./documentService";
import { createEntitlementService } from "./entitlementService";
import { createHandoverService } from "./handoverService";
import { createLogbookService } from "./logbookService";
import { createMachineryService } from "./machineryService";
import { createNoteService } from "./noteService";
import { createOrbBookService } from "./orb/orbBookService";
import { createOrbEntryService } from "./orb/orbEntryService";
import { createOrbFormService } from "./orb/orbFormService";
import { createPdfService } from "./pdfService";
import { createProfileService } from "./profileService";
import { createReminderService } from "./reminderService";
import { createSettingService } from "./settingService";
import { createSoundingRoundService } from "./soundingRoundService";
import { createSoundingService } from "./soundingService";
import { createTableImportService } from "./tableImportService";
import { createTankService } from "./tankService";
import { createTaskService } from "./taskService";
import { createVesselService } from "./vesselService";
import { createWorkListService } from "./workListService";

/** `dependencies` holds the open `database` and every adapter. */
export function createServices(dependencies) {
  const documents = createDocumentService(dependencies);
  const reminders = createReminderService(dependencies);

  /** Never rejects: the deletion is committed, and the next launch repeats both steps. */
  async function cleanUpAfterVesselDeletion() {
    await Promise.allSettled([documents.deleteOrphanFiles(), reminders.reconcileReminders()]);
  }

  const services = {
    backups: createBackupService(dependencies),
    bunkerSurveys: createBunkerSurveyService(dependencies),
    calculations: createCalculationService(dependencies),
    certificateReports: createCertificateReportService(dependencies),
    certificates: createCertificateService(dependencies, reminders),
    dashboard: createDashboardService(dependencies),
    documents,
    entitlement: createEntitlementService(dependencies),
    handovers: createHandoverService(dependencies),
    logbook: createLogbookService(dependencies),
    machinery: createMachineryService(dependencies),
    notes: createNoteService(dependencies),
    orbBook: createOrbBookService(dependencies),
    orbEntries: createOrbEntryService(dependencies),
    orbForm: createOrbFormService(dependencies),
    pdfs: createPdfService(dependencies),
    profile: createProfileService(dependencies),
    reminders,
    settings: createSettingService(dependencies),
    soundingRounds: createSoundingRoundService(dependencies),
    soundings: createSoundingService(dependencies),
    tableImport: createTableImportService(dependencies),
    tanks: createTankService(dependencies),
    tasks: createTaskService(dependencies),
    vessels: createVesselService({ ...dependencies, onVesselDeleted: cleanUpAfterVesselDeletion }),
    workLists: createWorkListService(dependencies),
  };
  return { ...services, restores: createRestoreService(dependencies, services) };
}
