import { createBackupServices } from "./areas/backup";
import { createCalculatorServices } from "./areas/calculator";
import { createLogbookServices } from "./areas/logbook";
import { createOrbServices } from "./areas/orb";
import { createPlanServices } from "./areas/plan";
import { cleanUpAfterVesselDeletion, createRecordServices } from "./areas/record";
import { createReportServices } from "./areas/report";
import { createSurveyServices } from "./areas/survey";
import { createTableImportServices } from "./areas/tableImport";
import { createWorkListServices } from "./areas/workList";
import { createCalculationService } from "./calculationService";
import { createDashboardService } from "./dashboardService";
import { createEntitlementService } from "./entitlementService";
import { createSettingService } from "./settingService";
import { createSoundingService } from "./soundingService";
import { createTankService } from "./tankService";
import { createVesselService } from "./vesselService";

/** `dependencies` holds the open `database` and every adapter. */
export function createServices(dependencies) {
  const services = {
    settings: createSettingService(dependencies),
    entitlement: createEntitlementService(dependencies),
    dashboard: createDashboardService(dependencies),
    tanks: createTankService(dependencies),
    soundings: createSoundingService(dependencies),
    calculations: createCalculationService(dependencies),
    ...createCalculatorServices(dependencies),
    ...createLogbookServices(dependencies),
    ...createOrbServices(dependencies),
    ...createPlanServices(dependencies),
    ...createRecordServices(dependencies),
    ...createReportServices(dependencies),
    ...createSurveyServices(dependencies),
    ...createTableImportServices(dependencies),
    ...createWorkListServices(dependencies),
  };
  return {
    ...services,
    ...createBackupServices(dependencies, services),
    vessels: createVesselService({
      ...dependencies,
      onVesselDeleted: () => cleanUpAfterVesselDeletion(services),
    }),
  };
}
