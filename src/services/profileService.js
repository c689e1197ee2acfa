import { profileSchema } from "@/src/lib/profileSchema";
import { parseInput } from "@/src/lib/schemas";

/** Returns `{ name, rank, cocGrade }`; each is null until the user enters it. */
export function selectProfile(reader) {
  return reader.selectRow("SELECT name, rank, cocGrade FROM profile");
}

export function createProfileService({ database }) {
  async function updateProfile(input) {
    const changes = parseInput(profileSchema, input);
    await database.runTransaction((transaction) => transaction.updateRow("profile", 1, changes));
  }

  return { getProfile: () => selectProfile(database), updateProfile };
}
