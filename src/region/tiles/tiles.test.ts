import fc from 'fast-check';
import { runsOf } from '../../../test/tilePaths';
import { packSections, Sections } from '../container';
import { encodePictures, LevelWriter } from './encode';
import { LEVELS, OVERHANG_UNITS, TILE_UNITS, tileRange } from './layout';
import { openTiles } from './tiles';

const BOUNDS = { minX: 300_000, minY: 500_000, maxX: 306_000, maxY: 506_000 };
const { unitM } = LEVELS[0];
const SEEDED = { seed: 3, numRuns: 60 };

function sectionsWith(draw) {
  const writers = LEVELS.map((_, level) => new LevelWriter(level, BOUNDS));
  draw(writers[0]);
  const west = { bounds: { ...BOUNDS, maxX: 303_000 }, base64: 'A'.repeat(20_000), pixelM: 32 };
  const pictures = encodePictures({ bounds: BOUNDS, base64: 'AAAA' }, [west]);
  return Object.assign(pictures, ...writers.map((writer) => writer.sections()));
}

const open = (sections) => openTiles(new Sections(packSections(sections)), BOUNDS);

function everyTile(tiles) {
  const { column, row, columns, rows } = tileRange(BOUNDS, 0);
  return Array.from({ length: columns * rows }, (_, i) => {
    const at = { column: column + (i % columns), row: row + Math.floor(i / columns) };
    return { ...at, ...tiles.tile(0, at.column, at.row) };
  });
}

/** Each run of a layer as [x, y] points in metres. */
const runsInMetres = (tiles, layer) =>
  everyTile(tiles).flatMap(({ column, row, paths }) =>
    runsOf(paths[layer] ?? '').map((run) =>
      Array.from({ length: run.length / 2 }, (_, i) => [
        (column * TILE_UNITS + run[2 * i]) * unitM,
        -(row * TILE_UNITS + run[2 * i + 1]) * unitM,
      ]),
    ),
  );

const apart = (a, b) => Math.hypot(a[0] - b[0], a[1] - b[1]);
const anyPoint = fc.tuple(
  fc.integer({ min: BOUNDS.minX, max: BOUNDS.maxX }),
  fc.integer({ min: BOUNDS.minY, max: BOUNDS.maxY }),
);
const anyLine = fc.array(anyPoint, { minLength: 3, maxLength: 8 });

test('a line comes back within a unit of each vertex, with no gap at any tile edge', () => {
  fc.assert(
    fc.property(anyLine, (points) => {
      fc.pre(apart(points[0], points[1]) > 10);
      const runs = runsInMetres(
        open(sectionsWith((w) => w.addLine('path', points.flat()))),
        'path',
      );
      for (const point of points) {
        expect(Math.min(...runs.flat().map((drawn) => apart(drawn, point)))).toBeLessThan(unitM);
      }
      const looseEnds = runs.filter(
        (run) => !runs.some(([start]) => apart(start, run.at(-1)) === 0),
      );
      expect(looseEnds.length).toBeLessThanOrEqual(1);
    }),
    SEEDED,
  );
});

test('nothing reaches further beyond its tile than a sheet looks for it', () => {
  fc.assert(
    fc.property(anyLine, (points) => {
      const tiles = open(
        sectionsWith((writer) => {
          writer.addLine('path', points.flat());
          writer.addCurve('contour', points.flat());
        }),
      );
      const units = everyTile(tiles).flatMap(({ paths }) =>
        Object.values(paths).flatMap(runsOf).flat(),
      );
      expect(Math.min(...units)).toBeGreaterThanOrEqual(-OVERHANG_UNITS);
      expect(Math.max(...units)).toBeLessThanOrEqual(TILE_UNITS + OVERHANG_UNITS);
    }),
    SEEDED,
  );
});

test('a ring of contour across several tiles closes, and keeps to its circle', () => {
  const centre = [303_000, 503_000];
  const ring = Array.from({ length: 101 }, (_, i) => [
    centre[0] + 1200 * Math.cos((i * Math.PI) / 50),
    centre[1] + 1200 * Math.sin((i * Math.PI) / 50),
  ]);
  const runs = runsInMetres(
    open(sectionsWith((w) => w.addCurve('contour', ring.flat()))),
    'contour',
  );
  expect(runs.length).toBeGreaterThan(3);
  for (const point of runs.flat()) expect(Math.abs(apart(point, centre) - 1200)).toBeLessThan(3);
  expect(runs.map((run) => String(run.at(-1))).sort()).toEqual(
    runs.map(([start]) => String(start)).sort(),
  );
});

test('a caption keeps its place, its slant and its spelling', () => {
  const caption = {
    kind: 'beck',
    text: 'Pike o’ Stickle Gill',
    x: 301_500,
    y: 504_000,
    angle: -72,
  };
  const tiles = open(sectionsWith((writer) => writer.addCaption(caption)));
  expect(everyTile(tiles).flatMap(({ captions }) => captions)).toEqual([caption]);
});

test('pictures come back as whole data URIs, and only where they are wanted', () => {
  const tiles = open(sectionsWith(() => {}));
  expect(tiles.overview().uri).toBe('data:image/jpeg;base64,AAAA');
  expect(tiles.relief(0, BOUNDS).map(({ uri }) => uri)).toEqual([
    `data:image/jpeg;base64,${'A'.repeat(20_000)}`,
  ]);
  expect(tiles.relief(0, { ...BOUNDS, minX: 304_000 })).toEqual([]);
});

test('a tile outside the region is empty', () => {
  expect(open(sectionsWith(() => {})).tile(0, 0, 0)).toEqual({ paths: {}, captions: [] });
});

test('any bytes at all decode to well-formed paths', () => {
  fc.assert(
    fc.property(fc.int8Array({ min: -1, max: 24, maxLength: 200, size: 'max' }), (bytes) => {
      const sections = sectionsWith(() => {});
      sections['tiles.0'] = bytes;
      sections['tiles.0.starts'].fill(bytes.length, 1);
      for (const d of Object.values(everyTile(open(sections))[0].paths)) {
        expect(d).toMatch(/^(m-?\d+ -?\d+([lqt]-?\d+,-?\d+(,-?\d+,-?\d+)*)+)*$/);
      }
    }),
    { seed: 3, numRuns: 500 },
  );
});
