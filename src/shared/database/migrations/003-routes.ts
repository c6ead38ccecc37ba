// The large columns come last, so that listing routes never reads them.
export const routes = `
  CREATE TABLE routes (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    start_point_id TEXT,
    start_name TEXT NOT NULL,
    distance_m REAL NOT NULL,
    ascent_m REAL NOT NULL,
    descent_m REAL NOT NULL,
    minutes REAL NOT NULL,
    scrambles TEXT NOT NULL,
    needs_replanning INTEGER NOT NULL,
    checked_version TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    waypoints TEXT NOT NULL,
    legs TEXT NOT NULL
  )
`;
