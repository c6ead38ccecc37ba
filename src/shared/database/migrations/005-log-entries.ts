/** Adds the month up afresh, so that no rounding builds up over years of edits. */
const recountMonthOf = (row: 'NEW' | 'OLD'): string => `
  DELETE FROM log_months WHERE month = substr(${row}.date, 1, 7);
  INSERT INTO log_months
    SELECT substr(${row}.date, 1, 7), count(*), sum(distance_m), sum(ascent_m), sum(duration_min)
    FROM log_entries
    WHERE date BETWEEN substr(${row}.date, 1, 8) || '01' AND substr(${row}.date, 1, 8) || '31'
    GROUP BY 1;`;

const summitsOf = (row: 'NEW' | 'OLD'): string =>
  `SELECT DISTINCT json_extract(value, '$.id') AS id FROM json_each(${row}.summits)`;

const COUNT_NEW = `
  ${recountMonthOf('NEW')}
  INSERT INTO log_summits SELECT id, 1 FROM (${summitsOf('NEW')}) WHERE true
    ON CONFLICT (summit_id) DO UPDATE SET entries = entries + 1;`;

const UNCOUNT_OLD = `
  ${recountMonthOf('OLD')}
  UPDATE log_summits SET entries = entries - 1 WHERE summit_id IN (${summitsOf('OLD')});
  DELETE FROM log_summits WHERE entries = 0;`;

// An entry outlives its route and the package, so route_id has no foreign key, and `summits` is a
// JSON array of ids with their names. Only the triggers write to the two tables of totals, which
// let a logbook of any length open without reading its entries.
export const logEntries = `
  CREATE TABLE log_entries (
    id TEXT PRIMARY KEY NOT NULL,
    date TEXT NOT NULL,
    title TEXT NOT NULL,
    route_id TEXT,
    distance_m REAL NOT NULL,
    ascent_m REAL NOT NULL,
    duration_min INTEGER NOT NULL,
    summits TEXT NOT NULL,
    notes TEXT NOT NULL,
    source TEXT NOT NULL,
    created_at INTEGER NOT NULL
  );
  CREATE INDEX log_entries_in_order ON log_entries (date, created_at, id);
  CREATE TABLE log_months (
    month TEXT PRIMARY KEY NOT NULL,
    walks INTEGER NOT NULL,
    distance_m REAL NOT NULL,
    ascent_m REAL NOT NULL,
    duration_min INTEGER NOT NULL
  ) WITHOUT ROWID;
  CREATE TABLE log_summits (
    summit_id TEXT PRIMARY KEY NOT NULL,
    entries INTEGER NOT NULL
  ) WITHOUT ROWID;
  CREATE TRIGGER log_entry_added AFTER INSERT ON log_entries BEGIN ${COUNT_NEW} END;
  CREATE TRIGGER log_entry_removed AFTER DELETE ON log_entries BEGIN ${UNCOUNT_OLD} END;
  CREATE TRIGGER log_entry_changed AFTER UPDATE ON log_entries BEGIN ${UNCOUNT_OLD} ${COUNT_NEW} END`;
