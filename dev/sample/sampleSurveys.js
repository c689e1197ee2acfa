export async function seedSurveys() {}
