import { listBookRows } from "@/src/orb/wording";

import { createTestVessel, setEntitlement } from "./testWorkspace";

// [key, name, content, IOPP section, capacity in m³]
const TANKS = [
  ["sludge", "Sludge Tank 21P", "sludge", "3.1", 12.4],
  ["wasteOil", "Waste Oil Tank 22S", "sludge", "3.1", 2.2],
  ["holding", "Bilge Holding Tank 30C", "bilge", "3.3", 26],
  ["primary", "Bilge Primary Tank 31P", "bilge", "3.3", 6],
  ["fuel1P", "No.1 FO Tank P", "VLSFO", null, 640],
  ["fuel1S", "No.1 FO Tank S", "VLSFO", null, 640],
  ["fuel2S", "No.2 FO Tank S", "VLSFO", null, 410],
  ["lubeOil", "LO Storage Tank 12S", "LO", null, 36],
];

export const MISSED_FIELDS = {
  isMissed: true,
  missedReason: "overlooked",
  recordedAt: parseMarchTime("11 09:00"),
  recorderName: "Chief Engineer",
  recorderRank: "C/E",
};

/**
 * A vessel with the ORB module unlocked. `openingQuantitiesM3` is keyed like `tanks`, whose values
 * are `{ tankId }`. Each sounding table is linear from 0 to 100 cm.
 */
export async function createOrbVessel(openingQuantitiesM3 = {}) {
  const workspace = await createTestVessel();
  await setEntitlement(workspace, { orbUnlocked: true });
  await workspace.services.profile.updateProfile({ name: "Second Engineer", rank: "2/E" });
  const tanks = {};
  for (const [key, name, content, ioppSection, capacityM3] of TANKS) {
    const { id } = await workspace.services.tanks.createTank(workspace.vesselId, {
      name,
      content,
      ioppSection,
      capacityM3,
      openingQuantityM3: openingQuantitiesM3[key],
      calibration: [
        { levelCm: 0, volumeM3: 0 },
        { levelCm: 100, volumeM3: capacityM3 },
      ],
    });
    tanks[key] = { tankId: id };
  }
  return { ...workspace, tanks };
}

/** Turns "05 13:00" into that UTC instant of March 2027. */
export function parseMarchTime(dayAndTime) {
  return `2027-03-${dayAndTime.replace(" ", "T")}:00.000Z`;
}

export function addOfficer(input) {
  return { officerName: "Second Engineer", officerRank: "2/E", ...input };
}

/** Saves a draft and confirms its warnings. */
export function saveEntry({ services, vesselId }, input) {
  return services.orbEntries.createEntry(vesselId, addOfficer(input), { isConfirmed: true });
}

/** Returns the checkId of each warning that saving `input` would give. */
export async function listCheckIds({ services, vesselId }, input, entryId) {
  const { warnings } = await services.orbEntries.previewEntry(vesselId, addOfficer(input), entryId);
  return warnings.map((warning) => warning.checkId);
}

/** The entry's lines as the book has them, with single ordinary spaces between the columns. */
export function getPrintedLines({ items }) {
  return listBookRows(items)
    .flatMap(({ dateText, code, itemNumber, lines: [firstLine, ...otherLines] }) => [
      [dateText, code, itemNumber, firstLine].filter(Boolean).join(" "),
      ...otherLines,
    ])
    .map((line) => line.replaceAll("\u00A0", " "));
}

/** Saves `input` and returns its printed lines. */
export async function printEntry(workspace, input) {
  return getPrintedLines(await saveEntry(workspace, input));
}

export function buildSignatureLine(dayOfMonth) {
  return `Signed: ________ Second Engineer, 2/E, ${dayOfMonth}-MAR-2027`;
}

export async function getBalanceM3({ services }, { tankId }) {
  return (await services.tanks.getTank(tankId)).balanceM3;
}

export async function recordVolume(
  { adapters: { clock }, services },
  { tankId },
  volumeM3,
  instant,
) {
  const now = clock.getNow();
  clock.setNow(instant);
  await services.soundings.recordSounding(tankId, { mode: "volume", observedVolumeM3: volumeM3 });
  clock.setNow(now);
}

export function buildEvaporation(source, quantityM3, dayAndTime = "03 12:00") {
  return {
    operation: "sludgeWaterEvaporation",
    completedAt: parseMarchTime(dayAndTime),
    source,
    quantityM3,
  };
}

export function buildInterval(start, stop) {
  return { startedAt: parseMarchTime(start), stoppedAt: parseMarchTime(stop) };
}

export function buildPosition(
  latitudeDegrees,
  latitudeMinutes,
  longitudeDegrees,
  longitudeMinutes,
) {
  return {
    latitude: { degrees: latitudeDegrees, minutes: latitudeMinutes, hemisphere: "N" },
    longitude: { degrees: longitudeDegrees, minutes: longitudeMinutes, hemisphere: "W" },
  };
}

/** 6 m³ overboard from `source` in 3 hours on 5 March. */
export function buildDischarge(source, overrides) {
  return {
    operation: "bilgeDischargeOverboard",
    ...buildInterval("05 13:00", "05 16:00"),
    source,
    quantityM3: 6,
    startPosition: buildPosition(36, 12.4, 14, 5.8),
    stopPosition: buildPosition(35, 35, 14, 11.5),
    ...overrides,
  };
}

export function buildInventory({ sludge, wasteOil }, dayAndTime, [sludgeM3, wasteOilM3]) {
  return {
    operation: "weeklySludgeInventory",
    completedAt: parseMarchTime(dayAndTime),
    tanks: [
      { ...sludge, retainedM3: sludgeM3 },
      { ...wasteOil, retainedM3: wasteOilM3 },
    ],
  };
}

/** 520 t into the two No.1 tanks. At 15 °C one cubic metre weighs 0.99 t in air. */
export function buildBunkering({ fuel1P, fuel1S }, overrides) {
  return {
    operation: "fuelBunkering",
    ...buildInterval("07 22:15", "08 02:05"),
    location: "Las Palmas",
    fuelGrade: "ISO 8217 RMG 380",
    sulphurPercent: 0.47,
    density15TPerM3: 0.9911,
    temperatureC: 15,
    quantityT: 520,
    tanks: [
      { ...fuel1P, quantityT: 300, totalT: 362.5 },
      { ...fuel1S, quantityT: 220, totalT: 305 },
    ],
    ...overrides,
  };
}
