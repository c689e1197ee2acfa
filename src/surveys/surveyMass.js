import { calculateBunkerMass } from "@/src/lib/bunkerMass";
import { formatQuantity, roundToDecimals, sumValues } from "@/src/lib/numbers";

// A surveyor checks the sheet with a calculator, so each figure is rounded as it is printed before
// the next one is calculated from it.

export function roundSheetFigure(value) {
  return roundToDecimals(value, 3);
}

export function sumSheetFigures(values) {
  return roundSheetFigure(sumValues(values));
}

export function formatTonnes(massT) {
  return formatQuantity(massT, "t", 3);
}

export function calculateOilVolumeM3({ observedVolumeM3, freeWaterM3 }) {
  return roundSheetFigure(roundSheetFigure(observedVolumeM3) - roundSheetFigure(freeWaterM3));
}

/** `massBasis` is "air" or "vacuum". `weightFactorTPerM3` is the mass of 1 m³ at 15 °C on it. */
export function calculateSheetMass({ oilVolumeM3, vcf, density15TPerM3, massBasis }) {
  const unitMass = calculateBunkerMass({ observedVolumeM3: 1, vcf: 1, density15TPerM3 });
  const weightFactorTPerM3 = massBasis === "air" ? unitMass.massInAirT : unitMass.massInVacuumT;
  const standardVolumeM3 = roundSheetFigure(oilVolumeM3 * vcf);
  return {
    standardVolumeM3,
    weightFactorTPerM3,
    massT: roundSheetFigure(standardVolumeM3 * weightFactorTPerM3),
  };
}

/** All masses share one basis. A negative difference is a short delivery. */
export function compareWithDeliveryNote({ openingMassT, closingMassT, consumedMassT, bdnMassT }) {
  const receivedMassT = roundSheetFigure(closingMassT - openingMassT + consumedMassT);
  if (bdnMassT === null) return { receivedMassT, differenceT: null, differencePercent: null };
  const differenceT = roundSheetFigure(receivedMassT - bdnMassT);
  return { receivedMassT, differenceT, differencePercent: (100 * differenceT) / bdnMassT };
}

/** No tolerance is binding, so any shortage is reported. */
export function getDeliveryStatus({ differenceT }) {
  if (differenceT < 0) return { label: `Short ${formatTonnes(-differenceT)}`, tone: "danger" };
  if (differenceT > 0) return { label: `Over ${formatTonnes(differenceT)}`, tone: "success" };
  return { label: "No difference", tone: "success" };
}
