import { DENSITY_15_RANGE } from "@/src/lib/bunkerMass";
import { sumValues } from "@/src/lib/numbers";

import { FUEL_MASS_RANGE, SULPHUR_RANGE, VISCOSITY_RANGE } from "../commonFields";
import { defineCalculator } from "../defineCalculator";

const COMPONENT_LETTERS = ["A", "B"];
const MIN_TOTAL_MASS_T = 0.001;

export const fuelBlend = defineCalculator({
  id: "fuelBlend",
  title: "Blending",
  description: "Density, viscosity and sulphur",
  keywords: "mix commingle Refutas sulfur",
  icon: "flask-outline",
  fields: COMPONENT_LETTERS.flatMap(buildComponentFields),
  findErrors({ massAT, massBT }) {
    return massAT + massBT >= MIN_TOTAL_MASS_T
      ? null
      : { massBT: "Enter a mass for at least one fuel." };
  },
  deriveInputs: (inputs) => ({
    components: COMPONENT_LETTERS.map((letter) => ({
      massT: inputs[`mass${letter}T`],
      density15TPerM3: inputs[`density${letter}TPerM3`],
      viscosityCSt: inputs[`viscosity${letter}CSt`],
      sulphurPercent: inputs[`sulphur${letter}Percent`],
    })),
  }),
  calculateOutputs({ components }) {
    const totalMassT = sumValues(components.map((fuel) => fuel.massT));
    const totalVolumeM3 = sumValues(components.map((fuel) => fuel.massT / fuel.density15TPerM3));

    function averageByMass(getValue) {
      return sumValues(components.map((fuel) => fuel.massT * getValue(fuel))) / totalMassT;
    }

    const blendIndex = averageByMass((fuel) => Math.log(Math.log(fuel.viscosityCSt + 0.8)));
    const hasSulphur = components.every((fuel) => Number.isFinite(fuel.sulphurPercent));
    return {
      totalMassT,
      totalVolumeM3,
      density15TPerM3: totalMassT / totalVolumeM3,
      // Refutas scales this index by 14.534 and adds 10.975; both cancel in a weighted mean.
      blendIndex,
      refutasViscosityCSt: Math.exp(Math.exp(blendIndex)) - 0.8,
      sulphurPercent: hasSulphur ? averageByMass((fuel) => fuel.sulphurPercent) : null,
    };
  },
  outputs: [
    {
      name: "totalMassT",
      label: "Total mass",
      unit: "t",
      decimalCount: 2,
      formula: "{massAT} + {massBT}",
    },
    {
      name: "totalVolumeM3",
      label: "Volume at 15 °C",
      unit: "m³",
      decimalCount: 2,
      formula: "{massAT} / {densityATPerM3} + {massBT} / {densityBTPerM3}",
    },
    {
      name: "density15TPerM3",
      label: "Blend density at 15 °C",
      unit: "t/m³",
      decimalCount: 4,
      formula: "{totalMassT} / {totalVolumeM3}",
    },
    {
      name: "blendIndex",
      label: "Blending index",
      formula:
        "({massAT} × ln(ln({viscosityACSt} + 0.8)) + {massBT} × ln(ln({viscosityBCSt} + 0.8))) / {totalMassT}",
    },
    {
      name: "refutasViscosityCSt",
      label: "Est. viscosity",
      unit: "cSt",
      decimalCount: 1,
      formula: "exp(exp({blendIndex})) − 0.8",
    },
    {
      name: "sulphurPercent",
      label: "Sulphur",
      unit: "%",
      decimalCount: 3,
      formula: "({massAT} × {sulphurAPercent} + {massBT} × {sulphurBPercent}) / {totalMassT}",
    },
  ],
  resultNames: ["density15TPerM3", "refutasViscosityCSt", "sulphurPercent", "totalMassT"],
  notes: [
    "Density is the total mass over the total volume. Sulphur shows when it is entered for both fuels.",
    "Viscosity is a Refutas estimate, at the temperature at which both were entered. Delivery notes quote residual fuel at 50 °C and distillate at 40 °C, so convert one with Viscosity at temperature first.",
    "The result does not say whether the fuels are compatible. Test before you mix them.",
  ],
});

function buildComponentFields(letter) {
  return [
    {
      name: `mass${letter}T`,
      label: `Mass ${letter}`,
      heading: `Fuel ${letter}`,
      ...FUEL_MASS_RANGE,
    },
    {
      name: `density${letter}TPerM3`,
      label: `Density ${letter} at 15 °C`,
      term: `Density ${letter}`,
      ...DENSITY_15_RANGE,
    },
    {
      name: `viscosity${letter}CSt`,
      label: `Viscosity ${letter}`,
      ...VISCOSITY_RANGE,
      hint: "Enter both viscosities at the same temperature.",
    },
    {
      name: `sulphur${letter}Percent`,
      label: `Sulphur ${letter}`,
      ...SULPHUR_RANGE,
      isOptional: true,
    },
  ];
}
