import { seedCalculations } from "./sampleCalculations";
import { seedLogbook } from "./sampleLogbook";
import { seedOrb } from "./sampleOrb";
import { seedRecords } from "./sampleRecords";
import { seedSurveys } from "./sampleSurveys";
import { seedTanks } from "./sampleTanks";
import { seedWorkLists } from "./sampleWorkLists";

const SEEDS = [seedLogbook, seedWorkLists, seedRecords, seedCalculations, seedOrb, seedSurveys];

/** Creates the sample vessel through the real services. `context` is `{ adapters, clock, services }`. */
export async function seedSampleData(context) {
  const vessel = await context.services.vessels.createVessel({
    name: "MV Northern Reach",
    imo: "9074729",
    type: "Bulk carrier",
    flag: "Marshall Islands",
    grossTonnage: 36_420,
    mainEngineSummary: "MAN B&W 6S50ME-C9.7, 8200 kW at 99 rpm",
  });
  const tanksByName = await seedTanks({ ...context, vessel });
  for (const seedRecordsOfArea of SEEDS) {
    context.clock.setHoursAgo(0);
    await seedRecordsOfArea({ ...context, vessel, tanksByName });
  }
}
