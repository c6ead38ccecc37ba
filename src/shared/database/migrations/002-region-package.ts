export const regionPackage = `SELECT 1`;
