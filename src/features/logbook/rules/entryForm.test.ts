import fc from 'fast-check';
import { entryWith } from '../testing/entries';
import { entryFormSchema, fieldsOf } from './entryForm';

function submit(entry, units, typed = {}) {
  const schema = entryFormSchema(entry, units, () => '2026-08-01');
  return schema.safeParse({ ...fieldsOf(entry, units), ...typed });
}

test('opening and saving an entry changes no value, in either units', () => {
  const metres = fc.double({ min: 0, max: 500_000, noNaN: true });
  const figures = fc.record({ distanceM: metres, ascentM: metres, durationMin: fc.nat(9000) });
  fc.assert(
    fc.property(figures, fc.constantFrom('metric', 'imperial'), (changes, units) => {
      const entry = entryWith(changes);
      expect(submit(entry, units).data).toEqual(entry);
    }),
    { seed: 1 },
  );
});

test('editing one figure in miles leaves the others exact', () => {
  const { data } = submit(entryWith(), 'imperial', { distance: '10' });
  expect(data).toEqual(entryWith({ distanceM: 16_093.44 }));
});

test.each([
  [{ title: '   ' }, 'title', /Give the walk a title/],
  [{ title: 'x'.repeat(101) }, 'title', /100 characters/],
  [{ notes: 'x'.repeat(2001) }, 'notes', /these have 2001/],
  [{ date: '' }, 'date', /Choose a date/],
  [{ date: '2026-02-30' }, 'date', /Choose a date/],
  [{ date: '0026-07-01' }, 'date', /before 1900/],
  [{ date: '2026-08-02' }, 'date', /not come yet/],
  [{ date: '12026-08-02' }, 'date', /Choose a date/],
  [{ duration: '4 min' }, 'duration', /12.3 km in 4 min is too fast/],
])('a fault is reported at its field: %#', (typed, field, message) => {
  expect(submit(entryWith(), 'metric', typed).error.issues).toEqual([
    expect.objectContaining({ path: [field], message: expect.stringMatching(message) }),
  ]);
});

test('every faulty field is reported at once', () => {
  const { error } = submit(entryWith(), 'metric', { title: '', distance: '-1', duration: '4' });
  expect(error.issues.map(({ path }) => path[0])).toEqual(['title', 'distance', 'duration']);
});

test('a walk dated tomorrow, as it is after a flight west, can still be edited', () => {
  const { data } = submit(entryWith({ date: '2026-08-02' }), 'metric', { notes: 'x'.repeat(2000) });
  expect(data.date).toBe('2026-08-02');
});
