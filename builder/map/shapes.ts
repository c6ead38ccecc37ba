import { CRAG_FACE_M, LEVELS, OVERHANG_UNITS, TILE_UNITS, type Layer } from '@region';
import type { HeightGrid, LevelWriter } from '@region/write';
import {
  centreOf,
  lineBounds,
  lineLength,
  pointsOf,
  reversedLine,
  type GridBounds,
  type GridLine,
} from '@shared/geo';
import { gridHeight } from '../network/ground';
import { simplified } from '../network/lines';
import { clipRing, hatching, offsetRight, signedArea } from './geometry';

// All in a level's units, of which about three to seven make a pixel.
const TOLERANCE = 1.4;
/** The edge of a wood or a bog is vague on the ground too. */
const COVER_TOLERANCE = 3;
const SHORTEST_LINE = 6;
const SMALLEST_AREA = 150;
const SMALLEST_BUILDING = 14;
const BOG_LINE_SPACING = 24;
/** Pieces of a polygon overlap by this much, so that no hairline shows between them. */
const BLEED = 4;

const CLEAR_RISE_M = 8;

export function addLine(writer: LevelWriter, layer: Layer, line: GridLine): void {
  const { unitM } = LEVELS[writer.level];
  if (writer.level > 0 && lineLength(line) < SHORTEST_LINE * unitM) return;
  writer.addLine(layer, simplified(line, TOLERANCE * unitM));
}

/**
 * The band of teeth below a crag. OpenStreetMap draws a cliff with its drop on the right, but some
 * are drawn backwards, so the terrain decides wherever it is clear.
 */
export function addCragFace(writer: LevelWriter, top: GridLine, terrain: HeightGrid): void {
  const { unitM } = LEVELS[writer.level];
  const smooth = simplified(top, 2 * TOLERANCE * unitM);
  const meanHeight = (metres: number): number =>
    pointsOf(offsetRight(smooth, metres)).reduce(
      (sum, point) => sum + gridHeight(terrain, point),
      0,
    ) /
    (smooth.length / 2);
  const isBackwards = meanHeight(terrain.cellM / 2) - meanHeight(-terrain.cellM / 2) > CLEAR_RISE_M;
  writer.addLine('cragFace', offsetRight(smooth, (isBackwards ? -CRAG_FACE_M : CRAG_FACE_M) / 2));
}

export function addBogLines(writer: LevelWriter, rings: readonly GridLine[]): void {
  const spacingM = BOG_LINE_SPACING * LEVELS[writer.level].unitM;
  for (const line of hatching(rings, spacingM)) writer.addLine('bogLines', line);
}

/** Halves a ring along tile edges until each piece can be kept in one tile. */
function addPieces(writer: LevelWriter, layer: Layer, ring: GridLine): void {
  if (ring.length === 0) return;
  const { unitM } = LEVELS[writer.level];
  const [tileM, bleedM, overhangM] = [TILE_UNITS, BLEED, OVERHANG_UNITS - 1].map((n) => n * unitM);
  const bounds = lineBounds(ring);
  const centre = centreOf(bounds);
  const cut = (low: keyof GridBounds, high: keyof GridBounds, middle: number): boolean => {
    const home = Math.floor(middle / tileM) * tileM;
    if (bounds[low] >= home - overhangM && bounds[high] <= home + tileM + overhangM) return false;
    const edge = Math.round(middle / tileM) * tileM;
    addPieces(writer, layer, clipRing(ring, { ...bounds, [high]: edge + bleedM }));
    addPieces(writer, layer, clipRing(ring, { ...bounds, [low]: edge - bleedM }));
    return true;
  };
  if (cut('minX', 'maxX', centre.x) || cut('minY', 'maxY', centre.y)) return;
  writer.addRing(layer, ring, centre);
}

/** Outer rings and holes wind opposite ways, as a layer is filled as one path by the nonzero rule. */
export function addArea(writer: LevelWriter, layer: Layer, rings: readonly GridLine[]): void {
  const { unitM } = LEVELS[writer.level];
  const smallestM2 = (layer === 'building' ? SMALLEST_BUILDING : SMALLEST_AREA) * unitM ** 2;
  const toleranceM =
    (layer === 'building' || layer === 'water' ? TOLERANCE : COVER_TOLERANCE) * unitM;
  rings.forEach((ring, i) => {
    const area = signedArea(ring);
    if (Math.abs(area) < smallestM2) return;
    const outline = simplified(area > 0 === (i === 0) ? ring : reversedLine(ring), toleranceM);
    addPieces(writer, layer, outline);
  });
}
