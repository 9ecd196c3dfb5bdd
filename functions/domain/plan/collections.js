export const collections = [];
