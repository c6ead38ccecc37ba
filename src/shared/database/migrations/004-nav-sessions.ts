// SQLite rewrites a whole row on update, so what changes with each fix has a small table of its own.
// `route_id` is no foreign key: a walk carries on when its route is edited or deleted.
export const navSessions = `
  CREATE TABLE nav_sessions (
    number INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    route_id TEXT NOT NULL,
    name TEXT NOT NULL,
    started_at INTEGER NOT NULL,
    date TEXT NOT NULL,
    is_simulated INTEGER NOT NULL,
    course TEXT NOT NULL
  );
  CREATE TABLE nav_states (
    session INTEGER PRIMARY KEY REFERENCES nav_sessions ON DELETE CASCADE,
    is_running INTEGER NOT NULL,
    json TEXT NOT NULL CHECK (json_valid(json))
  );
  CREATE UNIQUE INDEX one_running_session ON nav_states (is_running) WHERE is_running;
  CREATE TABLE nav_fixes (
    session INTEGER NOT NULL REFERENCES nav_sessions ON DELETE CASCADE,
    t INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    acc_m REAL NOT NULL
  );
  CREATE INDEX nav_fixes_by_session ON nav_fixes (session);
  CREATE TABLE nav_track_points (
    session INTEGER NOT NULL REFERENCES nav_sessions ON DELETE CASCADE,
    x REAL NOT NULL,
    y REAL NOT NULL,
    is_seen INTEGER NOT NULL,
    is_off_route INTEGER NOT NULL
  );
  CREATE INDEX nav_track_points_by_session ON nav_track_points (session)
`;
