import { addYears } from "date-fns/addYears";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { subDays } from "date-fns/subDays";

// `validityYears` is the usual term, offered as a suggestion. Flags and training centres differ.

const OTHER_CATEGORY = { value: "other", label: "Other certificate" };

// prettier-ignore
export const PERSONAL_CERTIFICATE_CATEGORIES = [
  { value: "seniorEngineerUnlimited", label: "Chief or second engineer, 3000\u00A0kW or more", reference: "STCW III/2", validityYears: 5 },
  { value: "seniorEngineerLimited", label: "Chief or second engineer, 750 to 3000\u00A0kW", reference: "STCW III/3", validityYears: 5 },
  { value: "engineeringWatchOfficer", label: "Engine-room watchkeeping, officer", reference: "STCW III/1", validityYears: 5 },
  { value: "engineeringWatchRating", label: "Engine-room watchkeeping, rating", reference: "STCW III/4" },
  { value: "ableSeafarerEngine", label: "Able seafarer, engine" },
  { value: "electroTechnicalOfficer", label: "Electro-technical officer", reference: "STCW III/6", validityYears: 5, icon: "flash-outline" },
  { value: "flagEndorsement", label: "Flag endorsement", reference: "STCW I/10", icon: "flag-outline" },
  { value: "medicalFitness", label: "Medical certificate", reference: "STCW I/9", validityYears: 2, icon: "medkit-outline" },
  { value: "basicTraining", label: "Basic safety training", reference: "STCW VI/1", validityYears: 5, icon: "help-buoy-outline" },
  { value: "survivalCraft", label: "Survival craft and rescue boats", reference: "STCW VI/2", validityYears: 5, icon: "help-buoy-outline" },
  { value: "advancedFireFighting", label: "Advanced fire fighting", reference: "STCW VI/3", validityYears: 5, icon: "flame-outline" },
  { value: "medicalFirstAid", label: "Medical first aid", reference: "STCW VI/4", icon: "medkit-outline" },
  { value: "shipSecurityOfficer", label: "Ship security officer", reference: "STCW VI/5", icon: "shield-outline" },
  { value: "securityFamiliarisation", label: "Security familiarisation", reference: "STCW VI/6", icon: "shield-outline" },
  { value: "securityAwareness", label: "Security awareness", reference: "STCW A-VI/6-1", icon: "shield-outline" },
  { value: "designatedSecurityDuties", label: "Designated security duties", reference: "STCW A-VI/6-2", icon: "shield-outline" },
  { value: "highVoltage", label: "High-voltage training", icon: "flash-outline" },
  { value: "engineRoomResourceManagement", label: "Engine-room resource management", icon: "people-outline" },
  { value: "tankerTraining", label: "Tanker training", reference: "STCW V/1" },
  { value: "passengerShipTraining", label: "Passenger ship training", reference: "STCW V/2", icon: "people-outline" },
  { value: "gasFuelTraining", label: "Gas-fuelled ship training", reference: "IGF Code" },
  { value: "passport", label: "Passport", icon: "id-card-outline" },
  { value: "dischargeBook", label: "Discharge book", icon: "book-outline" },
  { value: "visa", label: "Visa", icon: "globe-outline" },
  { value: "vaccination", label: "Vaccination", icon: "bandage-outline" },
  OTHER_CATEGORY,
];

// prettier-ignore
export const VESSEL_CERTIFICATE_CATEGORIES = [
  { value: "iopp", label: "IOPP certificate", reference: "MARPOL Annex I", validityYears: 5 },
  { value: "bilgeAlarmCalibration", label: "15 ppm alarm calibration", reference: "MEPC.107(49)" },
  { value: "ispp", label: "ISPP certificate", reference: "MARPOL Annex IV", validityYears: 5 },
  { value: "iapp", label: "IAPP certificate", reference: "MARPOL Annex VI", validityYears: 5 },
  { value: "eiapp", label: "EIAPP certificate", reference: "MARPOL Annex VI" },
  { value: "energyEfficiency", label: "Energy efficiency (IEE)", reference: "MARPOL Annex VI" },
  { value: "fuelConsumptionStatement", label: "Fuel consumption statement", reference: "MARPOL Annex VI" },
  { value: "ballastWaterManagement", label: "Ballast water management", reference: "BWM Convention" },
  { value: "antiFouling", label: "Anti-fouling system", reference: "AFS Convention" },
  { value: "hazardousMaterialsInventory", label: "Inventory of hazardous materials", reference: "Hong Kong Convention" },
  { value: "safetyConstruction", label: "Safety construction", reference: "SOLAS", validityYears: 5 },
  { value: "safetyEquipment", label: "Safety equipment", reference: "SOLAS", validityYears: 5 },
  { value: "safetyRadio", label: "Safety radio", reference: "SOLAS", validityYears: 5 },
  { value: "passengerShipSafety", label: "Passenger ship safety", reference: "SOLAS", validityYears: 1 },
  { value: "loadLine", label: "Load line", reference: "Load Line Convention", validityYears: 5 },
  { value: "safetyManagement", label: "Safety management (SMC)", reference: "ISM Code", validityYears: 5 },
  { value: "documentOfCompliance", label: "Document of compliance (DOC)", reference: "ISM Code", validityYears: 5 },
  { value: "shipSecurity", label: "Ship security (ISSC)", reference: "ISPS Code", validityYears: 5 },
  { value: "maritimeLabour", label: "Maritime labour", reference: "MLC 2006", validityYears: 5 },
  { value: "classification", label: "Class, hull and machinery" },
  OTHER_CATEGORY,
];

const CATEGORIES = [...PERSONAL_CERTIFICATE_CATEGORIES, ...VESSEL_CERTIFICATE_CATEGORIES];

/** Returns `{ value, label, icon, reference?, validityYears? }`. An unknown `value` is "other". */
export function getCertificateCategory(value) {
  const category = CATEGORIES.find((candidate) => candidate.value === value) ?? OTHER_CATEGORY;
  return { icon: "ribbon-outline", ...category };
}

/** Returns the label of `category`, or "" when the user has to name the certificate. */
export function suggestTitle(category) {
  const { value, label } = getCertificateCategory(category);
  return value === OTHER_CATEGORY.value ? "" : label;
}

/** Returns the last day of the usual term from `issued`, or null when either is unknown. */
export function suggestExpiry({ category, issued }) {
  const { validityYears } = getCertificateCategory(category);
  if (!validityYears || !issued) return null;
  return format(subDays(addYears(parseISO(issued), validityYears), 1), "yyyy-MM-dd");
}
