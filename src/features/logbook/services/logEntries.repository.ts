import { database, type SqlValue } from '@shared/database';
import type { LogEntry, LoggedSummit, MonthTotals } from '../types';

const SELECT_ENTRIES = `
  SELECT id, date, title, route_id AS routeId, distance_m AS distanceM, ascent_m AS ascentM,
    duration_min AS durationMin, summits, notes, source, created_at AS createdAt
  FROM log_entries`;

async function selectEntries(clauses: string, params: SqlValue[]): Promise<LogEntry[]> {
  type Row = Omit<LogEntry, 'summits'> & { summits: string };
  const rows = await database.all<Row>(`${SELECT_ENTRIES} ${clauses}`, params);
  return rows.map((row) => ({ ...row, summits: JSON.parse(row.summits) as LoggedSummit[] }));
}

export async function findEntry(id: string): Promise<LogEntry | null> {
  return (await selectEntries('WHERE id = ?', [id]))[0] ?? null;
}

/** Newest first. It seeks to `after` in the index, so a late page costs what the first does. */
export function readEntries(count: number, after?: LogEntry): Promise<LogEntry[]> {
  const page = 'ORDER BY date DESC, created_at DESC, id DESC LIMIT ?';
  if (!after) return selectEntries(page, [count]);
  const params = [after.date, after.createdAt, after.id, count];
  return selectEntries(`WHERE (date, created_at, id) < (?, ?, ?) ${page}`, params);
}

export function readMonthTotals(): Promise<MonthTotals[]> {
  return database.all(
    `SELECT month, walks, distance_m AS distanceM, ascent_m AS ascentM, duration_min AS durationMin
     FROM log_months`,
  );
}

export async function countDistinctSummits(): Promise<number> {
  const row = await database.first<{ summits: number }>(
    'SELECT count(*) AS summits FROM log_summits',
  );
  return row?.summits ?? 0;
}

/** Adds or replaces an entry. INSERT OR REPLACE would skip the trigger that uncounts the old one. */
export function writeEntry(entry: LogEntry): Promise<void> {
  return database.transaction(async (sql) => {
    await sql.run('DELETE FROM log_entries WHERE id = ?', [entry.id]);
    await sql.run(
      `INSERT INTO log_entries
         (id, date, title, route_id, distance_m, ascent_m, duration_min,
          summits, notes, source, created_at)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [
        entry.id,
        entry.date,
        entry.title,
        entry.routeId,
        entry.distanceM,
        entry.ascentM,
        entry.durationMin,
        JSON.stringify(entry.summits),
        entry.notes,
        entry.source,
        entry.createdAt,
      ],
    );
  });
}

export async function eraseEntry(id: string): Promise<void> {
  await database.run('DELETE FROM log_entries WHERE id = ?', [id]);
}
