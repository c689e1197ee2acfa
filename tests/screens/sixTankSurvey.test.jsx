import { screen } from "@testing-library/react-native";

import {
  fillFields,
  pressButton,
  pressControl,
  pressOption,
  renderApp,
  restartApp,
} from "../support/screenActions";
import { openSurvey } from "../support/surveyActions";
import { createTestTank, createTestVessel } from "../support/testWorkspace";
import { listBalancesM3 } from "../support/transferFixtures";

// At full height, each metre of trim removes 5 m³. Each degree to starboard adds 1 m³.
// prettier-ignore
const trimTable = { trimsM: [0, 2], volumesM3: [[0, 0], [500, 490]] };
// prettier-ignore
const heelTable = { heelsDeg: [-2, 0, 2], correctionsM3: [[-2, 0, 2], [-2, 0, 2]] };

const TANKS = [
  { name: "1P", calibration: buildCalibration(0, 500), trimTable },
  { name: "1S", calibration: buildCalibration(0, 500), trimTable, heelTable },
  { name: "2P", calibration: buildCalibration(2, 402) },
  { name: "2S", calibration: buildCalibration(0, 400), mode: "ullage", referenceHeightCm: 1100 },
  { name: "Settling", calibration: [] },
  { name: "Overflow", calibration: buildCalibration(0, 20) },
];

// The expected figures use no app code. With ρ in kg/m³, Table 54B gives
// VCF = exp(−x·(1 + 0.8·x)), where x = (186.9696/ρ² + 0.4862/ρ)·(t − 15).
//
// Opening, 2 m by the stern and 1° to starboard:
//             oil, m³                VCF      at 15 °C   ρ − 0.0011   t in air
//   1P        0.1 × 490      = 49    0.9892    48.471    0.9489        45.994
//   1S        0.12 × 490 + 1 = 59.8  0.9892    59.154    0.9489        56.131
//   2P        34 − 4 (water) = 30    0.9906    29.718    0.9489        28.199
//   2S        0.1 × 400      = 40    0.9906    39.624    0.9489        37.599
//   Settling                   25    0.9600    24.000    0.9489        22.774
//   Overflow                    0                                       0       total 190.697
const OPENING_FIELDS = [
  buildFields({ Sounding: "100" }, "30", "0.95"),
  buildFields({ Sounding: "120" }, "30", "0.95"),
  buildFields({ Sounding: "80", "Free water dip": "5" }, "28", "0.95"),
  buildFields({ Ullage: "1000" }, "28", "0.95"),
  buildFields({ "Observed volume": "25" }, "70", "0.95"),
  { Sounding: "0" },
];

// Closing, 1 m by the stern and 0.5° to port:
//   1P        0.8 × 495        = 396    0.9810   388.476    0.9689    376.394
//   1S        0.82 × 495 − 0.5 = 405.4  0.9810   397.697    0.9689    385.329
//   2P        282 − 4 (water)  = 278    0.9824   273.107    0.9669    264.067
//   2S        0.65 × 400       = 260    0.9824   255.424    0.9669    246.969
//   Settling                      22    0.9600    21.120    0.9489     20.041
//   Overflow  0.1 × 20         =   2    0.9860     1.972    0.9709      1.915   total 1294.715
const CLOSING_FIELDS = [
  buildFields({ Sounding: "800" }, "42", "0.97"),
  buildFields({ Sounding: "820" }, "42", "0.97"),
  buildFields({ Sounding: "700", "Free water dip": "5" }, "40", "0.968"),
  buildFields({ Ullage: "450" }, "40", "0.968"),
  buildFields({ "Observed volume": "22" }, "70", "0.95"),
  buildFields({ Sounding: "100" }, "35", "0.972"),
];

function buildCalibration(emptyVolumeM3, fullVolumeM3) {
  return [
    { levelCm: 0, volumeM3: emptyVolumeM3 },
    { levelCm: 1000, volumeM3: fullVolumeM3 },
  ];
}

function buildFields(gaugeFields, temperature, density) {
  return { ...gaugeFields, Temperature: temperature, "Density at 15 °C": density };
}

async function fillTanks([firstFields, ...otherFields]) {
  await fillFields(firstFields);
  for (const fields of otherFields) {
    await pressButton("Next tank");
    await fillFields(fields);
  }
}

it("completes a six-tank survey across a restart", async () => {
  const workspace = await createTestVessel();
  for (const tank of TANKS) await createTestTank(workspace, { capacityM3: 500, ...tank });
  await renderApp(workspace);
  await openSurvey("New survey");
  await fillFields({ "Port or place": "Santos" });
  for (const { name } of TANKS) await pressControl("checkbox", name);
  await pressButton("Go to opening readings");
  await fillFields({ Trim: "2", Heel: "1" });
  await fillTanks(OPENING_FIELDS);

  workspace.adapters.clock.setNow("2027-03-11T16:30:00Z");
  await restartApp(workspace);
  await openSurvey("Santos");
  await fillFields({ Trim: "1", Heel: "0.5" });
  await pressButton(/^Change direction of Heel/);
  await fillTanks(CLOSING_FIELDS);
  await pressButton("Go to result");
  await fillFields({ "Delivery note quantity": "1115", "Consumed meanwhile": "2.7" });
  await pressOption("In air");
  await pressButton("Finish survey");
  await pressButton("Finish");

  // Received: 1294.715 − 190.697 + 2.7 = 1106.718. Difference: −8.282, or −0.74 % of 1115.
  expect(screen.getByRole("button", { name: "Survey PDF" })).toBeOnTheScreen();
  expect(screen.getByText("190.697 t")).toBeOnTheScreen();
  expect(screen.getByText("1294.715 t")).toBeOnTheScreen();
  expect(screen.getAllByText("1106.718 t")).toHaveLength(2);
  expect(screen.getByText("Short 8.282 t (-0.74 %) against the delivery note")).toBeOnTheScreen();
  expect(screen.getByText("11 Mar 2027 16:30 LT")).toBeOnTheScreen();
  expect(await listBalancesM3(workspace)).toEqual([396, 405.4, 282, 260, 22, 2]);
});
