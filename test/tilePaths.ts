import type { GridLine } from '@shared/geo';

/** The points that a tile's path data passes through, a line for each run, in the path's units. */
export function runsOf(d: string): GridLine[] {
  const runs: number[][] = [];
  let [x, y] = [0, 0];
  for (const [, command, text] of d.matchAll(/([Mmlqt])([^Mmlqt]*)/g)) {
    const numbers = text.split(/[ ,]/).map(Number);
    if (command === 'M') [x, y] = numbers;
    if (command === 'm') runs.push([]);
    // A `q` opens with a control point, which is not on the curve.
    for (let i = command === 'q' ? 2 : 0; command !== 'M' && i < numbers.length; i += 2) {
      runs[runs.length - 1].push((x += numbers[i]), (y += numbers[i + 1]));
    }
  }
  return runs;
}
