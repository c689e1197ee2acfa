import { DATABASE_NAME, openDatabase } from "@/src/database/openDatabase";
import { createServices } from "@/src/services/createServices";

import { getVesselLimit } from "./options";
import { seedSampleData } from "./sample/seedSampleData";

/** Applies the `data`, `plan` and `orb` options before the app opens the database. */
export async function prepareDatabase(adapters, options) {
  const isFirstRun = await isDatabaseNew(adapters.sqlite);
  if (options.data !== "keep") await adapters.sqlite.deleteDatabase(DATABASE_NAME);

  const database = await openDatabase(adapters.sqlite);
  if (options.data === "sample" || (options.data === "keep" && isFirstRun)) {
    // Sample data needs no durability. Both pragmas end with this connection.
    await database.runExclusive(({ runScript }) =>
      runScript("PRAGMA synchronous = OFF; PRAGMA journal_mode = MEMORY"),
    );
    await storeEntitlement(database, { plan: "unlimited", orb: "unlocked" });
    const clock = createSeedClock(adapters.clock);
    await seedSampleData({
      adapters,
      clock,
      services: createServices({ ...adapters, clock, database }),
    });
  }
  await storeEntitlement(database, options);
  await database.closeConnection();
}

async function isDatabaseNew(sqlite) {
  const connection = await sqlite.openConnection(DATABASE_NAME);
  const { user_version: version } = await connection.getFirstAsync("PRAGMA user_version");
  await connection.closeAsync();
  return version === 0;
}

function storeEntitlement(database, options) {
  const entitlement = {
    vesselLimit: getVesselLimit(options),
    orbUnlocked: options.orb === "unlocked",
    missingSince: null,
  };
  return database.runTransaction((transaction) =>
    transaction.updateRow("entitlement", 1, entitlement),
  );
}

/** A clock that a seed moves into the past with `setHoursAgo`, to give its records a history. */
function createSeedClock(clock) {
  let offsetMs = 0;
  return {
    ...clock,
    getNow: () => new Date(clock.getNow().getTime() - offsetMs),
    setHoursAgo: (hourCount) => {
      offsetMs = hourCount * 3_600_000;
    },
  };
}
