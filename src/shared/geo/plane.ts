import type { GridLine, GridPoint } from './types';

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
