import { TORQUE_FIELD } from "../commonFields";
import { defineCalculator } from "../defineCalculator";
import { findBoreError } from "./annulus";

export const shaftShearStress = defineCalculator({
  id: "shaftShearStress",
  title: "Shaft shear stress",
  description: "Solid or hollow shaft in torsion",
  icon: "sync-outline",
  fields: [
    {
      name: "outerDiameterMm",
      label: "Shaft diameter",
      term: "Diameter",
      unit: "mm",
      min: 5,
      max: 2000,
    },
    {
      name: "innerDiameterMm",
      label: "Bore",
      unit: "mm",
      min: 0,
      max: 2000,
      defaultValue: "0",
      hint: "The bore of a solid shaft is 0.",
    },
    TORQUE_FIELD,
  ],
  findErrors: findBoreError,
  calculateOutputs({ torqueKnM, outerDiameterMm, innerDiameterMm }) {
    const sectionModulusMm3 =
      (Math.PI * (outerDiameterMm ** 4 - innerDiameterMm ** 4)) / (16 * outerDiameterMm);
    return { sectionModulusMm3, shearStressMpa: (1e6 * torqueKnM) / sectionModulusMm3 };
  },
  outputs: [
    {
      name: "sectionModulusMm3",
      label: "Polar section modulus",
      unit: "mm³",
      formula: "π × ({outerDiameterMm}⁴ − {innerDiameterMm}⁴) / (16 × {outerDiameterMm})",
    },
    {
      name: "shearStressMpa",
      label: "Shear stress",
      unit: "MPa",
      decimalCount: 2,
      formula: "1000000 × {torqueKnM} / {sectionModulusMm3}",
    },
  ],
  resultNames: ["shearStressMpa"],
  notes: [
    "This is the stress at the surface of a plain round shaft. Keyways, fillets, bending and vibration raise it.",
  ],
});
