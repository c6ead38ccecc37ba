import { overlaps, type GridBounds } from '@shared/geo';
import type { Sections } from '../container';
import {
  CAPTION_HEADER_BYTES,
  CAPTION_KINDS,
  CAPTIONS_MARK,
  isCurved,
  LAYER_HEADER_BYTES,
  LAYERS,
  LEVELS,
  picturesSchema,
  RUN_HEADER_BYTES,
  TILE_UNITS,
  tileRange,
  tileSlot,
  type Caption,
  type Layer,
  type PictureEntry,
} from './layout';

export interface Tile {
  /** SVG path data in the level's units, all of it relative to the tile's north-west corner. */
  paths: Partial<Record<Layer, string>>;
  captions: Caption[];
}

export interface Picture {
  id: number;
  bounds: GridBounds;
  uri: string;
}

export interface Tiles {
  /** A tile outside the region is empty. */
  tile(level: number, column: number, row: number): Tile;
  /** The hill shading that covers `bounds`. */
  relief(level: number, bounds: GridBounds): Picture[];
  /** The whole region in one small picture. */
  overview(): Picture;
}

// Enough for a desktop window, and for the view before it.
const TILES_KEPT = 240;
const PICTURES_KEPT = 32;
// Engines limit how many arguments a call may have.
const CHARACTERS_A_CALL = 8192;

/** Remembers the `limit` values that were asked for last. */
function recentValues<T>(limit: number): (key: number, make: () => T) => T {
  const values = new Map<number, T>();
  return (key, make) => {
    const value = values.get(key) ?? make();
    values.delete(key);
    values.set(key, value);
    if (values.size > limit) values.delete(values.keys().next().value as number);
    return value;
  };
}

function asciiText(bytes: Uint8Array): string {
  let text = '';
  for (let at = 0; at < bytes.length; at += CHARACTERS_A_CALL) {
    text += Reflect.apply(String.fromCharCode, null, bytes.subarray(at, at + CHARACTERS_A_CALL));
  }
  return text;
}

// `join` turns the steps into text inside the engine, so no loop here runs once for each vertex.
// Damaged bytes may draw wrongly, but never give malformed path data, on which Android throws.
function decodeTile(bytes: Int8Array, unitM: number, column: number, row: number): Tile {
  const short = (at: number): number => (bytes[at + 1] << 8) | (bytes[at] & 0xff);
  const paths: Tile['paths'] = {};
  let at = 0;
  while (at < bytes.length && bytes[at] !== CAPTIONS_MARK) {
    const layer = LAYERS[bytes[at]];
    const curved = isCurved(layer);
    const runs: string[] = [];
    let runsLeft = short(at + 1) & 0xffff;
    at += LAYER_HEADER_BYTES;
    for (; runsLeft > 0 && at < bytes.length; runsLeft--) {
      const start = at + RUN_HEADER_BYTES;
      const end = start + 2 * (short(at + 4) & 0xffff);
      if (end > bytes.length || end - start < (curved ? 4 : 2)) return { paths, captions: [] };
      const move = `m${short(at)} ${short(at + 2)}`;
      if (curved) {
        const first = `q${bytes[start]},${bytes[start + 1]},${bytes[start + 2]},${bytes[start + 3]}`;
        runs.push(move, first, end > start + 4 ? `t${bytes.subarray(start + 4, end).join()}` : '');
      } else {
        runs.push(`${move}l${bytes.subarray(start, end).join()}`);
      }
      at = end;
    }
    if (layer) paths[layer] = runs.join('');
  }

  const captions: Caption[] = [];
  for (at += 1; at < bytes.length;) {
    const kind = CAPTION_KINDS[bytes[at]];
    const end = at + CAPTION_HEADER_BYTES + 2 * (bytes[at + 6] & 0xff);
    let text = '';
    for (let i = at + CAPTION_HEADER_BYTES; i < end; i += 2) text += String.fromCharCode(short(i));
    const x = (column * TILE_UNITS + short(at + 1)) * unitM;
    const y = -(row * TILE_UNITS + short(at + 3)) * unitM;
    if (kind) captions.push({ kind, text, x, y, angle: bytes[at + 5] | 0 });
    at = end;
  }
  return { paths, captions };
}

const EMPTY_TILE: Tile = { paths: {}, captions: [] };

export function openTiles(sections: Sections, bounds: GridBounds): Tiles {
  const levels = LEVELS.map((_, level) => {
    const range = tileRange(bounds, level);
    const slots = range.columns * range.rows;
    return {
      range,
      starts: sections.array(`tiles.${level}.starts`, Uint32Array, slots + 1),
      bytes: sections.array(`tiles.${level}`, Int8Array),
    };
  });
  const { overview, relief } = sections.json('tiles', picturesSchema);
  const uris = sections.bytes('tiles.pictures');
  const recentTile = recentValues<Tile>(TILES_KEPT);
  const recentPicture = recentValues<Picture>(PICTURES_KEPT);

  const picture = ({ bounds: covers, start, end }: PictureEntry): Picture =>
    recentPicture(start, () => ({
      id: start,
      bounds: covers,
      uri: asciiText(uris.subarray(start, end)),
    }));

  return {
    tile(level, column, row) {
      const { range, starts, bytes } = levels[level];
      const slot = tileSlot(range, column, row);
      if (slot < 0) return EMPTY_TILE;
      return recentTile(slot * LEVELS.length + level, () =>
        decodeTile(
          bytes.subarray(starts[slot], starts[slot + 1]),
          LEVELS[level].unitM,
          column,
          row,
        ),
      );
    },
    relief: (level, within) =>
      relief
        .filter((entry) => entry.pixelM === LEVELS[level].reliefM && overlaps(entry.bounds, within))
        .map(picture),
    overview: () => picture(overview),
  };
}
