import { database, type Sql } from '@shared/database';
import type { Route, RouteSummary } from '../types';

const SUMMARY_COLUMNS = `id, name, start_name AS startName, distance_m AS distanceM,
  ascent_m AS ascentM, descent_m AS descentM, minutes, scrambles,
  needs_replanning AS needsReplanning, checked_version AS checkedVersion,
  created_at AS createdAt, updated_at AS updatedAt`;

type Row<T> = {
  [Key in keyof T]: T[Key] extends object ? string : T[Key] extends boolean ? number : T[Key];
};

function summaryOf(row: Row<RouteSummary>): RouteSummary {
  return {
    ...row,
    scrambles: JSON.parse(row.scrambles),
    needsReplanning: row.needsReplanning === 1,
  };
}

export async function readSummaries(): Promise<RouteSummary[]> {
  const rows = await database.all<Row<RouteSummary>>(
    `SELECT ${SUMMARY_COLUMNS} FROM routes ORDER BY created_at DESC, rowid DESC`,
  );
  return rows.map(summaryOf);
}

export async function readRoute(id: string, sql: Sql = database): Promise<Route | null> {
  const row = await sql.first<Row<Route>>(
    `SELECT ${SUMMARY_COLUMNS}, start_point_id AS startPointId, waypoints, legs
     FROM routes WHERE id = ?`,
    [id],
  );
  if (!row) return null;
  const { startPointId, waypoints, legs } = row;
  return {
    ...summaryOf(row),
    startPointId,
    waypoints: JSON.parse(waypoints),
    legs: JSON.parse(legs),
  };
}

/** Adds or replaces a route in one step. `change` gets null where there is none, and may return it. */
export function changeRoute(
  id: string,
  change: (stored: Route | null) => Route | null,
): Promise<Route | null> {
  return database.transaction(async (sql) => {
    const route = change(await readRoute(id, sql));
    if (!route) return null;
    await sql.run(
      `INSERT OR REPLACE INTO routes (id, name, start_point_id, start_name, distance_m, ascent_m,
         descent_m, minutes, scrambles, needs_replanning, checked_version, created_at, updated_at,
         waypoints, legs)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [
        route.id,
        route.name,
        route.startPointId,
        route.startName,
        route.distanceM,
        route.ascentM,
        route.descentM,
        route.minutes,
        JSON.stringify(route.scrambles),
        Number(route.needsReplanning),
        route.checkedVersion,
        route.createdAt,
        route.updatedAt,
        JSON.stringify(route.waypoints),
        JSON.stringify(route.legs),
      ],
    );
    return route;
  });
}

export async function removeRoute(id: string): Promise<void> {
  await database.run('DELETE FROM routes WHERE id = ?', [id]);
}
