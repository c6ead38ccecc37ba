export const logEntries = `SELECT 1`;
