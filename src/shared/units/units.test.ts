import { formatLength, formatMinutes, formatEstimate, formatHeight, formatRange } from '.';

test('distances and heights follow the units', () => {
  expect([formatLength(8440, 'metric'), formatLength(8440, 'imperial')]).toEqual([
    '8.4 km',
    '5.2 mi',
  ]);
  expect([formatHeight(978, 'metric'), formatHeight(978, 'imperial')]).toEqual([
    '978 m',
    '3,209 ft',
  ]);
});

test('a range changes to the larger unit before it reaches four figures', () => {
  expect([84, 994, 996].map((metres) => formatRange(metres, 'metric'))).toEqual([
    '80 m',
    '990 m',
    '1.0 km',
  ]);
});

test('a time that rounds up to the hour carries', () => {
  expect(formatMinutes(119.6)).toBe('2 h 0 min');
  expect([0, 2, 57.4, 57.5].map(formatEstimate)).toEqual([
    '0 min',
    '< 5 min',
    '55 min',
    '1 h 0 min',
  ]);
});
