import { seedMachinery } from "./sampleMachinery";
import { seedNotes } from "./sampleNotes";

/** Each row is [daysAgo, text, machineName?, resolvedDaysAgo?], by kind. */
const ENTRIES = {
  activity: [
    [34, "Departed Santos. Full away at 14:30."],
    [28, "Fire drill in the purifier room. Quick-closing valves tested."],
    [21, "Took main engine performance readings at 75 % load.", "Main Engine"],
    [15, "Emergency steering drill with the bridge.", "Steering Gear"],
    [10, "Received spares and chemicals at Las Palmas."],
    [7, "Ran on load for 30 minutes. Both starters tested.", "Emergency Generator"],
    [3, "Changed over to MGO before the ECA boundary."],
    [1, "Drew lube oil samples for landing at Rotterdam."],
  ],
  recommendation: [
    [24, "Clean the bowl every two weeks while on this fuel.", "No.2 Fuel Purifier"],
    [4, "Order head gaskets now for the 25000 h overhaul.", "No.2 Generator"],
  ],
  outstanding: [
    [30, "Sight glass gasket draws air.", "Fresh Water Generator", 12],
    [18, "Meat room defrost timer sticks. Defrost by hand daily.", "Provision Plant"],
    [5, "Port gauge glass cock weeps. Repack at next shutdown.", "Composite Boiler"],
    [0, "Mechanical seal leaking. Spare ordered.", "No.1 Ballast Pump"],
  ],
  watchNote: [
    [26, "Fuel filter back-flushing 14 times a watch.", "Main Engine"],
    [19, "Sea water 29 °C. Second cooler put in service."],
    [11, "Making 19 t a day, salinity 2 ppm.", "Fresh Water Generator"],
    [2, "Heavy rolling. Changed to the low sea chest."],
    [0, "Unit 4 exhaust 12 °C above mean", "Main Engine"],
  ],
  maintenance: [
    [35, "Scavenge space cleaned. Piston rings free and intact.", "Main Engine"],
    [32, "Renewed fuel injectors, all units.", "No.1 Generator"],
    [29, "Cleaned purifier bowl. Heavy sludge on the discs.", "No.2 Fuel Purifier"],
    [25, "Overhauled first and second stage valves.", "No.1 Air Compressor"],
    [22, "Changed lube oil and filters.", "No.3 Generator"],
    [20, "Adjusted valve clearances.", "No.2 Generator"],
    [17, "Cleaned purifier bowl and renewed the seal rings.", "Lube Oil Purifier"],
    [14, "Cleaned purifier bowl.", "No.2 Fuel Purifier"],
    [12, "Renewed the sight glass gasket. Vacuum 93 %.", "Fresh Water Generator"],
    [9, "Renewed fuel injectors, units 1 to 3.", "No.2 Generator"],
    [8, "Cleaned the burner and tested the flame failure trip.", "Composite Boiler"],
    [6, "Cleaned the suction strainer.", "No.1 Sea Water Pump"],
    [2, "Water-washed the turbocharger.", "No.2 Generator"],
    [1, "Greased the rudder carrier and ram pins.", "Steering Gear"],
    [0, "Cleaned purifier bowl and pilot valves", "No.2 Fuel Purifier"],
  ],
};

export async function seedLogbook(context) {
  const { services, clock, vessel } = context;
  const machineIdsByName = await seedMachinery(context);
  await seedNotes(context);

  for (const [kind, rows] of Object.entries(ENTRIES)) {
    for (const [daysAgo, text, machineName, resolvedDaysAgo] of rows) {
      clock.setHoursAgo(daysAgo * 24);
      const machineryId = machineIdsByName[machineName];
      const entry = await services.logbook.createEntry(vessel.id, { kind, text, machineryId });
      if (resolvedDaysAgo === undefined) continue;
      clock.setHoursAgo(resolvedDaysAgo * 24);
      await services.logbook.resolveEntry(entry.id);
    }
  }
}
