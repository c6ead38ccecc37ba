import type { Summit } from '@region';
import type { Sighting } from './sightings';

/** Nearer than this the walker is on the summit, and its bearing is only the fix's error. */
const ON_SUMMIT_M = 50;

const LIST_WEIGHTS: Record<Summit['list'], number> = {
  wainwright: 6,
  outlying: 2,
  birkett: 1,
  other: 1,
};

export const isUnderfoot = ({ distanceM }: Sighting): boolean => distanceM < ON_SUMMIT_M;

/** The shorter turn from one bearing to another: from -180 to 180, clockwise being positive. */
export const turnBetween = (from: number, to: number): number =>
  ((((to - from) % 360) + 540) % 360) - 180;

/** How much a walker wants its name: well known, standing clear of its neighbours, and near. */
const notability = ({ summit, distanceM }: Sighting): number =>
  (LIST_WEIGHTS[summit.list] * Math.sqrt(summit.dropM + 1)) / distanceM;

/** The sightings that get a name on the dial: the most notable, each `gap` degrees from the rest. */
export function chooseLabels(sightings: readonly Sighting[], gap: number): Sighting[] {
  const chosen: Sighting[] = [];
  for (const sighting of [...sightings].sort((a, b) => notability(b) - notability(a))) {
    const isClear = ({ bearing }: Sighting): boolean =>
      Math.abs(turnBetween(bearing, sighting.bearing)) >= gap;
    if (chosen.every(isClear)) chosen.push(sighting);
  }
  return chosen;
}

export const LABEL_HEIGHT = 16;

/** Names run along the spokes, from `hub` out to `rim`, so turning the dial never crowds them. */
export function dialLayout(diameter: number) {
  const radius = diameter / 2;
  const rim = radius - 36;
  const hub = Math.max(rim - 112, 28);
  const gap = (2 * Math.atan(LABEL_HEIGHT / 2 / hub) * 180) / Math.PI;
  return { radius, rim, hub, gap };
}

export type DialLayout = ReturnType<typeof dialLayout>;
