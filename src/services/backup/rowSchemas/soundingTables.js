import { z } from "zod";

import { findRowErrors, MAX_ROW_COUNT } from "@/src/calibration/tableRules";

const numbersSchema = z.array(z.number());

export const soundingTableSchema = z
  .object({
    rowCount: z.int().max(MAX_ROW_COUNT),
    calibration: z.array(z.looseObject({})).refine((rows) => findRowErrors(rows).length === 0),
    trimTable: z.object({ trimsM: numbersSchema, volumesM3: z.array(numbersSchema) }).nullable(),
    heelTable: z
      .object({ heelsDeg: numbersSchema, correctionsM3: z.array(numbersSchema) })
      .nullable(),
  })
  .refine(
    ({ rowCount, calibration, trimTable, heelTable }) =>
      calibration.length === rowCount &&
      (!trimTable || isMatrix(trimTable.volumesM3, rowCount, trimTable.trimsM)) &&
      (!heelTable || isMatrix(heelTable.correctionsM3, rowCount, heelTable.heelsDeg)),
  );

function isMatrix(rows, rowCount, columnKeys) {
  return (
    columnKeys.length > 0 &&
    columnKeys.every((key, index) => index === 0 || key > columnKeys[index - 1]) &&
    rows.length === rowCount &&
    rows.every((row) => row.length === columnKeys.length)
  );
}
