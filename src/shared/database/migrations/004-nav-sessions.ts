export const navSessions = `SELECT 1`;
