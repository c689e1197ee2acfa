import { cylinderOilFeedRate } from "./enginePerformance/cylinderOilFeedRate";
import { indicatedPower } from "./enginePerformance/indicatedPower";
import { meanEffectivePressure } from "./enginePerformance/meanEffectivePressure";
import { meanPistonSpeed } from "./enginePerformance/meanPistonSpeed";
import { sfoc } from "./enginePerformance/sfoc";
import { npshAvailable } from "./fluidSystems/npshAvailable";
import { pipeFlow } from "./fluidSystems/pipeFlow";
import { pumpAffinity } from "./fluidSystems/pumpAffinity";
import { pumpPower } from "./fluidSystems/pumpPower";
import { apiGravity } from "./fuelQuality/apiGravity";
import { ccai } from "./fuelQuality/ccai";
import { co2Emission } from "./fuelQuality/co2Emission";
import { density15 } from "./fuelQuality/density15";
import { fuelChangeover } from "./fuelQuality/fuelChangeover";
import { injectionTemperature } from "./fuelQuality/injectionTemperature";
import { netSpecificEnergy } from "./fuelQuality/netSpecificEnergy";
import { viscosityAtTemperature } from "./fuelQuality/viscosityAtTemperature";
import { fuelBlend } from "./fuelQuantity/fuelBlend";
import { boltTorque } from "./mechanical/boltTorque";
import { hydraulicJackForce } from "./mechanical/hydraulicJackForce";
import { shaftShearStress } from "./mechanical/shaftShearStress";
import { propellerLaw } from "./shaftPower/propellerLaw";
import { propellerSlip } from "./shaftPower/propellerSlip";
import { shaftPower } from "./shaftPower/shaftPower";
import { shaftTorque } from "./shaftPower/shaftTorque";
import { horizontalCylinderVolume } from "./tankGeometry/horizontalCylinderVolume";
import { rectangularTankVolume } from "./tankGeometry/rectangularTankVolume";
import { sphereVolume } from "./tankGeometry/sphereVolume";
import { verticalCylinderVolume } from "./tankGeometry/verticalCylinderVolume";
import { heatDuty } from "./thermal/heatDuty";
import { lmtd } from "./thermal/lmtd";
import { saturatedSteam } from "./thermal/saturatedSteam";
import { scavengeDewPoint } from "./thermal/scavengeDewPoint";
import { tankHeatingTime } from "./thermal/tankHeatingTime";
import { thermalExpansion } from "./thermal/thermalExpansion";
import { UNIT_CONVERSIONS } from "./unitConversion/unitConversions";

/** In display order. */
export const CALCULATOR_CATEGORIES = [
  {
    id: "fuelQuantity",
    title: "Fuel quantity",
    description: "Bunkers and transfers",
    icon: "speedometer-outline",
    calculators: [fuelBlend],
  },
  {
    id: "enginePerformance",
    title: "Engine performance",
    description: "SFOC and power",
    icon: "pulse-outline",
    calculators: [
      sfoc,
      cylinderOilFeedRate,
      indicatedPower,
      meanEffectivePressure,
      meanPistonSpeed,
    ],
  },
  {
    id: "shaftPower",
    title: "Shaft power",
    description: "Torque, speed, slip",
    icon: "sync-outline",
    calculators: [shaftPower, shaftTorque, propellerLaw, propellerSlip],
  },
  {
    id: "fuelQuality",
    title: "Fuel quality",
    description: "Density and viscosity",
    icon: "flame-outline",
    calculators: [
      density15,
      apiGravity,
      viscosityAtTemperature,
      injectionTemperature,
      ccai,
      netSpecificEnergy,
      fuelChangeover,
      co2Emission,
    ],
  },
  {
    id: "tankGeometry",
    title: "Tank geometry",
    description: "Volume from shape",
    icon: "cube-outline",
    calculators: [
      rectangularTankVolume,
      horizontalCylinderVolume,
      verticalCylinderVolume,
      sphereVolume,
    ],
  },
  {
    id: "fluidSystems",
    title: "Fluid systems",
    description: "Pumps and pipes",
    icon: "water-outline",
    calculators: [pumpPower, pumpAffinity, pipeFlow, npshAvailable],
  },
  {
    id: "thermal",
    title: "Thermal",
    description: "Heat and steam",
    icon: "thermometer-outline",
    calculators: [
      heatDuty,
      lmtd,
      tankHeatingTime,
      thermalExpansion,
      saturatedSteam,
      scavengeDewPoint,
    ],
  },
  {
    id: "mechanical",
    title: "Mechanical",
    description: "Shafts, bolts, jacks",
    icon: "cog-outline",
    calculators: [shaftShearStress, boltTorque, hydraulicJackForce],
  },
  {
    id: "unitConversion",
    title: "Unit conversions",
    description: "Every unit at once",
    icon: "repeat-outline",
    calculators: UNIT_CONVERSIONS,
  },
];

export const CALCULATORS = CALCULATOR_CATEGORIES.flatMap((category) => category.calculators);

export function getCalculator(calculatorId) {
  return CALCULATORS.find((calculator) => calculator.id === calculatorId);
}
