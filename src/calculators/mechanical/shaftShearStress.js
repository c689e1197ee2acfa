import { TORQUE_FIELD } from "../commonFields";
import { defineCalculator } from "../defineCalculator";
import { BORE_FIELD, findBoreError, OUTER_DIAMETER_FIELD } from "./annulus";

export const shaftShearStress = defineCalculator({
  id: "shaftShearStress",
  title: "Shaft shear stress",
  description: "Solid or hollow shaft in torsion",
  icon: "sync-outline",
  fields: [
    { ...OUTER_DIAMETER_FIELD, label: "Shaft diameter" },
    { ...BORE_FIELD, defaultValue: "0", hint: "The bore of a solid shaft is 0." },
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
