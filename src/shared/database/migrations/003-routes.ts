export const routes = `SELECT 1`;
