export async function seedLogbook() {}
