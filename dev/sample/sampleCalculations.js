import { getCalculator } from "@/src/calculators";
import { getDefaultValues } from "@/src/calculators/defineCalculator";
import { evaluateCalculator } from "@/src/calculators/evaluateCalculator";
import {
  buildTransferResult,
  evaluateTransfer,
  TRANSFER_KIND,
} from "@/src/calculators/fuelQuantity/transfer";

const CALCULATIONS = [
  {
    kind: "fuelBlend",
    title: "No.2 P with new bunkers",
    hoursAgo: 122,
    values: {
      massAT: "310",
      densityATPerM3: "0.9500",
      viscosityACSt: "180",
      sulphurAPercent: "0.48",
      massBT: "22",
      densityBTPerM3: "0.9215",
      viscosityBCSt: "46",
      sulphurBPercent: "0.44",
    },
  },
  {
    kind: "injectionTemperature",
    title: "VLSFO preheat",
    hoursAgo: 98,
    values: { viscosity1CSt: "180", targetViscosityCSt: "13" },
  },
  {
    kind: "sfoc",
    title: "ME performance test",
    hoursAgo: 51,
    values: {
      volumeM3: "3.42",
      densityAtMeterTPerM3: "0.8920",
      powerKw: "5850",
      durationH: "3",
      lcvMjPerKg: "41.2",
    },
  },
  {
    kind: "propellerSlip",
    title: "Noon slip",
    hoursAgo: 22,
    values: { pitchM: "4.62", speedRpm: "88.4", durationH: "24", observedDistanceNmi: "298" },
  },
];

export async function seedCalculations(context) {
  const { services, clock, vessel } = context;
  for (const { kind, title, hoursAgo, values } of CALCULATIONS) {
    const calculator = getCalculator(kind);
    const inputs = { ...getDefaultValues(calculator), ...values, title };
    const { result } = evaluateCalculator(calculator, inputs);
    clock.setHoursAgo(hoursAgo);
    await services.calculations.createCalculation(vessel.id, { kind, title, inputs, ...result });
  }
  await seedTransfer(context);
}

async function seedTransfer({ services, clock, vessel, tanksByName }) {
  const title = "Settling tank top-up";
  const inputs = {
    sourceTankId: tanksByName["No.1 FO Tank S"].id,
    destinationTankId: tanksByName["FO Settling Tank"].id,
    quantityM3: "5.5",
    title,
  };
  const { transfer } = evaluateTransfer(await services.tanks.listTanks(vessel.id), inputs);
  clock.setHoursAgo(0.5);
  await services.calculations.createCalculation(
    vessel.id,
    { kind: TRANSFER_KIND, title, inputs, ...buildTransferResult(transfer) },
    { recordsTransfer: true },
  );
}
