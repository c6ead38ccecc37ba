import type { GridLine } from '@shared/geo';
import type { Sheet } from './sheet';

/** Path data is in these parts of a pixel, since whole numbers are the quickest to write. */
export const PARTS_OF_A_PIXEL = 4;
/** A point closer than this many pixels to the last one drawn adds nothing that can be seen. */
const LEAST_STEP = 1.5;

/** SVG path data, in a frame, for the parts of a line that touch its sheet. */
export function linePath(line: GridLine, { frame, bounds }: Sheet): string {
  const { west, north } = frame;
  const { minX, minY, maxX, maxY } = bounds;
  const partM = frame.scale / PARTS_OF_A_PIXEL;
  const stepM = frame.scale * LEAST_STEP;
  const runs: number[][] = [];
  let run: number[] | null = null;
  let fromX = line[0];
  let fromY = line[1];
  for (let i = 2; i < line.length; i += 2) {
    const x = line[i];
    const y = line[i + 1];
    const dx = x - fromX;
    const dy = y - fromY;
    if (dx * dx + dy * dy < stepM * stepM && i < line.length - 2) continue;
    const isOff =
      (x < minX && fromX < minX) ||
      (x > maxX && fromX > maxX) ||
      (y < minY && fromY < minY) ||
      (y > maxY && fromY > maxY);
    if (isOff) {
      run = null;
    } else {
      if (!run) {
        run = [Math.round((fromX - west) / partM), Math.round((north - fromY) / partM)];
        runs.push(run);
      }
      run.push(Math.round((x - west) / partM), Math.round((north - y) / partM));
    }
    fromX = x;
    fromY = y;
  }
  return runs.map((points) => `M${points[0]},${points[1]}L${points.slice(2).join()}`).join('');
}
