import { getTankContent } from "@/src/lib/tankContents";

// A scope is the set of tanks that a field accepts. `content` pre-selects the tank form.

export const SLUDGE_TANKS = {
  noun: "sludge tank listed under IOPP 3.1",
  content: "sludge",
  includesTank: (tank) => tank.ioppSection === "3.1",
};

export const BILGE_TANKS = {
  noun: "bilge holding tank listed under IOPP 3.3",
  content: "bilge",
  includesTank: (tank) => tank.ioppSection === "3.3",
};

export const FUEL_TANKS = {
  noun: "fuel tank",
  content: "VLSFO",
  includesTank: (tank) => !tank.ioppSection && getTankContent(tank.content).group === "fuel",
};

export const LUBE_OIL_TANKS = {
  noun: "lube oil tank",
  content: "LO",
  includesTank: (tank) => !tank.ioppSection && getTankContent(tank.content).group === "lubeOil",
};

export const UNLISTED_TANKS = {
  noun: "tank outside IOPP 3.1 and 3.3",
  includesTank: (tank) => !tank.ioppSection && tank.content !== "fresh water",
};

export const OIL_TANKS = {
  noun: "tank that holds oil",
  includesTank: (tank) => tank.content !== "fresh water",
};
