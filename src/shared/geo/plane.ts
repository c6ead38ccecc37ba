import type { GridBounds, GridLine, GridPoint } from './types';

export function gridDistance(a: GridPoint, b: GridPoint): number {
  return Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);
}

export function lineLength(line: GridLine): number {
  let length = 0;
  for (let i = 2; i < line.length; i += 2) {
    length += Math.sqrt((line[i] - line[i - 2]) ** 2 + (line[i + 1] - line[i - 1]) ** 2);
  }
  return length;
}

export function lineBounds(line: GridLine): GridBounds {
  const bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (let i = 0; i < line.length; i += 2) {
    if (line[i] < bounds.minX) bounds.minX = line[i];
    if (line[i] > bounds.maxX) bounds.maxX = line[i];
    if (line[i + 1] < bounds.minY) bounds.minY = line[i + 1];
    if (line[i + 1] > bounds.maxY) bounds.maxY = line[i + 1];
  }
  return bounds;
}

export function isWithin({ x, y }: GridPoint, bounds: GridBounds): boolean {
  return x >= bounds.minX && x <= bounds.maxX && y >= bounds.minY && y <= bounds.maxY;
}
