import { FLOW_RANGE, POWER_RANGE, SPEED_RANGE } from "../commonFields";
import { defineCalculator } from "../defineCalculator";

export const pumpAffinity = defineCalculator({
  id: "pumpAffinity",
  title: "Pump affinity laws",
  description: "Flow, head and power at another speed",
  icon: "options-outline",
  keywords: "centrifugal VFD frequency rpm",
  isEstimate: true,
  fields: [
    { name: "referenceSpeedRpm", label: "Known speed", ...SPEED_RANGE },
    { name: "speedRpm", label: "New speed", ...SPEED_RANGE },
    { name: "referenceFlowM3PerH", label: "Known flow", ...FLOW_RANGE },
    { name: "referenceHeadM", label: "Known head", unit: "m", min: 0, max: 3000 },
    { name: "referencePowerKw", label: "Known power", ...POWER_RANGE },
  ],
  calculateOutputs(inputs) {
    const speedRatio = inputs.speedRpm / inputs.referenceSpeedRpm;
    return {
      speedRatio,
      flowM3PerH: inputs.referenceFlowM3PerH * speedRatio,
      headM: inputs.referenceHeadM * speedRatio ** 2,
      powerKw: inputs.referencePowerKw * speedRatio ** 3,
    };
  },
  outputs: [
    { name: "speedRatio", label: "Speed ratio", formula: "{speedRpm} / {referenceSpeedRpm}" },
    {
      name: "flowM3PerH",
      label: "New flow",
      unit: "m³/h",
      decimalCount: 2,
      formula: "{referenceFlowM3PerH} × {speedRatio}",
    },
    {
      name: "headM",
      label: "New head",
      unit: "m",
      decimalCount: 2,
      formula: "{referenceHeadM} × {speedRatio}²",
    },
    {
      name: "powerKw",
      label: "New power",
      unit: "kW",
      decimalCount: 2,
      formula: "{referencePowerKw} × {speedRatio}³",
    },
  ],
  resultNames: ["flowM3PerH", "headM", "powerKw"],
  notes: [
    "The laws hold for a centrifugal pump with the same impeller and efficiency.",
    "Against a static head, the flow falls faster than the speed.",
  ],
});
