import FlatQueue from 'flatqueue';
import { lineLength } from '@shared/geo';
import { wayKind, type WayKind } from './access';
import { deadEnds, edgesByKey, endKeys, farKey } from './graph';
import { vertex } from './lines';
import type { Park } from './park';
import type { Stretch } from './types';

const LONGEST_STREET_LINK_M = 2500;
/** About eight minutes on the verge. */
export const LONGEST_FAST_ROAD_LINK_M = 650;
const LONGEST_DRIVEWAY_LINK_M = 1000;

/** The stretches that a walker may use, in the park and its edge. */
export function openStretches(stretches: readonly Stretch[], park: Park): Stretch[] {
  return stretches.filter(
    ({ tags, line }) =>
      wayKind(tags) !== 'closed' &&
      park.holdsWithEdge(vertex(line, 0)) &&
      park.holdsWithEdge(vertex(line, line.length - 2)),
  );
}

/** The stretches on a shortest way, of at most `mostM`, from each start to the goals next to it. */
function shortLinks(
  stretches: readonly Stretch[],
  starts: Iterable<number>,
  goals: ReadonlySet<number>,
  mostM: number,
): Set<Stretch> {
  const meeting = edgesByKey(stretches);
  const links = new Set<Stretch>();
  const queue = new FlatQueue<number>();
  for (const start of starts) {
    if (!meeting.has(start)) continue;
    const reached = new Map<number, { lengthM: number; by?: Stretch }>([[start, { lengthM: 0 }]]);
    queue.push(start, 0);
    for (let key = queue.pop(); key !== undefined; key = queue.pop()) {
      if (key !== start && goals.has(key)) continue;
      for (const by of meeting.get(key) ?? []) {
        const lengthM = (reached.get(key)?.lengthM ?? 0) + lineLength(by.line);
        const next = farKey(by, key);
        if (lengthM > mostM || lengthM >= (reached.get(next)?.lengthM ?? Infinity)) continue;
        reached.set(next, { lengthM, by });
        queue.push(next, lengthM);
      }
    }
    for (let key of [...reached.keys()].filter((each) => goals.has(each))) {
      for (let by = reached.get(key)?.by; by; by = reached.get(key)?.by) {
        links.add(by);
        key = farKey(by, key);
      }
    }
  }
  return links;
}

/**
 * Keeps the paths, and the roads that join them to each other or to a place in `placeKeys`.
 * Every rule looks only a short way, so a change to the source has no effect far from it.
 */
export function usefulStretches(
  stretches: readonly Stretch[],
  placeKeys: ReadonlySet<number>,
): Stretch[] {
  const kindOf = new Map(stretches.map((stretch) => [stretch, wayKind(stretch.tags)]));
  const ofKind = (...kinds: WayKind[]): Stretch[] =>
    stretches.filter((stretch) => kinds.includes(kindOf.get(stretch) ?? 'closed'));
  const keysOf = (some: Stretch[]): Set<number> =>
    new Set([...some.flatMap(endKeys), ...placeKeys]);
  const withoutDeadRoads = (some: Stretch[]): Stretch[] => {
    const dead = deadEnds(some, (road, tip) => kindOf.get(road) !== 'path' && !placeKeys.has(tip));
    return some.filter((stretch) => !dead.has(stretch));
  };

  // Many public paths end at a farm, and go on by its drive.
  const pathTips = [...edgesByKey(ofKind('path', 'lane', 'street', 'fastRoad'))]
    .filter(([, here]) => here.length === 1 && kindOf.get(here[0]) === 'path')
    .map(([key]) => key);
  const publicKeys = new Set(ofKind('path', 'lane', 'street', 'fastRoad').flatMap(endKeys));
  const drives = shortLinks(ofKind('driveway'), pathTips, publicKeys, LONGEST_DRIVEWAY_LINK_M);

  const wanted = keysOf([...ofKind('path'), ...drives]);
  const through = keysOf([...ofKind('path', 'lane', 'fastRoad'), ...drives]);
  const streets = shortLinks(ofKind('street'), wanted, through, LONGEST_STREET_LINK_M);

  const all = withoutDeadRoads([...ofKind('path', 'lane', 'fastRoad'), ...drives, ...streets]);
  const quiet = all.filter((stretch) => kindOf.get(stretch) !== 'fastRoad');
  const stops = keysOf(quiet);
  const verges = shortLinks(ofKind('fastRoad'), stops, stops, LONGEST_FAST_ROAD_LINK_M);
  const kept = new Set(withoutDeadRoads([...quiet, ...verges]));
  return stretches.filter((stretch) => kept.has(stretch));
}
