import { CALCULATION_TABLES } from "./001/calculations";
import { ENTITLEMENT_TABLES } from "./001/entitlement";
import { LOGBOOK_TABLES } from "./001/logbook";
import { ORB_TABLES } from "./001/orb";
import { RECORD_TABLES } from "./001/records";
import { SURVEY_TABLES } from "./001/surveys";
import { TANK_TABLES } from "./001/tanks";
import { VESSEL_TABLES } from "./001/vessels";
import { WORK_LIST_TABLES } from "./001/workLists";

const MIGRATION_001 = [
  ENTITLEMENT_TABLES,
  VESSEL_TABLES,
  CALCULATION_TABLES,
  ORB_TABLES,
  SURVEY_TABLES,
  TANK_TABLES,
  WORK_LIST_TABLES,
  LOGBOOK_TABLES,
  RECORD_TABLES,
].join("\n");

/** SQL scripts in order. `PRAGMA user_version` holds the count that a database has applied. */
export const MIGRATIONS = [MIGRATION_001];
