export async function seedWorkLists() {}
