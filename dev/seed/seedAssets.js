export async function seedAssets() {}
