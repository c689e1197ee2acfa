import { normalizeSearchText, splitSearchTerms } from "@/src/lib/text";

import * as bilge from "./bilge";
import * as bunkering from "./bunkering";
import * as equipment from "./equipment";
import * as inventories from "./inventories";
import * as other from "./other";
import * as sludge from "./sludge";

/**
 * The operations by id. Each has:
 *   title, code, itemNumbers?   how the list names it
 *   keywords?                   other words that the search matches
 *   fields                      its form, see ../fields.js
 *   timeName                    the time field that dates the entry and orders its tank events
 *   buildBlocks(facts)          its coded blocks; `facts` is the input with each tank resolved
 *   findErrors(input)?          messages by field name, for rules that span fields
 *   equipment?                  "separator", "incinerator" or "boiler", for the rate checks
 *   continues?                  the operation whose latest entry pre-fills `fieldNames`
 */
export const OPERATIONS = Object.fromEntries(
  Object.entries({ ...inventories, ...sludge, ...bilge, ...equipment, ...bunkering, ...other }).map(
    ([id, definition]) => [id, { id, timeName: "completedAt", ...definition }],
  ),
);

const OPERATION_GROUPS = [
  {
    title: "Most used",
    operationIds: [
      "sludgeTankTransfer",
      "sludgeIncineration",
      "sludgeWaterEvaporation",
      "bilgeWellsToHoldingTank",
      "bilgeDischargeOverboard",
      "weeklySludgeInventory",
    ],
  },
  {
    title: "Sludge",
    operationIds: [
      "sludgeDisposalAshore",
      "manualSludgeCollection",
      "sludgeWaterDrain",
      "sludgeBoilerBurning",
      "sludgeFuelRegeneration",
      "sludgeToSlopTank",
    ],
  },
  {
    title: "Bilge water",
    operationIds: [
      "bilgeTankTransfer",
      "bilgeDisposalAshore",
      "bilgeToSludgeTank",
      "bilgeTankInventory",
      "bilgeToSlopTank",
    ],
  },
  {
    title: "Bunkers",
    operationIds: ["fuelBunkering", "lubricatingOilBunkering", "fuelDebunkering"],
  },
  {
    title: "15 ppm equipment",
    operationIds: [
      "equipmentTest",
      "valveSealing",
      "valveUnsealing",
      "filteringEquipmentFailure",
      "filteringEquipmentRestoration",
      "automaticBilgeTransfer",
      "automaticBilgeDischarge",
      "manualModeRestoration",
    ],
  },
  {
    title: "Other",
    operationIds: [
      "generalRemark",
      "accidentalDischarge",
      "fuelTankBallasting",
      "fuelTankWaterDischarge",
    ],
  },
];

export function describeCode({ code, itemNumbers }) {
  return itemNumbers ? `Code ${code} ${itemNumbers}` : `Code ${code}`;
}

/** Returns each group's `{ title, operations }`, with the operations that match every word of `query`. */
export function searchOperationGroups(query) {
  const terms = splitSearchTerms(query);
  return OPERATION_GROUPS.map(({ title, operationIds }) => ({
    title,
    operations: operationIds
      .map((id) => OPERATIONS[id])
      .filter((operation) => {
        const searchText = normalizeSearchText(
          [operation.title, describeCode(operation), operation.equipment, operation.keywords].join(
            " ",
          ),
        );
        return terms.every((term) => searchText.includes(term));
      }),
  }));
}
