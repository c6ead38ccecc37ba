import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { toLatLon } from '@shared/geo';
import { sampleRegion } from '../../test/regions';
import { SAMPLE_CURATION_FOLDER } from '../build';
import { readSampleSources } from '../sample';
import { buildPlaces } from '.';

const curationFolder = mkdtempSync(path.join(tmpdir(), 'fellway-places-'));
const { network } = sampleRegion();
let sources;

before(async () => {
  sources = await readSampleSources();
});
after(() => rmSync(curationFolder, { recursive: true }));

/** Builds the sample's places with one list rewritten. */
function placesWith(list = 'starts.csv', rewrite = (text: string) => text) {
  cpSync(SAMPLE_CURATION_FOLDER, curationFolder, { recursive: true });
  const file = path.join(curationFolder, list);
  writeFileSync(file, rewrite(readFileSync(file, 'utf8')));
  return buildPlaces({ sources, network, curationFolder });
}

const adding = (list: string, row: string) => placesWith(list, (text) => `${text}${row}\n`);

function at(x: number, y: number): string {
  const { lat, lon } = toLatLon({ x, y });
  return `${lat.toFixed(5)},${lon.toFixed(5)}`;
}

const ROADSIDE = at(280_000, 443_700);
const UNJOINED_PATH = at(284_000, 449_000);
const ON_THE_EDGE = at(278_400, 447_100);

test('the sample has waypoints of all five kinds, and localities for its village and waters', () => {
  const { waypoints, localities } = placesWith();
  const kinds = new Set(waypoints.map(({ kind }) => kind));
  assert.deepEqual(kinds, new Set(['summit', 'tarn', 'pass', 'junction', 'viewpoint']));
  assert.deepEqual(
    localities.map(({ name, kind }) => `${name}: ${kind}`),
    [
      'Sampleby: village',
      'Notreal Bridge: hamlet',
      'Sample Water: lake',
      'Mirage Tarn: tarn',
      'Hearsay Hause: pass',
    ],
  );
});

test("a summit's id is its hill number, shared with its waypoint, and a pathless one has none", () => {
  const { summits, waypoints } = placesWith();
  const named = (places, wanted) => places.find(({ name }) => name === wanted);
  assert.equal(named(summits, 'Mock Dodd').id, 'hill-4');
  assert.equal(named(waypoints, 'Mock Dodd').id, 'hill-4');
  assert.equal(named(summits, 'Pretend Knott').nodeId, undefined);
  assert.equal(named(waypoints, 'Pretend Knott'), undefined);
});

test('a listed tarn names water that the map leaves unnamed', () => {
  const areas = sources.areas.map((area) => ({ ...area, tags: { ...area.tags, name: undefined } }));
  const input = { sources: { ...sources, areas }, network, curationFolder: SAMPLE_CURATION_FOLDER };
  assert.ok(buildPlaces(input).localities.some(({ name }) => name === 'Mirage Tarn'));
});

for (const [parking, year, shown, shownYear] of [
  ['free', '2017', 'free', 2017],
  ['free', '2016', 'unknown', undefined],
  ['free', '', 'unknown', undefined],
  ['pay', '2008', 'pay', 2008],
  ['none', '', 'none', undefined],
  ['unknown', '2024', 'unknown', undefined],
]) {
  test(`parking reported as ${parking} in ${year || 'no year'} is ${shown}`, () => {
    const row = `lane,Lane,Dale,${ROADSIDE},${parking},${year},,Invented`;
    const start = adding('starts.csv', row).startPoints.at(-1);
    assert.deepEqual([start.parking, start.parkingYear], [shown, shownYear]);
  });
}

for (const [list, row, message] of [
  ['starts.csv', `lane,Lane,Dale,${ROADSIDE},pay,2024,,`, /line 6: source is "": parking must be/],
  ['starts.csv', `lane,Lane,Dale,${ROADSIDE},pay,2024,£5 a day,Invented`, /leave prices out/],
  ['starts.csv', `lane,Lane,Dale,${ROADSIDE},pay,24,,Invented`, /write a year/],
  ['starts.csv', `lane,WEST-SHORE,Dale,${ROADSIDE},unknown,,,`, /two rows have the name/],
  ['starts.csv', `sampleby,Lane,Dale,${ROADSIDE},unknown,,,`, /two rows have the id/],
  ['starts.csv', 'lane,Lane,Dale,-3.8,53.9,unknown,,,', /lat is "-3.8": it must be a latitude/],
  ['starts.csv', `lane,Lane,Dale,${UNJOINED_PATH},unknown,,,`, /no connected path .* of Lane/],
  ['starts.csv', `lane,Lane,Dale,${ON_THE_EDGE},unknown,,,`, /no connected path .* of Lane/],
  ['waypoints.csv', `Dry Tarn,tarn,2,${ROADSIDE}`, /Dry Tarn is not on mapped water/],
  ['waypoints.csv', `Flat Edge,scramble,2,${ROADSIDE}`, /Flat Edge is not on a scramble/],
  ['waypoints.csv', `Airy View,viewpoint,2,${ON_THE_EDGE}`, /Airy View is over 150 m/],
  ['waypoints.csv', `Mock Dodd,viewpoint,2,${ROADSIDE}`, /Mock Dodd has a summit's name/],
  ['summit-names.csv', '99,No Such Fell', /no hill in the region has the number 99/],
] as const) {
  test(`${list} is refused with ${message}`, () => {
    assert.throws(() => adding(list, row), { message });
  });
}

test('a list gives the same places with a title, blank rows, spaces, capitals and CRLF', () => {
  const untidy = (text: string): string =>
    `\uFEFFStart points\n\n${text},,,,,,,,\n`
      .replace(',pay,', ', PAY ,')
      .replace('sampleby,', 'Sampleby ,')
      .replaceAll('\n', '\r\n');
  assert.deepEqual(placesWith('starts.csv', untidy), placesWith());
});

test('a list saved with semicolons and decimal commas gives the same places', () => {
  const continental = (text: string): string =>
    text.replaceAll(',', ';').replaceAll('.', ',').replaceAll('-', '−');
  assert.deepEqual(placesWith('waypoints.csv', continental), placesWith());
});

test('a list with no starts is refused', () => {
  assert.throws(() => placesWith('starts.csv', (text) => text.split('\n')[0]), /lists no start/);
});
