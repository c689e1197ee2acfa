export function createRecordServices() {
  return {};
}

export async function cleanUpAfterVesselDeletion() {}
