import { describe, it } from "vitest";

import { calculateVcf } from "@/src/lib/volumeCorrection";
import { expectVectorOutputs, readVectors } from "@/tests/support/vectors";

import {
  calculateOilVolumeM3,
  calculateSheetMass,
  compareWithDeliveryNote,
  sumSheetFigures,
} from "./surveyMass";

describe("calculateSheetMass", () => {
  it.each(readVectors("bunkerTotal"))("matches $id", (vector) => {
    const massesT = vector.inputs.tanks.map((tank) => {
      const oilVolumeM3 = calculateOilVolumeM3(tank);
      const vcf = calculateVcf({ ...tank, edition: 1980 });
      return calculateSheetMass({ ...tank, oilVolumeM3, vcf, massBasis: "vacuum" }).massT;
    });

    expectVectorOutputs({ massInVacuumT: sumSheetFigures(massesT) }, vector);
  });
});

describe("compareWithDeliveryNote", () => {
  it.each(readVectors("bdnComparison"))("matches $id", (vector) => {
    expectVectorOutputs(compareWithDeliveryNote(vector.inputs), vector);
  });
});
