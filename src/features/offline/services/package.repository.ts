import { manifestSchema } from '@region';
import { database, type Sql } from '@shared/database';
import type { StoredPackage } from '../types';

type Role = 'live' | 'staged';
type Row = Omit<StoredPackage, 'manifest'> & { role: Role; manifest: string };

export async function loadPackages(): Promise<Record<Role, StoredPackage | null>> {
  const rows = await database.all<Row>(
    `SELECT role, folder, manifest, status, chunks_done AS chunksDone, downloaded_at AS downloadedAt
     FROM region_packages`,
  );
  const packages: Record<Role, StoredPackage | null> = { live: null, staged: null };
  for (const { role, ...row } of rows) {
    const manifest = manifestSchema.safeParse(JSON.parse(row.manifest)).data;
    if (manifest) packages[role] = { ...row, manifest };
  }
  return packages;
}

async function save(sql: Sql, role: Role, stored: StoredPackage): Promise<void> {
  await sql.run(
    `INSERT OR REPLACE INTO region_packages
     (role, folder, manifest, status, chunks_done, downloaded_at) VALUES (?, ?, ?, ?, ?, ?)`,
    [
      role,
      stored.folder,
      JSON.stringify(stored.manifest),
      stored.status,
      stored.chunksDone,
      stored.downloadedAt,
    ],
  );
}

export const saveStaged = (staged: StoredPackage): Promise<void> =>
  save(database, 'staged', staged);

export async function saveProgress({ status, chunksDone }: StoredPackage): Promise<void> {
  await database.run(
    `UPDATE region_packages SET status = ?, chunks_done = ? WHERE role = 'staged'`,
    [status, chunksDone],
  );
}

/** The swap. `mayGoLive` is asked once the transaction has its turn; false changes nothing. */
export function makeLive(whole: StoredPackage, mayGoLive: () => boolean): Promise<boolean> {
  return database.transaction(async (sql) => {
    if (!mayGoLive()) return false;
    await sql.run('DELETE FROM region_packages');
    await save(sql, 'live', whole);
    return true;
  });
}

export async function forgetStaged(): Promise<void> {
  await database.run(`DELETE FROM region_packages WHERE role = 'staged'`);
}

export async function forgetPackages(): Promise<void> {
  await database.run('DELETE FROM region_packages');
}
