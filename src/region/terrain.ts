import { z } from 'zod';
import type { GridPoint } from '@shared/geo';
import { jsonSection, type SectionMap, type Sections } from './container';

// Each block of cells stores a base and a step in decimetres, and each cell one byte. That halves
// the size, keeps random access, and is within 0.7 m on the steepest ground.
const BLOCK = 8;

const frameSchema = z.object({
  /** The centre of the first cell, in the north-west. Rows run south. */
  west: z.number(),
  north: z.number(),
  cellM: z.number().positive(),
  columns: z.number().int().min(2),
  rows: z.number().int().min(2),
});

type GridFrame = z.infer<typeof frameSchema>;

export interface HeightGrid extends GridFrame {
  heights: Float32Array;
}

/** Bilinear interpolation between cell centres. A point off the grid takes the edge's height. */
export function interpolateHeight(
  frame: GridFrame,
  cell: (column: number, row: number) => number,
  { x, y }: GridPoint,
): number {
  const across = Math.min(Math.max((x - frame.west) / frame.cellM, 0), frame.columns - 1);
  const down = Math.min(Math.max((frame.north - y) / frame.cellM, 0), frame.rows - 1);
  const column = Math.min(Math.floor(across), frame.columns - 2);
  const row = Math.min(Math.floor(down), frame.rows - 2);
  const east = across - column;
  const upper = cell(column, row) * (1 - east) + cell(column + 1, row) * east;
  const lower = cell(column, row + 1) * (1 - east) + cell(column + 1, row + 1) * east;
  return upper + (lower - upper) * (down - row);
}

const blockCount = ({ columns, rows }: GridFrame): number =>
  Math.ceil(columns / BLOCK) * Math.ceil(rows / BLOCK);

const blockOf = ({ columns }: GridFrame, column: number, row: number): number =>
  Math.floor(row / BLOCK) * Math.ceil(columns / BLOCK) + Math.floor(column / BLOCK);

export function encodeTerrain({ heights, ...frame }: HeightGrid): SectionMap {
  const blockAt = (i: number): number =>
    blockOf(frame, i % frame.columns, Math.floor(i / frame.columns));
  const base = new Int16Array(blockCount(frame)).fill(0x7fff);
  const step = new Uint8Array(base.length).fill(1);
  heights.forEach((height, i) => {
    base[blockAt(i)] = Math.min(base[blockAt(i)], Math.floor(height * 10));
  });
  const rise = (i: number): number => heights[i] * 10 - base[blockAt(i)];
  heights.forEach((_, i) => {
    step[blockAt(i)] = Math.max(step[blockAt(i)], Math.ceil(rise(i) / 255));
  });
  return {
    terrain: jsonSection(frameSchema.parse(frame)),
    'terrain.base': base,
    'terrain.step': step,
    'terrain.cells': Uint8Array.from(heights, (_, i) => Math.round(rise(i) / step[blockAt(i)])),
  };
}

export interface Terrain {
  heightAt(point: GridPoint): number;
}

export function openTerrain(sections: Sections): Terrain {
  const frame = sections.json('terrain', frameSchema);
  const base = sections.array('terrain.base', Int16Array, blockCount(frame));
  const step = sections.array('terrain.step', Uint8Array, blockCount(frame));
  const cells = sections.array('terrain.cells', Uint8Array, frame.columns * frame.rows);
  const cell = (column: number, row: number): number => {
    const block = blockOf(frame, column, row);
    return (base[block] + step[block] * cells[row * frame.columns + column]) / 10;
  };
  return { heightAt: (point) => interpolateHeight(frame, cell, point) };
}
