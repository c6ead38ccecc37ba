// Drives the package services over the native adapters, a real folder and a real SQLite.
import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { useSettings } from '@features/settings';
import { database } from '@shared/database';
import { beforeEachStatement, sqliteFile } from '../../../../test/expoSqlite';
import { publishEdition, scratchFolder } from '../../../../test/packageVersions';
import { filesOnDisk, removeDisk } from '../../../../test/phone/fakeFileSystem';
import { network, resetNetwork } from '../../../../test/phone/fakeNetwork';
import { downloadPackage, openLivePackage } from '../services/package.service';
import { usePackage } from '../store/package.store';

export const state = () => usePackage.getState();

/** Lets everything run that can, through every timeout and backoff. Needs fake timers. */
export const settle = () => jest.advanceTimersByTimeAsync(10 * 60_000);

/** Downloads whatever the server has now. */
export async function download() {
  usePackage.setState({ offer: null });
  void downloadPackage();
  await settle();
}

/** Forgets what was in memory and starts again. An unfinished download carries on afterwards. */
export async function relaunch({ held = false } = {}) {
  if (sqliteFile().inTransaction) sqliteFile().exec('ROLLBACK');
  usePackage.setState({ ...usePackage.getInitialState(), held });
  await openLivePackage();
}

export async function wipePhone() {
  beforeEachStatement(null);
  resetNetwork();
  await database.run('DELETE FROM region_packages');
  await database.run('DELETE FROM stored_values');
  useSettings.setState(useSettings.getInitialState());
  await relaunch();
  removeDisk();
}

/** Versions of a package, each in a server's folder that holds no other. */
export function publishEditions(count: number, chunks: number) {
  const editions = Array.from({ length: count }, (_, edition) => {
    const folder = scratchFolder();
    const { bytes, manifest } = publishEdition(folder, edition, chunks);
    return { folder, bytes, manifest, version: manifest.version };
  });
  afterAll(() => editions.forEach(({ folder }) => rmSync(folder, { recursive: true })));
  return editions;
}

export async function install(edition) {
  network.folder = edition.folder;
  await download();
  network.requests = [];
}

const chunkOf = (request) => Number(/chunk\/(\d+)/.exec(request.path)?.[1] ?? NaN);

export const chunksRequested = () => network.requests.map(chunkOf).filter(Number.isInteger);

/** Has the server answer requests for one chunk in another way. */
export function onChunk(chunk: number, answer: () => unknown) {
  network.intercept = (request) => (chunkOf(request) === chunk ? answer() : null);
}

export const never = () => new Promise(() => {});

export const chunkOnDisk = (chunk: number) =>
  filesOnDisk().find((file) => path.basename(file) === `${chunk}.bin`);

/** The edition is open, the database names it alone, and the disk holds it and nothing else. */
export function expectOnly(edition) {
  const files = filesOnDisk().sort((a, b) => a.localeCompare(b, 'en', { numeric: true }));
  expect({
    version: state().region?.version,
    activity: state().activity,
    rows: sqliteFile().prepare('SELECT role, status, chunks_done FROM region_packages').all(),
    files: files.length,
    isWhole: edition.bytes.equals(Buffer.concat(files.map((file) => readFileSync(file)))),
  }).toEqual({
    version: edition.version,
    activity: { step: 'idle' },
    rows: [{ role: 'live', status: 'ready', chunks_done: edition.manifest.chunksTotal }],
    files: edition.manifest.chunksTotal,
    isWhole: true,
  });
}
