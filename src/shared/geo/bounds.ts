import type { GridBounds, GridPoint } from './types';

export const overlaps = (a: GridBounds, b: GridBounds): boolean =>
  a.minX < b.maxX && b.minX < a.maxX && a.minY < b.maxY && b.minY < a.maxY;

export const centreOf = ({ minX, minY, maxX, maxY }: GridBounds): GridPoint => ({
  x: (minX + maxX) / 2,
  y: (minY + maxY) / 2,
});
