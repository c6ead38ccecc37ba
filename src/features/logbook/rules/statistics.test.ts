import { logbookStatistics } from './statistics';

const month = (name, walks, distanceM) => ({
  month: name,
  walks,
  distanceM,
  ascentM: walks * 100,
  durationMin: walks * 60,
});

const months = [month('2025-03', 1, 4000), month('2025-04', 2, 9000), month('2026-03', 3, 30_000)];
const statistics = logbookStatistics(months, '2026-03-31');

test('totals cover every walk, and this year only the calendar year', () => {
  expect(statistics.allTime).toEqual({
    walks: 6,
    distanceM: 43_000,
    ascentM: 600,
    durationMin: 360,
  });
  expect(statistics.thisYear).toMatchObject({ walks: 3, distanceM: 30_000 });
});

test('the chart has the last twelve months once each, short and empty ones included', () => {
  const { lastTwelveMonths } = statistics;
  expect(lastTwelveMonths.map(({ distanceM }) => distanceM)).toEqual([
    9000,
    ...Array(10).fill(0),
    30_000,
  ]);
  expect(lastTwelveMonths.slice(-3).map(({ name }) => name)).toEqual([
    'January 2026',
    'February 2026',
    'March 2026',
  ]);
});
