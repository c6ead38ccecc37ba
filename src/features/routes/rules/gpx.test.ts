import fc from 'fast-check';
import { XMLParser } from 'fast-xml-parser';
import { courseOfPlan, planRoute } from '@walking';
import { pressAt, SQUARE, toyRegion } from '../../../../test/toyRegion';
import { gpxFileName, routeAsGpx } from './gpx';
import { fitName, routeNameSchema } from './routeName';
import { routeFromPlan } from './savedRoute';

const region = toyRegion(SQUARE);
const plan = planRoute(region, pressAt(region, [0, 500], [500, 500]));
const parser = new XMLParser({ ignoreAttributes: false, parseTagValue: false });
const shared = (name) =>
  parser.parse(
    routeAsGpx({ ...routeFromPlan(plan), name }, courseOfPlan(plan).line, ['© Mappers']),
    true,
  ).gpx;

test('a GPX file has the waypoints, the whole line, the scrambles and the credit', () => {
  const { metadata, wpt, trk } = shared('Edge');
  expect(metadata).toEqual({ name: 'Edge', desc: '© Mappers' });
  expect(wpt.map(({ name }) => name)).toEqual(plan.waypoints.map(({ label }) => label));
  expect(trk.desc).toBe('Includes scrambling: Knife Edge');
  expect(trk.trkseg.trkpt).toHaveLength(6);
  expect(Number(trk.trkseg.trkpt[5]['@_lat'])).toBeCloseTo(plan.waypoints[1].lat, 5);
});

test.each(['</name><trk>', 'Tom & Jo’s "walk"', '&amp; ]]> <!-- x', '⛰️ 🥾'])(
  'the name %s stays text',
  (name) => {
    expect(shared(name).trk.name).toBe(name);
  },
);

test('characters that XML cannot hold are dropped', () => {
  expect(shared('Cat\u0000\uFFFF Bells\uD800').trk.name).toBe('Cat Bells');
});

test('a file name is short and holds nothing that a path or URL would read', () => {
  expect(gpxFileName("../../Lord's Seat: 50%/#1?")).toBe('Lords-Seat-50-1.gpx');
  expect(gpxFileName('...')).toBe('route.gpx');
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 80, size: 'max' }), (name) => {
      expect(gpxFileName(name)).toMatch(/^[^\0-,./:-@\\|]+\.gpx$/);
      expect(Buffer.byteLength(gpxFileName(name))).toBeLessThan(255);
    }),
    { seed: 3 },
  );
});

test('a route name is 1 to 60 characters once stray spaces are gone', () => {
  expect(routeNameSchema.parse('  Test \n loop ')).toBe('Test loop');
  expect(routeNameSchema.safeParse('   ').success).toBe(false);
  expect(routeNameSchema.safeParse('🥾'.repeat(60)).success).toBe(true);
  expect(routeNameSchema.safeParse('a'.repeat(61)).success).toBe(false);
  expect(fitName('a'.repeat(60), ' (copy)')).toBe(`${'a'.repeat(53)} (copy)`);
});
