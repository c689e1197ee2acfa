export async function seedOrb() {}
