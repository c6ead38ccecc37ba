import { LEVELS, type Layer } from '@region';
import { LevelWriter, type HeightGrid } from '@region/write';
import { lineLength, type GridLine } from '@shared/geo';
import { simplified } from '../network/lines';
import type { BuildMap, MapInput } from '../types';
import { addContourHeights, addNames } from './captions';
import { areaLayer, CONTOUR_INTERVALS, lineLayer, showsAt, wayLayer } from './classify';
import { traceContours, traceSea } from './contours';
import { chained } from './geometry';
import { buildRelief } from './relief';
import { addArea, addBogLines, addCragFace, addLine } from './shapes';

// In a level's units.
const CONTOUR_TOLERANCE = 2.8;
const SHORTEST_CONTOUR = 50;

type ByLayer<T> = Map<Layer, T[]>;

function group<T>(shapes: Iterable<readonly [Layer | undefined, T]>): ByLayer<T> {
  const groups: ByLayer<T> = new Map();
  for (const [layer, shape] of shapes) {
    if (!layer) continue;
    if (!groups.has(layer)) groups.set(layer, []);
    groups.get(layer)?.push(shape);
  }
  return groups;
}

function addContours(writers: readonly LevelWriter[], terrain: HeightGrid): void {
  for (const { heightM, line } of traceContours(terrain)) {
    const lengthM = lineLength(line);
    CONTOUR_INTERVALS.forEach(({ everyM, indexM }, level) => {
      const { unitM } = LEVELS[level];
      if (heightM % everyM !== 0 || lengthM < SHORTEST_CONTOUR * unitM) return;
      const isIndex = heightM % indexM === 0;
      const smooth = simplified(line, CONTOUR_TOLERANCE * unitM);
      writers[level].addCurve(isIndex ? 'indexContour' : 'contour', smooth);
      if (isIndex && level < 2) addContourHeights(writers[level], smooth, heightM);
    });
  }
}

function addLines(writers: readonly LevelWriter[], { sources, ways }: MapInput): void {
  const layers = group<GridLine>([
    ...ways.map((way) => [wayLayer(way), way.line] as const),
    ...sources.lines.map(({ tags, line }) => [lineLayer(tags), line] as const),
  ]);
  for (const [layer, parts] of layers) {
    // Joining may turn a line round, and a crag's direction says which side falls away.
    for (const line of layer === 'crag' ? parts : chained(parts)) {
      for (const writer of writers) {
        if (showsAt(layer, writer.level)) addLine(writer, layer, line);
        if (layer === 'crag' && showsAt('cragFace', writer.level))
          addCragFace(writer, line, sources.terrain);
      }
    }
  }
}

function addAreas(writers: readonly LevelWriter[], layers: ByLayer<GridLine[]>): void {
  for (const [layer, areas] of layers) {
    for (const rings of areas) {
      for (const writer of writers) {
        if (showsAt(layer, writer.level)) addArea(writer, layer, rings);
        if (layer === 'bog' && showsAt('bogLines', writer.level)) addBogLines(writer, rings);
      }
    }
  }
}

/** Draws the sources into vector tiles at every level, over pictures of the hill shading. */
export const buildMap: BuildMap = async (input) => {
  const { terrain, bounds, areas } = input.sources;
  const sea = traceSea(terrain);
  const areaLayers = group<GridLine[]>([
    ...sea.map((rings) => ['sea', rings] as const),
    ...areas.map(({ tags, rings }) => [areaLayer(tags), rings] as const),
  ]);
  const writers = LEVELS.map((_, level) => new LevelWriter(level, bounds));
  addContours(writers, terrain);
  addAreas(writers, areaLayers);
  addLines(writers, input);
  addNames(writers, input);
  const pictures = await buildRelief(terrain, bounds, {
    woods: areaLayers.get('wood') ?? [],
    waters: [...sea, ...(areaLayers.get('water') ?? [])],
  });
  return Object.assign(pictures, ...writers.map((writer) => writer.sections()));
};
