import {
  COMPLETION_TIME,
  defineDestination,
  definePosition,
  defineSource,
  defineText,
  defineTime,
  START_TIME,
  STOP_TIME,
} from "../fields";
import { BILGE_TANKS } from "../tankScopes";
import { createBlock, formatPosition, formatTime } from "../wording";

const UNMETERED_TANK = {
  sign: 0,
  printsRetained: false,
  hint: "The quantity is not known, so sound the tank afterwards.",
};
const OPTIONAL_STOP_TIME = {
  ...STOP_TIME,
  isOptional: true,
  hint: "Leave the stop time blank while the system is still in automatic.",
};
const FAILURE_TIME = defineTime("failedAt", "Failure");
const REPAIR_TIME = defineTime("restoredAt", "Repair", { follows: FAILURE_TIME });
const FAILURE_REASON = defineText("reason", "Reason for the failure");
const VALVE_FIELDS = [
  COMPLETION_TIME,
  defineText("valveName", "Valve number", { isRemembered: true, autoCapitalize: "characters" }),
  defineText("sealNumber", "Seal number", { autoCapitalize: "characters" }),
];

export const automaticBilgeDischarge = {
  title: "Automatic discharge overboard",
  code: "E",
  itemNumbers: "16, 18",
  timeName: "startedAt",
  equipment: "separator",
  fields: [
    START_TIME,
    OPTIONAL_STOP_TIME,
    defineSource(BILGE_TANKS, UNMETERED_TANK),
    definePosition("startPosition", "Start"),
  ],
  buildBlocks: (facts) => [
    createBlock(
      "E",
      [
        "16",
        `Pump start ${formatTime(facts.startedAt, facts)} at ${formatPosition(facts.startPosition)} from ${facts.source.name}`,
      ],
      ...buildManualModeRows(facts),
    ),
  ],
};

export const automaticBilgeTransfer = {
  title: "Automatic transfer to holding tank",
  code: "E",
  itemNumbers: "17, 18",
  timeName: "startedAt",
  fields: [START_TIME, OPTIONAL_STOP_TIME, defineDestination(BILGE_TANKS, UNMETERED_TANK)],
  buildBlocks: (facts) => [
    createBlock(
      "E",
      ["17", `Transfer start ${formatTime(facts.startedAt, facts)} to ${facts.destination.name}`],
      ...buildManualModeRows(facts),
    ),
  ],
};

export const manualModeRestoration = {
  title: "System set back to manual",
  code: "E",
  itemNumbers: "18",
  timeName: "stoppedAt",
  fields: [defineTime("stoppedAt", "Stop")],
  buildBlocks: (facts) => [createBlock("E", ...buildManualModeRows(facts))],
};

export const filteringEquipmentFailure = {
  title: "15 ppm equipment failed",
  keywords: "failure separator OWS",
  code: "F",
  itemNumbers: "19 to 21",
  timeName: "failedAt",
  fields: [
    FAILURE_TIME,
    { ...REPAIR_TIME, isOptional: true, hint: "Leave the repair time blank until it works again." },
    FAILURE_REASON,
    defineText("repairNote", "State of the repair", {
      isOptional: true,
      hint: "Optional, such as spare part ordered.",
      autoCapitalize: "none",
    }),
  ],
  buildBlocks: buildFailureBlocks,
};

export const filteringEquipmentRestoration = {
  title: "15 ppm equipment repaired",
  keywords: "separator OWS",
  code: "F",
  itemNumbers: "19 to 21",
  timeName: "restoredAt",
  fields: [FAILURE_TIME, REPAIR_TIME, FAILURE_REASON],
  continues: { operation: "filteringEquipmentFailure", fieldNames: ["failedAt", "reason"] },
  buildBlocks: buildFailureBlocks,
};

export const valveSealing = {
  title: "Overboard valve sealed",
  code: "I",
  fields: VALVE_FIELDS,
  buildBlocks: (facts) => buildValveBlocks(facts, "sealed"),
};

export const valveUnsealing = {
  title: "Overboard valve unsealed",
  code: "I",
  fields: [
    ...VALVE_FIELDS,
    defineText("reason", "Unsealed for", {
      hint: "Such as normal operation.",
      autoCapitalize: "none",
    }),
  ],
  continues: { operation: "valveSealing", fieldNames: ["valveName", "sealNumber"] },
  buildBlocks: (facts) => buildValveBlocks(facts, `unsealed for ${facts.reason}`),
};

export const equipmentTest = {
  title: "Equipment test",
  keywords: "15 ppm alarm separator OWS",
  code: "I",
  fields: [
    defineTime("completedAt", "Test"),
    defineText("equipmentName", "Equipment tested", {
      isRemembered: true,
      hint: "Such as 15 ppm alarm and automatic stopping device.",
    }),
    defineText("testResult", "Result", { autoCapitalize: "none" }),
  ],
  buildBlocks: (facts) => [
    createBlock("I", [
      "",
      `${facts.equipmentName} tested at ${formatTime(facts.completedAt, facts)}: ${facts.testResult}`,
    ]),
  ],
};

function buildManualModeRows(facts) {
  if (!facts.stoppedAt) return [];
  return [["18", `Stop ${formatTime(facts.stoppedAt, facts)}, system set to manual`]];
}

function buildFailureBlocks(facts) {
  const repairText = facts.restoredAt ? formatTime(facts.restoredAt, facts) : "Not known";
  return [
    createBlock(
      "F",
      ["19", formatTime(facts.failedAt, facts)],
      ["20", facts.repairNote ? `${repairText}, ${facts.repairNote}` : repairText],
      ["21", facts.reason],
    ),
  ];
}

function buildValveBlocks({ valveName, sealNumber }, actionText) {
  return [
    createBlock("I", [
      "",
      `Overboard valve ${valveName} from 15 ppm unit ${actionText}, seal no. ${sealNumber}`,
    ]),
  ];
}
