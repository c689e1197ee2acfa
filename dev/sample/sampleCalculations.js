export async function seedCalculations() {}
