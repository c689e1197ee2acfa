export async function seedRecords() {}
