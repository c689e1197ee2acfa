import { roundToDecimals } from "@/src/lib/numbers";

const TRIMS_M = [-1, 0, 1, 2, 3, 4];
const HEELS_DEG = [-2, -1, 0, 1, 2];

// [name, content, capacity in m³, height in cm, latest sounding in cm, IOPP section]
const TANKS = [
  ["No.1 FO Tank P", "VLSFO", 640, 1180, 865],
  ["No.1 FO Tank S", "VLSFO", 720, 1180, 731],
  ["No.2 FO Tank P", "VLSFO", 410, 960, 88],
  ["No.2 FO Tank S", "VLSFO", 410, 960, 64],
  ["FO Settling Tank", "VLSFO", 40, 420, 332],
  ["FO Service Tank", "VLSFO", 38, 420, 376],
  ["MGO Storage Tank", "MGO", 180, 640, 348],
  ["MGO Service Tank", "MGO", 24, 360, 306],
  ["ME LO Sump", "LO", 22, 120, 96],
  ["ME LO Storage Tank", "LO", 36, 380, 242],
  ["Cylinder Oil Tank", "cylinder oil", 42, 380, 268],
  ["Sludge Tank 21P", "sludge", 12.4, 160, 146, "3.1"],
  ["Waste Oil Tank 22S", "sludge", 2.2, 140, 40, "3.1"],
  ["Bilge Holding Tank 30C", "bilge", 26, 160, 96, "3.3"],
  ["Bilge Primary Tank 31P", "oily water", 6, 200, 124, "3.3"],
  ["Fresh Water Tank P", "fresh water", 160, 520, 402],
];

/** Returns the created tanks, keyed by name. */
export async function seedTanks({ services, clock, vessel }) {
  const tanksByName = {};
  for (const [name, content, capacityM3, heightCm, soundingCm, ioppSection] of TANKS) {
    const tank = await services.tanks.createTank(vessel.id, {
      name,
      content,
      capacityM3,
      ioppSection,
      referenceHeightCm: heightCm + 66,
      ...buildSoundingTable({ capacityM3, heightCm }),
    });
    tanksByName[name] = tank;
    // Residues rise from day to day; everything else is consumed.
    const dailyChangeCm = ioppSection ? 3 : -4;
    for (const daysAgo of [2, 1, 0]) {
      clock.setHoursAgo(daysAgo * 24 + 1);
      await services.soundings.recordSounding(tank.id, {
        mode: "sounding",
        readingCm: soundingCm - daysAgo * dailyChangeCm,
        trimM: 1.2,
        heelDeg: 0,
      });
    }
  }
  return tanksByName;
}

/** A tank that widens towards the top. Large tanks also get trim and heel columns. */
function buildSoundingTable({ capacityM3, heightCm }) {
  const calibration = Array.from({ length: heightCm / 4 + 1 }, (_value, rowIndex) => {
    const fraction = (rowIndex * 4) / heightCm;
    return {
      levelCm: rowIndex * 4,
      volumeM3: roundToDecimals(capacityM3 * (0.55 * fraction + 0.45 * fraction ** 2), 2),
    };
  });
  if (capacityM3 < 400) return { calibration };

  const shiftsM3 = calibration.map(({ volumeM3 }) => 0.02 * volumeM3 * (1 - volumeM3 / capacityM3));
  const volumesM3 = calibration.map(({ volumeM3 }, rowIndex) =>
    TRIMS_M.map((trimM) => roundToDecimals(volumeM3 - trimM * shiftsM3[rowIndex], 2)),
  );
  const correctionsM3 = shiftsM3.map((shiftM3) =>
    HEELS_DEG.map((heelDeg) => roundToDecimals(0.4 * heelDeg * shiftM3, 2)),
  );
  const heelTable = capacityM3 < 500 ? { heelsDeg: HEELS_DEG, correctionsM3 } : null;
  return { calibration, trimTable: { trimsM: TRIMS_M, volumesM3 }, heelTable };
}
