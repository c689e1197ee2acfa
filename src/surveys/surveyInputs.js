import { getDefaultReadingMode } from "@/src/calibration/tankReading";
import { getTankContent } from "@/src/lib/tankContents";

const BUNKER_GROUPS = ["fuel", "lubeOil"];

/** Each step edits the part of the inputs that its `value` names. */
export const SURVEY_STEPS = [
  { value: "setup", label: "Tanks" },
  { value: "opening", label: "Opening" },
  { value: "closing", label: "Closing" },
  { value: "delivery", label: "Result" },
];

export const MASS_BASES = [
  { value: "air", label: "In air" },
  { value: "vacuum", label: "In vacuum" },
];

/**
 * `takenAt` is wall time in `timeZone`, and `readings` is keyed by tank id. A reading's optional
 * `enteredAt` is the instant at which its gauge text last changed.
 */
const BLANK_STAGE = {
  takenAt: { day: null, time: "" },
  timeZone: null,
  trimM: "",
  heelDeg: "0",
  readings: {},
};

/** Field text. Each of `setup.tanks` is `{ id, name }`; the name identifies a deleted tank. */
export const BLANK_SURVEY = {
  setup: { tanks: [], port: "", supplierName: "", bargeName: "" },
  opening: BLANK_STAGE,
  closing: BLANK_STAGE,
  delivery: {
    bdnMassT: "",
    massBasis: null,
    consumedMassT: "0",
    bdnNumber: "",
    fuelGrade: "",
    sulphurPercent: "",
  },
};

export function getStepLabel(step) {
  return SURVEY_STEPS.find(({ value }) => value === step).label;
}

export function isBunkerTank(tank) {
  return BUNKER_GROUPS.includes(getTankContent(tank.content).group);
}

/** Returns the selected tanks of `inputs` that are not among the current `tanks`. */
export function listDeletedTanks(inputs, tanks) {
  return inputs.setup.tanks.filter(({ id }) => !tanks.some((tank) => tank.id === id));
}

export function buildBlankReading(tank, vcfMethod = getTankContent(tank.content).vcfMethod) {
  return {
    mode: getDefaultReadingMode(tank),
    readingCm: "",
    observedVolumeM3: "",
    freeWaterCm: "",
    freeWaterM3: "",
    temperatureC: "",
    density15TPerM3: "",
    vcfMethod,
    manualVcf: "",
  };
}

/** Returns the sounding, ullage or volume as typed. */
export function getGaugeText({ mode, readingCm, observedVolumeM3 }) {
  return (mode === "volume" ? observedVolumeM3 : readingCm).trim();
}
