/** Each row is [name, make, model, runningHours], by category. */
const MACHINES = {
  mainEngine: [["Main Engine", "MAN B&W", "6S50ME-C9.7", 41_286]],
  dieselGenerator: [
    ["No.1 Generator", "Yanmar", "6EY18ALW", 22_914],
    ["No.2 Generator", "Yanmar", "6EY18ALW", 24_052],
    ["No.3 Generator", "Yanmar", "6EY18ALW", 19_730],
    ["Emergency Generator", "Cummins", "6BT5.9", 212.5],
  ],
  boiler: [["Composite Boiler", "Alfa Laval", "Aalborg OC-TCi", 11_480]],
  pump: [
    ["No.1 Ballast Pump", "Naniwa", "FEV-300", 3105],
    ["No.1 Sea Water Pump", "Naniwa", "FEV-200", 27_660],
    ["Emergency Fire Pump", "Naniwa", "FBV-125", null],
  ],
  separator: [
    ["No.2 Fuel Purifier", "Mitsubishi", "SJ25H", 26_318],
    ["Lube Oil Purifier", "Mitsubishi", "SJ15H", 47_902],
  ],
  compressor: [["No.1 Air Compressor", "Tanabe", "H-73", 8841]],
  freshWaterGenerator: [["Fresh Water Generator", "Sasakura", "XM-20", 33_570]],
  refrigeration: [["Provision Plant", "Bitzer", "4T.2Y", 29_145]],
  auxiliary: [["Steering Gear", "Kawasaki", "FE21", null]],
};
const GENERATOR_RATING = { powerKw: 660, rpm: 900 };
const PARTICULARS_BY_NAME = {
  "Main Engine": {
    serial: "ME-4417",
    powerKw: 8200,
    rpm: 99,
    notes: "Barred speed range 48 to 58 rpm. Cylinder oil feed rate 0.9 g/kWh.",
  },
  "No.1 Generator": { ...GENERATOR_RATING, serial: "3051FTL" },
  "No.2 Generator": {
    ...GENERATOR_RATING,
    serial: "3052FTL",
    notes: "Cylinder head overhaul is due at 25000 h.",
  },
  "No.3 Generator": { ...GENERATOR_RATING, serial: "3053FTL" },
  "No.1 Ballast Pump": { powerKw: 110, rpm: 1780 },
  "No.1 Air Compressor": { powerKw: 30, rpm: 1170 },
};

/** Returns the ids of the created machines, by name. */
export async function seedMachinery({ services, vessel }) {
  const idsByName = {};
  for (const [category, rows] of Object.entries(MACHINES)) {
    for (const [name, make, model, runningHours] of rows) {
      const input = { category, name, make, model, runningHours, ...PARTICULARS_BY_NAME[name] };
      idsByName[name] = (await services.machinery.createMachine(vessel.id, input)).id;
    }
  }
  return idsByName;
}
