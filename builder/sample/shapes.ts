import { FELLS, POOLS, type Pool, type Spot } from './valley';

const FLOOR_M = 70;
const WANDER_STEP_M = 40;

function slopeHeight([x, y]: Spot): number {
  // The cube norm keeps each top where it is put, with a col between neighbours.
  const rises = FELLS.map(({ at, riseM, spreadM }) => {
    const distance = Math.hypot(x - at[0], y - at[1], 60) / spreadM;
    return (riseM * Math.exp(-(distance ** 1.5) / 2)) ** 3;
  });
  const ripple = 5 * Math.sin(x / 310 + Math.sin(y / 420)) * Math.cos(y / 270);
  return FLOOR_M + y / 250 + ripple + Math.cbrt(rises.reduce((sum, rise) => sum + rise));
}

function levelled(heightM: number, [x, y]: Spot, { at, radiiM }: Pool): number {
  const shores = Math.hypot((x - at[0]) / radiiM[0], (y - at[1]) / radiiM[1]);
  const dry = Math.min(Math.max((shores - 1.1) / 2, 0), 1);
  return heightM * dry + slopeHeight(at) * (1 - dry);
}

export const sampleHeight = (spot: Spot): number =>
  POOLS.reduce((heightM, pool) => levelled(heightM, spot, pool), slopeHeight(spot));

/** A line that passes exactly through each spot, and wanders a little between them. */
export function wander(through: readonly Spot[]): Spot[] {
  const bends = through.slice(1).flatMap(([toX, toY], i) => {
    const [x, y] = through[i];
    const lengthM = Math.hypot(toX - x, toY - y);
    const steps = Math.ceil(lengthM / WANDER_STEP_M);
    return Array.from({ length: steps }, (_, step): Spot => {
      const share = step / steps;
      const waves = Math.sin((share * lengthM) / 170 + x) + Math.sin((share * lengthM) / 60) / 4;
      const aside = 0.03 * Math.sin(Math.PI * share) * waves;
      return [x + (toX - x) * share - (toY - y) * aside, y + (toY - y) * share + (toX - x) * aside];
    });
  });
  return [...bends, through[through.length - 1]];
}

/** A closed, slightly lumpy oval. */
export function oval([x, y]: Spot, [wideM, tallM]: Spot): Spot[] {
  return Array.from({ length: 49 }, (_, i): Spot => {
    const angle = ((i % 48) / 48) * 2 * Math.PI;
    const lump = 1 + 0.06 * Math.sin(3 * angle + x) + 0.03 * Math.sin(7 * angle);
    return [x + wideM * lump * Math.cos(angle), y + tallM * lump * Math.sin(angle)];
  });
}

export const house = ([x, y]: Spot): Spot[] => [
  [x, y],
  [x + 16, y],
  [x + 16, y + 10],
  [x, y + 10],
  [x, y],
];
