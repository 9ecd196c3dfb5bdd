export async function seedPage() {}
