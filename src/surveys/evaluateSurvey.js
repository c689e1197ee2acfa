import { z } from "zod";

import {
  createFieldSchema,
  createNumberSchema,
  createTextSchema,
  getFieldErrors,
} from "@/src/lib/schemas";
import { MASS_RANGE } from "@/src/orb/bunkerTotals";

import { describeStageError, evaluateStage } from "./evaluateStage";
import { listDeletedTanks } from "./surveyInputs";
import { compareWithDeliveryNote, roundSheetFigure } from "./surveyMass";

/** Above the bunker capacity of the largest ships. */
const MAX_DELIVERY_T = 25_000;

const setupSchema = z.object({
  port: createTextSchema(),
  supplierName: createTextSchema(),
  bargeName: createTextSchema(),
});
const deliverySchema = z.object({
  bdnMassT: createNumberSchema({
    ...MASS_RANGE,
    min: 0.001,
    max: MAX_DELIVERY_T,
    rejectsThousands: true,
    requiredMessage: "Enter the quantity on the delivery note.",
  }).transform(roundSheetFigure),
  massBasis: createFieldSchema((value) =>
    value ? { value } : { errorMessage: "Choose whether the delivery note is in air or vacuum." },
  ),
  consumedMassT: createNumberSchema({
    rejectsThousands: true,
    ...MASS_RANGE,
    requiredMessage: "Enter the fuel consumed meanwhile, or 0.",
  }).transform(roundSheetFigure),
  bdnNumber: createTextSchema(),
  fuelGrade: createTextSchema(),
  sulphurPercent: createNumberSchema({ min: 0, max: 5, unit: "%", isOptional: true }),
});

/**
 * Evaluates `inputs` (see BLANK_SURVEY) against the current `tanks`, with their tables. Returns the
 * evaluation of each step, the `comparison` as far as it is known, and `problems`: at most one
 * `{ step, message }` per step, in step order. A survey without problems can be finished.
 */
export function evaluateSurvey({ inputs, tanks, now }) {
  const selectedIds = inputs.setup.tanks.map((tank) => tank.id);
  const deletedTanks = listDeletedTanks(inputs, tanks);
  // The delivery note arrives last, and the stages show tonnes before that.
  const massBasis = inputs.delivery.massBasis ?? "air";
  const context = { tanks: tanks.filter(({ id }) => selectedIds.includes(id)), massBasis, now };

  const setup = evaluateFields(setupSchema, inputs.setup);
  const opening = evaluateStage(inputs.opening, context);
  const closing = evaluateStage(inputs.closing, { ...context, previousStage: opening });
  const delivery = evaluateFields(deliverySchema, inputs.delivery);
  const problems = [
    { step: "setup", message: describeSetupError({ selectedIds, deletedTanks, setup }) },
    { step: "opening", message: describeStageError(opening) },
    { step: "closing", message: describeStageError(closing) },
    { step: "delivery", message: Object.values(delivery.errors)[0] },
  ].filter((problem) => problem.message);
  const comparison =
    deletedTanks.length === 0 ? compareStages({ opening, closing }, inputs.delivery) : null;
  return { setup, opening, closing, delivery, massBasis, deletedTanks, comparison, problems };
}

function evaluateFields(schema, fields) {
  const { data, error } = schema.safeParse(fields);
  return { values: data, errors: error ? getFieldErrors(error) : {} };
}

function describeSetupError({ selectedIds, deletedTanks: [deletedTank], setup }) {
  if (selectedIds.length === 0) return "Choose at least one tank.";
  if (deletedTank) {
    return `${deletedTank.name} has been deleted, so its readings give no volume. Untick it to go on without it.`;
  }
  return Object.values(setup.errors)[0];
}

/**
 * The received mass is known before the delivery note is, so each field is parsed on its own. The
 * note's mass is compared only once its basis is chosen.
 */
function compareStages({ opening, closing }, delivery) {
  const [consumedMassT, bdnMassT] = ["consumedMassT", "bdnMassT"].map(
    (name) => deliverySchema.shape[name].safeParse(delivery[name]).data ?? null,
  );
  if ([opening.massT, closing.massT, consumedMassT].includes(null)) return null;
  const masses = {
    openingMassT: opening.massT,
    closingMassT: closing.massT,
    consumedMassT,
    bdnMassT: delivery.massBasis ? bdnMassT : null,
  };
  return { ...masses, ...compareWithDeliveryNote(masses) };
}
