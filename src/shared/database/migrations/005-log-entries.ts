// An entry outlives its route and the package, so route_id has no foreign key and each summit's
// name is kept beside its id. The two covering indexes answer the statistics without the rows.
export const logEntries = `
  CREATE TABLE log_entries (
    id TEXT PRIMARY KEY NOT NULL,
    date TEXT NOT NULL,
    title TEXT NOT NULL,
    route_id TEXT,
    distance_m REAL NOT NULL,
    ascent_m REAL NOT NULL,
    duration_min INTEGER NOT NULL,
    notes TEXT NOT NULL,
    source TEXT NOT NULL,
    created_at INTEGER NOT NULL
  );
  CREATE INDEX log_entries_in_order ON log_entries (date, created_at, id);
  CREATE INDEX log_entries_by_month
    ON log_entries (substr(date, 1, 7), distance_m, ascent_m, duration_min);
  CREATE TABLE log_summits (
    entry_id TEXT NOT NULL REFERENCES log_entries (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    summit_id TEXT NOT NULL,
    name TEXT NOT NULL,
    PRIMARY KEY (entry_id, position)
  ) WITHOUT ROWID;
  CREATE INDEX log_summits_by_summit ON log_summits (summit_id)`;
