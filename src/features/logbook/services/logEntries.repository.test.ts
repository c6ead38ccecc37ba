import fc from 'fast-check';
import { database } from '@shared/database';
import { entryWith } from '../testing/entries';
import {
  countDistinctSummits,
  eraseEntry,
  readEntries,
  readMonthTotals,
  writeEntry,
} from './logEntries.repository';

const id = fc.constantFrom('a', 'b', 'c', 'd');
const date = fc.constantFrom('2025-12-31', '2026-01-01', '2026-01-31', '2026-02-01');
const summits = fc.array(fc.nat(5).map((n) => ({ id: `hill-${n}`, name: `"Fell" ${n}` })));
const change = fc.oneof(
  fc
    .record({ id, date, summits, distanceM: fc.nat(50_000) })
    .map((fields) => () => writeEntry(entryWith({ ...fields, ascentM: 100 }))),
  id.map((gone) => () => eraseEntry(gone)),
  fc
    .tuple(date, id)
    .map((params) => () => database.run('UPDATE log_entries SET date = ? WHERE id = ?', params)),
);

test('after any run of saves, edits and deletions, the totals are those of the entries', async () => {
  const property = fc.asyncProperty(fc.array(change), async (changes) => {
    for (const apply of changes) await apply();
    const entries = await readEntries(10);
    const months = [...new Set(entries.map((entry) => entry.date.slice(0, 7)))].sort();
    expect(await readMonthTotals()).toEqual(
      months.map((month) => {
        const walks = entries.filter((entry) => entry.date.startsWith(month));
        const sum = (field) => walks.reduce((total, walk) => total + walk[field], 0);
        return {
          month,
          walks: walks.length,
          distanceM: sum('distanceM'),
          ascentM: sum('ascentM'),
          durationMin: sum('durationMin'),
        };
      }),
    );
    const reached = entries.flatMap((entry) => entry.summits.map((summit) => summit.id));
    expect(await countDistinctSummits()).toBe(new Set(reached).size);
  });
  await fc.assert(property, { seed: 1 });
});
