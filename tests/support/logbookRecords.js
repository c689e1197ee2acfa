export const FIRST_PAGE = { limit: 40, offset: 0 };

/** By default a maintenance entry dated today. */
export function createTestLogEntry({ services, vesselId }, overrides) {
  return services.logbook.createEntry(vesselId, {
    kind: "maintenance",
    text: "Cleaned purifier bowl",
    ...overrides,
  });
}

export function createTestMachine({ services, vesselId }, overrides) {
  return services.machinery.createMachine(vesselId, {
    name: "No.2 Generator",
    category: "dieselGenerator",
    ...overrides,
  });
}

export function createTestNote({ services, vesselId }, overrides) {
  return services.notes.createNote(vesselId, {
    title: "Boiler water",
    body: "Keep chloride under 200 ppm",
    ...overrides,
  });
}
