import { MANUAL_VCF_METHOD } from "./vcfMethods";

/** In display order. `vcfMethod` and `ioppSection` are defaults; no petroleum table covers water. */
export const TANK_CONTENTS = [
  { value: "HFO", label: "HFO", group: "fuel", vcfMethod: "54B-1980" },
  { value: "VLSFO", label: "VLSFO", group: "fuel", vcfMethod: "54B-1980" },
  { value: "MGO", label: "MGO", group: "fuel", vcfMethod: "54B-1980" },
  { value: "LO", label: "Lube oil", group: "lubeOil", vcfMethod: "54D-1980" },
  { value: "cylinder oil", label: "Cylinder oil", group: "lubeOil", vcfMethod: "54D-1980" },
  { value: "sludge", label: "Sludge", group: "residue", vcfMethod: "54B-1980", ioppSection: "3.1" },
  {
    value: "bilge",
    label: "Bilge",
    group: "residue",
    vcfMethod: MANUAL_VCF_METHOD,
    ioppSection: "3.3",
  },
  {
    value: "oily water",
    label: "Oily water",
    group: "residue",
    vcfMethod: MANUAL_VCF_METHOD,
    ioppSection: "3.3",
  },
  { value: "fresh water", label: "Fresh water", group: "other", vcfMethod: MANUAL_VCF_METHOD },
  { value: "other", label: "Other", group: "other", vcfMethod: "54B-1980" },
];

export const TANK_CONTENT_GROUPS = [
  { value: "fuel", label: "Fuel" },
  { value: "lubeOil", label: "Lube oil" },
  { value: "residue", label: "Sludge and bilge" },
  { value: "other", label: "Other" },
];

export function getTankContent(content) {
  return TANK_CONTENTS.find((entry) => entry.value === content);
}

/** Returns the SelectField option for `tank`. */
export function buildTankOption(tank) {
  return { value: tank.id, label: tank.name, detail: getTankContent(tank.content).label };
}
