import { beforeEachStatement, replaceSqliteFile, sqliteFile } from '../../../test/expoSqlite';
import { MIGRATIONS } from './migrations';

function launch() {
  jest.resetModules();
  return jest.requireActual('./database');
}

const PUT = "INSERT INTO stored_values VALUES (?, '1')";
const names = () => sqliteFile().prepare('SELECT name FROM stored_values').pluck().all();

beforeEach(() => {
  beforeEachStatement(null);
  replaceSqliteFile();
});

test('a first use applies every migration, and the next launch keeps the data', async () => {
  await launch().database.run(PUT, ['kept']);
  expect(sqliteFile().pragma('user_version', { simple: true })).toBe(MIGRATIONS.length);
  expect(await launch().database.all('SELECT name FROM stored_values')).toEqual([{ name: 'kept' }]);
});

test('a migration that fails leaves nothing half made, and is tried again', async () => {
  const { database } = launch();
  beforeEachStatement((statement) => {
    if (statement === 'COMMIT') throw new Error('disk full');
  });
  await expect(database.run(PUT, ['a'])).rejects.toThrow('disk full');
  expect(sqliteFile().prepare('SELECT * FROM sqlite_master').all()).toEqual([]);
  beforeEachStatement(null);
  expect(await database.run(PUT, ['a'])).toBe(1);
});

test('a failed transaction takes back its own writes and nobody else’s', async () => {
  const { database } = launch();
  const failing = database.transaction(async (sql) => {
    await sql.run(PUT, ['inside']);
    throw new Error('no');
  });
  const other = database.run(PUT, ['outside']);
  await expect(failing).rejects.toThrow('no');
  await other;
  expect(names()).toEqual(['outside']);
});

test('data from a later release is refused untouched', async () => {
  await launch().database.run(PUT, ['kept']);
  sqliteFile().pragma(`user_version = ${MIGRATIONS.length + 1}`);
  const { database, NewerDatabaseError } = launch();
  await expect(database.run('DELETE FROM stored_values')).rejects.toThrow(NewerDatabaseError);
  expect(names()).toEqual(['kept']);
});
