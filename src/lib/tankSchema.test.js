import { expect, it } from "vitest";

import { getFieldErrors } from "./schemas";
import { createUniqueTankSchema } from "./tankSchema";

const TANKS = [{ id: "sludge", name: "Sludge Tank" }];
const INPUT = { name: " sludge tank ", content: "sludge", capacityM3: "10" };

it("rejects the name of another tank, whatever its case", () => {
  const { error } = createUniqueTankSchema(TANKS, null).safeParse(INPUT);

  expect(getFieldErrors(error)).toEqual({ name: "This vessel already has a tank with this name." });
});

it("accepts a tank's own name", () => {
  expect(createUniqueTankSchema(TANKS, "sludge").parse(INPUT).name).toBe("sludge tank");
});

it("reports a blank name as missing", () => {
  const { error } = createUniqueTankSchema(TANKS, null).safeParse({ ...INPUT, name: "" });

  expect(getFieldErrors(error)).toEqual({ name: "Enter the tank's name." });
});
