import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import type { Geometry, Position } from 'geojson';
import { writeArrayBuffer } from 'geotiff';
import type { RegionAbout } from '@region';
import { toLatLon, type LatLon } from '@shared/geo';
import { readSources } from '../sources';
import type { Sources, Tags } from '../types';
import { house, oval, sampleHeight, wander } from './shapes';
import { FELLS, HOUSES, LINES, ORIGIN, PATCHES, POINTS, SIZE_M, type Spot } from './valley';

const CELL_M = 50;

export const SAMPLE_ABOUT: RegionAbout = {
  name: 'Sampledale',
  sample: true,
  bounds: { minX: ORIGIN.x, minY: ORIGIN.y, maxX: ORIGIN.x + SIZE_M, maxY: ORIGIN.y + SIZE_M },
  credits: ['Generated sample data'],
  notes: ['Sampledale is invented. None of its paths or fells exists.'],
};

const degrees = ([x, y]: Spot): LatLon => toLatLon({ x: ORIGIN.x + x, y: ORIGIN.y + y });

function position(spot: Spot): Position {
  const { lat, lon } = degrees(spot);
  return [lon, lat].map((value) => Number(value.toFixed(7)));
}

function mapFeatures(): string {
  const feature = (properties: Tags, geometry: Geometry): string =>
    `${JSON.stringify({ type: 'Feature', geometry, properties })}\n`;
  const area = (tags: Tags, ring: Spot[]): string =>
    feature(tags, { type: 'Polygon', coordinates: [ring.map(position)] });
  return [
    ...POINTS.map(({ tags, at }) => feature(tags, { type: 'Point', coordinates: position(at) })),
    ...LINES.map(({ tags, through }) =>
      feature(tags, { type: 'LineString', coordinates: wander(through).map(position) }),
    ),
    ...PATCHES.map(({ tags, at, radiiM }) => area(tags, oval(at, radiiM))),
    ...HOUSES.map((at) => area({ building: 'yes' }, house(at))),
  ].join('');
}

function terrainTiff(): Uint8Array {
  const size = SIZE_M / CELL_M;
  const heights = Float32Array.from({ length: size * size }, (_, i) =>
    sampleHeight([((i % size) + 0.5) * CELL_M, SIZE_M - (Math.floor(i / size) + 0.5) * CELL_M]),
  );
  return new Uint8Array(
    writeArrayBuffer(heights, {
      width: size,
      height: size,
      ModelPixelScale: [CELL_M, CELL_M, 0],
      ModelTiepoint: [0, 0, 0, ORIGIN.x, ORIGIN.y + SIZE_M, 0],
      GTModelTypeGeoKey: 1,
      ProjectedCSTypeGeoKey: 27700,
    }),
  );
}

function hillTable(): string {
  const rows = FELLS.map(({ name, at, riseM, classes }, i) => {
    const [lon, lat] = position(at);
    return `${i + 1},${name},"${classes}",${Math.round(sampleHeight(at))},${riseM / 2},${lat},${lon}\n`;
  });
  return `Number,Name,Classification,Metres,Drop,Latitude,Longitude\n${rows.join('')}`;
}

/** Writes the sample valley as the three standard source files. */
export function writeSampleSources(folder: string): void {
  writeFileSync(path.join(folder, 'osm.geojsonseq.gz'), gzipSync(mapFeatures()));
  writeFileSync(path.join(folder, 'terrain.tif'), terrainTiff());
  writeFileSync(path.join(folder, 'hills.csv'), hillTable());
}

/** The sample valley, read back from files just as real sources are. */
export async function readSampleSources(): Promise<Sources> {
  const folder = mkdtempSync(path.join(tmpdir(), 'fellway-sample-'));
  try {
    writeSampleSources(folder);
    return await readSources(folder, SAMPLE_ABOUT);
  } finally {
    rmSync(folder, { recursive: true });
  }
}
