import { VOLUME_RANGE } from "@/src/lib/tankSchema";

// A field is `{ type, name, label }` plus the options of its type. Any field can also have:
//   isOptional     blank gives null
//   isRemembered   the vessel's latest entry of the same operation pre-fills it
//   isVisible      a function of the form values; a hidden field is neither validated nor stored

export function defineText(name, label, options) {
  return { type: "text", name, label, ...options };
}

export function defineNumber(name, label, options) {
  return { type: "number", name, label, ...options };
}

export function defineVolume(name, label, options) {
  return { type: "quantity", name, label, ...VOLUME_RANGE, min: 0.001, ...options };
}

/** The form appends "date" and "time" to `label`. */
export function defineTime(name, label, options) {
  return { type: "time", name, label, ...options };
}

export function definePosition(name, label) {
  return { type: "position", name, label };
}

/**
 * The tank's balance changes by `sign` times the field `quantityName`; a `sign` of 0 only names the
 * tank. `printsRetained` says whether the entry prints its content after the operation.
 */
export function defineTank(name, label, options) {
  return {
    type: "tank",
    name,
    label,
    quantityName: "quantityM3",
    printsRetained: true,
    ...options,
  };
}

export function defineSource(scope, options) {
  return defineTank("source", "From tank", { scope, sign: -1, ...options });
}

export function defineDestination(scope, options) {
  return defineTank("destination", "To tank", { scope, sign: 1, ...options });
}

export const COMPLETION_TIME = defineTime("completedAt", "Completion");
export const START_TIME = defineTime("startedAt", "Start");
export const STOP_TIME = defineTime("stoppedAt", "Stop", { follows: START_TIME });
export const QUANTITY = defineVolume("quantityM3", "Quantity");
export const PORT = defineText("port", "Port");
export const RECEIVER = defineText("receiverName", "Received by", {
  hint: "The barge, truck or facility named on the receipt.",
});
export const SLOP_TANK = defineText("slopTankName", "Slop tank", {
  isRemembered: true,
  hint: "Part II of the book also needs a code J entry.",
});

export const OFFICER_FIELDS = [
  defineText("officerName", "Officer in charge", {
    autoCapitalize: "words",
    requiredMessage: "Enter the name of the officer who signs.",
  }),
  defineText("officerRank", "Rank", {
    autoCapitalize: "words",
    requiredMessage: "Enter the officer's rank.",
    isLast: true,
  }),
];

export const MISSED_ENTRY_FIELDS = [
  defineText("missedReason", "Why it was missed"),
  defineTime("recordedAt", "Recording"),
  defineText("recorderName", "Officer recording it", { autoCapitalize: "words" }),
  defineText("recorderRank", "Recording officer's rank", { autoCapitalize: "words", isLast: true }),
].map((field) => ({ ...field, isVisible: (values) => Boolean(values.isMissed) }));

export function listAllFields(operation) {
  return [...operation.fields, ...OFFICER_FIELDS, ...MISSED_ENTRY_FIELDS];
}

export function filterVisibleFields(fields, values) {
  return fields.filter((field) => field.isVisible?.(values) ?? true);
}
