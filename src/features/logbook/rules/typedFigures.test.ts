import fc from 'fast-check';
import { formatMinutes } from '@shared/units';
import { readAscent, readDistance, readDuration } from './typedFigures';

const MILE = 1609.344;
const FOOT = 0.3048;

test('B3: "12,5" is 12.5 km, and an ascent of "1,200" is 1,200 m', () => {
  expect(readDistance('12,5', 'metric')).toEqual({ value: 12_500 });
  expect(readAscent('1,200', 'metric')).toEqual({ value: 1200 });
});

describe('a distance', () => {
  test.each([
    ['12.5', 'metric', 12_500],
    ['  12.5 KM ', 'metric', 12_500],
    ['12,50km', 'metric', 12_500],
    ['12.500', 'metric', 12_500],
    ['12,500 m', 'metric', 12_500],
    ['12\u00a0500 metres', 'imperial', 12_500],
    ['0,750', 'metric', 750],
    ['.5', 'metric', 500],
    ['12.', 'metric', 12_000],
    ['10k', 'imperial', 10_000],
    ['7.5', 'imperial', 7.5 * MILE],
    ['7½', 'imperial', 7.5 * MILE],
    ['7 1/2 Miles', 'metric', 7.5 * MILE],
    ['', 'metric', 0],
  ])('"%s" in %s units is %d m', (typed, units, metres) => {
    expect(readDistance(typed, units).value).toBeCloseTo(metres, 6);
  });

  test.each([
    ['12,500', /could mean 12.5 or 12500/],
    ['8m', /miles or metres/],
    ['-3', /negative/],
    ['12500', /too far/],
    ['1 200', /too far/],
    ['12 5', /Type a number/],
    ['1.2.3', /Type a number/],
    ['1e3', /Type a number/],
    ['km', /Type a number/],
    ['10-12', /Type a number/],
    ['11/2', /Type a number/],
  ])('"%s" gets a message', (typed, message) => {
    expect(readDistance(typed, 'metric').problem).toMatch(message);
  });
});

describe('an ascent', () => {
  test.each([
    ['1 200', 'metric', 1200],
    ['1200M', 'metric', 1200],
    ['1,200.5', 'metric', 1200.5],
    ['850,5', 'metric', 850.5],
    ['3,000', 'imperial', 3000 * FOOT],
    ["3000'", 'metric', 3000 * FOOT],
    ['3,000 ft.', 'metric', 3000 * FOOT],
    ['1.2 km', 'metric', 1200],
  ])('"%s" in %s units is %d m', (typed, units, metres) => {
    expect(readAscent(typed, units).value).toBeCloseTo(metres, 6);
  });

  test.each([
    ['1.200', /could mean 1.2 or 1200/],
    ['1,2', /under 10 m/],
    ['1,20', /under 10 m/],
    ['−50', /negative/],
    ['90000', /too much/],
  ])('"%s" gets a message', (typed, message) => {
    expect(readAscent(typed, 'metric').problem).toMatch(message);
  });
});

describe('a duration', () => {
  test.each([
    ['4:30', 270],
    ['04:30 hrs', 270],
    ['4:29:45', 270],
    ['4h30', 270],
    ['4H 30M', 270],
    [' 4 hrs, 30 mins ', 270],
    ['4 hours and 30 minutes', 270],
    ['4.5h', 270],
    ['4,5 hours', 270],
    ['4½ hours', 270],
    ['4.25 h', 255],
    ['4.75 h', 285],
    ['270 min', 270],
    ['1,200 min', 1200],
    ['26 h 30 min', 1590],
    ['', 0],
  ])('"%s" is %d minutes', (typed, minutes) => {
    expect(readDuration(typed)).toEqual({ value: minutes });
  });

  test.each([
    ['4', /hours or minutes/],
    ['90', /hours or minutes/],
    ['4.30', /4 h 30 min/],
    ['4.30 h', /4 h 30 min/],
    ['45:30', /hours or minutes/],
    ['4:75', /Type hours and minutes/],
    ['4:3', /Type hours and minutes/],
    ['4.5 h 20 min', /Type hours and minutes/],
    ['all day', /Type hours and minutes/],
    ['-4 h', /negative/],
    ['270 h', /over 100 hours/],
  ])('"%s" gets a message', (typed, message) => {
    expect(readDuration(typed).problem).toMatch(message);
  });

  test('reads back as the app writes it', () => {
    for (let minutes = 0; minutes <= 6000; minutes++) {
      expect(readDuration(formatMinutes(minutes))).toEqual({ value: minutes });
    }
  });
});

test('any text gives a number in range or a message', () => {
  const piece = fc.constantFrom(...'0123456789.,: -/½', 'h', 'm', 'km', 'min', 'ft');
  const text = fc.oneof(fc.string(), fc.string({ unit: piece }));
  fc.assert(
    fc.property(text, (typed) =>
      [readDistance(typed, 'imperial'), readAscent(typed, 'metric'), readDuration(typed)].every(
        ({ value, problem }) => (problem ? !/NaN/.test(problem) : value >= 0 && value <= 300_000),
      ),
    ),
    { seed: 1, numRuns: 5000 },
  );
});
