import { formatFieldText, parseDecimal } from "@/src/lib/numbers";
import { getFieldErrors } from "@/src/lib/schemas";
import { createUniqueTankSchema, getDefaultIoppSection } from "@/src/lib/tankSchema";
import { normalizeSearchText } from "@/src/lib/text";

import { getStoredParts, isTableComplete, resolveTable } from "./resolveTable";
import { findTableWarnings } from "./tableRules";
import { createTableSource } from "./tableSource";

export const MAX_DRAFT_COUNT = 100;

/**
 * A draft is one table of an import. It replaces the table of `tankId`, or becomes a new tank when
 * that is null. `fields` holds only what the user entered.
 */
export function createDraft({ name, text }, tanks) {
  const matchingTanks = tanks.filter((tank) => getNameKey(tank.name) === getNameKey(name));
  return {
    sourceName: name,
    source: createTableSource(text),
    tankId: matchingTanks.length === 1 ? matchingTanks[0].id : null,
    fields: {},
    acceptsAssumedUnits: false,
  };
}

/**
 * Returns the draft's `table`, field `values` and `fieldErrors`, its `warnings`, the `tank` that it
 * updates, and the `entry` for importTanks, which is null until the draft is complete.
 */
export function evaluateDraft(draft, { tanks, signs }) {
  const tank = tanks.find(({ id }) => id === draft.tankId);
  const heightText = draft.fields.referenceHeightCm ?? formatFieldText(tank?.referenceHeightCm);
  const table = resolveTable(draft.source.analysis, {
    ...signs,
    referenceHeightCm: parseDecimal(heightText),
    acceptsAssumedUnits: draft.acceptsAssumedUnits,
  });
  const values = {
    ...(tank ?? suggestTank(draft, table)),
    capacityM3: formatFieldText(tank?.capacityM3 ?? table.rows.at(-1)?.volumeM3),
    referenceHeightCm: formatFieldText(tank?.referenceHeightCm ?? table.referenceHeightCm),
    ...draft.fields,
  };
  const { data, error } = createUniqueTankSchema(tanks, draft.tankId).safeParse(values);
  const isComplete = !error && isTableComplete(table);
  return {
    tank,
    table,
    values,
    fieldErrors: error ? getFieldErrors(error) : {},
    warnings: findTableWarnings(table, values),
    entry: isComplete
      ? { tankId: draft.tankId, input: { ...data, ...getStoredParts(table) } }
      : null,
  };
}

/** Returns whether accepting cm and m³ would answer every open unit question of `draft`. */
export function canAcceptAssumedUnits({ source, acceptsAssumedUnits }) {
  const { assumedUnits, doubtfulUnits } = source.analysis;
  return !acceptsAssumedUnits && assumedUnits.length > 0 && doubtfulUnits.length === 0;
}

/** Returns the name of a tank that two of the evaluated drafts would both write, or null. */
export function findRepeatedTankName(evaluations) {
  const keys = evaluations.map(({ tank, values }) => tank?.id ?? getNameKey(values.name));
  const repeatedIndex = keys.findIndex((key, index) => keys.indexOf(key) < index);
  return evaluations[repeatedIndex]?.values.name ?? null;
}

function suggestTank({ sourceName, fields }, { isByUllage }) {
  return {
    name: sourceName,
    content: null,
    ioppSection: getDefaultIoppSection(fields.content),
    mode: isByUllage ? "ullage" : "sounding",
  };
}

/** A file named "no2_fo_tank_p" matches the tank "No.2 FO Tank (P)". */
function getNameKey(name) {
  return normalizeSearchText(name).replace(/[\s._()-]/g, "");
}
