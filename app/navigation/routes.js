import { BACKUP_ROUTES } from "../backup/routes";
import { CALCULATION_ROUTES } from "../calculations/routes";
import { LOGBOOK_ROUTES } from "../logbook/routes";
import { MACHINERY_ROUTES } from "../machinery/routes";
import { NOTE_ROUTES } from "../notes/routes";
import { ORB_ROUTES } from "../orb/routes";
import { PLAN_ROUTES } from "../plans/routes";
import { RECORD_ROUTES } from "../records/routes";
import { REPORT_ROUTES } from "../reports/routes";
import { SURVEY_ROUTES } from "../surveys/routes";
import { TABLE_IMPORT_ROUTES } from "../tableImport/routes";
import { TANK_ROUTES } from "../tanks/routes";
import { VESSEL_ROUTES } from "../vessels/routes";
import { WORK_LIST_ROUTES } from "../workLists/routes";

/** The screens of the root stack, by route name. */
export const STACK_ROUTES = {
  ...BACKUP_ROUTES,
  ...CALCULATION_ROUTES,
  ...LOGBOOK_ROUTES,
  ...MACHINERY_ROUTES,
  ...NOTE_ROUTES,
  ...ORB_ROUTES,
  ...PLAN_ROUTES,
  ...RECORD_ROUTES,
  ...REPORT_ROUTES,
  ...SURVEY_ROUTES,
  ...TABLE_IMPORT_ROUTES,
  ...TANK_ROUTES,
  ...VESSEL_ROUTES,
  ...WORK_LIST_ROUTES,
};
