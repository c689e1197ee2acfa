import { describe, expect, it } from "vitest";

import { addRecentToolId, getTool, searchTools } from "./tools";

function searchToolIds(query) {
  return searchTools(query).map((tool) => tool.id);
}

describe("searchTools", () => {
  it.each([
    ["psi", "pressureConversion"],
    ["co2", "co2Emission"],
    ["SFOC", "sfoc"],
    ["point dew", "scavengeDewPoint"],
    ["ullage", "bunker"],
  ])("finds %s", (query, toolId) => {
    expect(searchToolIds(query)).toEqual([toolId]);
  });

  it("lists title matches before other matches", () => {
    expect(searchToolIds("viscosity").slice(0, 2)).toEqual([
      "viscosityAtTemperature",
      "viscosityConversion",
    ]);
  });
});

describe("addRecentToolId", () => {
  it("keeps the latest three", () => {
    expect(addRecentToolId(["ccai", "lmtd", "sfoc"], getTool("pipeFlow"))).toEqual([
      "pipeFlow",
      "ccai",
      "lmtd",
    ]);
  });

  it("moves a repeated tool to the front", () => {
    expect(addRecentToolId(["ccai", "lmtd"], getTool("lmtd"))).toEqual(["lmtd", "ccai"]);
  });

  it("leaves out the fuel quantity tools", () => {
    expect(addRecentToolId([], getTool("bunker"))).toEqual([]);
  });
});
