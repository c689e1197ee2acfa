const HOUR_MS = 3_600_000;
const OFFICER = { officerName: "Second Engineer", officerRank: "2/E" };
const DRAFT_COUNT = 2;

/** Five days of entries, which fit between the sample soundings. The latest are still drafts. */
export async function seedOrb({ services, clock, vessel, tanksByName }) {
  const hourStartMs = Math.floor(clock.getNow().getTime() / HOUR_MS) * HOUR_MS;
  const inputs = buildInputs(tanksByName, (hourCount) =>
    new Date(hourStartMs - hourCount * HOUR_MS).toISOString(),
  );

  await services.orbBook.saveSettings(vessel.id, {
    separatorRateM3PerH: 2.5,
    incineratorRateLPerH: 50,
  });
  for (const [index, input] of inputs.entries()) {
    const entry = await services.orbEntries.createEntry(
      vessel.id,
      { ...OFFICER, ...input },
      { isConfirmed: true },
    );
    if (index < inputs.length - DRAFT_COUNT) await services.orbEntries.markTranscribed(entry.id);
  }
}

function buildInputs(tanksByName, subtractHours) {
  const [sludgeTank, wasteOilTank, holdingTank] = [
    "Sludge Tank 21P",
    "Waste Oil Tank 22S",
    "Bilge Holding Tank 30C",
  ].map((name) => ({ tankId: tanksByName[name].id }));
  return [
    {
      operation: "weeklySludgeInventory",
      completedAt: subtractHours(122),
      tanks: [
        { ...sludgeTank, retainedM3: 10.4 },
        { ...wasteOilTank, retainedM3: 0.3 },
      ],
    },
    {
      operation: "sludgeTankTransfer",
      completedAt: subtractHours(100),
      source: sludgeTank,
      destination: wasteOilTank,
      quantityM3: 0.6,
    },
    {
      operation: "sludgeWaterEvaporation",
      completedAt: subtractHours(88),
      source: wasteOilTank,
      quantityM3: 0.2,
    },
    {
      operation: "sludgeIncineration",
      completedAt: subtractHours(74),
      source: wasteOilTank,
      quantityM3: 0.36,
      durationMinutes: 480,
    },
    {
      operation: "equipmentTest",
      completedAt: subtractHours(56),
      equipmentName: "15 ppm alarm and automatic stopping device",
      testResult: "satisfactory",
    },
    {
      operation: "bilgeDischargeOverboard",
      startedAt: subtractHours(55),
      stoppedAt: subtractHours(52),
      source: { ...holdingTank, beforeM3: 17.6 },
      quantityM3: 6,
      startPosition: buildPosition([36, 12.4], [14, 5.8]),
      stopPosition: buildPosition([35, 35], [14, 11.5]),
    },
    {
      operation: "manualSludgeCollection",
      completedAt: subtractHours(20),
      sourceDescription: "No.2 generator sump",
      destination: sludgeTank,
      quantityM3: 0.15,
    },
    {
      operation: "bilgeWellsToHoldingTank",
      startedAt: subtractHours(4.5),
      stoppedAt: subtractHours(4),
      destination: holdingTank,
      quantityM3: 0.45,
    },
  ];
}

function buildPosition(north, west) {
  return {
    latitude: { degrees: north[0], minutes: north[1], hemisphere: "N" },
    longitude: { degrees: west[0], minutes: west[1], hemisphere: "W" },
  };
}
