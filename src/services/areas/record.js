import { createProfileService } from "../profileService";

export function createRecordServices(dependencies) {
  return { profile: createProfileService(dependencies) };
}

export async function cleanUpAfterVesselDeletion() {}
