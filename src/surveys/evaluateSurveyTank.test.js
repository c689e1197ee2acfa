import { describe, expect, it } from "vitest";

import { evaluateSurveyTank } from "./evaluateSurveyTank";
import { buildBlankReading } from "./surveyInputs";

const TANK = {
  content: "HFO",
  mode: "sounding",
  referenceHeightCm: 220,
  calibrationRowCount: 3,
  calibration: [
    { levelCm: 0, volumeM3: 2 },
    { levelCm: 100, volumeM3: 12 },
    { levelCm: 200, volumeM3: 52 },
  ],
};

function evaluateReading(fields, tank = TANK) {
  const reading = { readingCm: "200", temperatureC: "15", density15TPerM3: "0.9511", ...fields };
  return evaluateSurveyTank(tank, { ...buildBlankReading(tank), ...reading }, "air");
}

describe("evaluateSurveyTank", () => {
  it("subtracts the water's volume, not its level", () => {
    expect(evaluateReading({ freeWaterCm: "10" }).figures.oilVolumeM3).toBe(49);
  });

  it.each(["", "0"])('takes a water dip of "%s" as no water', (freeWaterCm) => {
    expect(evaluateReading({ freeWaterCm }).figures.freeWaterM3).toBe(0);
  });

  it("measures the water dip from the bottom when the oil is read by ullage", () => {
    const { figures } = evaluateReading({ mode: "ullage", readingCm: "20", freeWaterCm: "10" });

    expect(figures).toMatchObject({ observedVolumeM3: 52, freeWaterM3: 3 });
  });

  it("does not read a water dip as a volume after the mode changes", () => {
    const { figures } = evaluateReading({
      mode: "volume",
      observedVolumeM3: "9",
      freeWaterCm: "5",
    });

    expect(figures.oilVolumeM3).toBe(9);
  });

  it.each(["101", "abc", "-1"])('rejects a water dip of "%s" under 100 cm', (freeWaterCm) => {
    const { errors } = evaluateReading({ readingCm: "100", freeWaterCm });

    expect(Object.keys(errors)).toEqual(["freeWaterCm"]);
  });

  it("does not report a missing trim under the water dip", () => {
    const trimTable = { trimsM: [0], volumesM3: [[2], [12], [52]] };

    const { errors } = evaluateReading({ freeWaterCm: "10", trimM: "" }, { ...TANK, trimTable });

    expect(Object.keys(errors)).toEqual(["trimM"]);
  });

  it("needs no density for an empty tank", () => {
    const { figures } = evaluateReading({
      mode: "volume",
      observedVolumeM3: "0",
      density15TPerM3: "",
    });

    expect(figures.massT).toBe(0);
  });

  it("gives no figures for a blank reading", () => {
    expect(evaluateReading({ readingCm: "" })).toEqual({
      errors: { readingCm: "Enter the reading." },
    });
  });
});
