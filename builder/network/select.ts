import { foldName } from '@shared/search';
import type { Tags } from '../types';
import { wayKind, type WayKind } from './access';
import { deadEnds, edgesByKey, endKeys, totalLength } from './graph';
import { vertex } from './lines';
import { reachFrom, shortLinks, type Link } from './links';
import type { Park } from './park';
import type { RulingIndex } from './rulings';
import type { Stretch } from './types';

const LONGEST_STREET_LINK_M = 2500;
const LONGEST_DRIVEWAY_LINK_M = 1000;
/** Twelve minutes beside an A-road, and six beside a trunk route such as the A66. */
const LONGEST_A_ROAD_LINK_M = 1000;
const LONGEST_TRUNK_LINK_M = 500;
/** However many links follow one another, no walk can stay on an A-road for longer. */
const LONGEST_A_ROAD_RUN_M = 3000;
/** A quiet way up to this many times as long is better than an A-road. */
const QUIET_DETOUR = 1.5;

/** The stretches that a walker may use, in the park and its edge. */
export function openStretches(
  stretches: readonly Stretch[],
  park: Park,
  bikeTrails: readonly string[],
): Stretch[] {
  const bikeNames = new Set(bikeTrails.map(foldName));
  // Where a bike trail runs along a forest road, walkers share it.
  const isForBikes = ({ highway, name }: Tags): boolean =>
    (highway === 'cycleway' || highway === 'path') && bikeNames.has(foldName(name ?? ''));
  return stretches.filter(
    ({ tags, line }) =>
      wayKind(tags) !== 'closed' &&
      !isForBikes(tags) &&
      park.holdsWithEdge(vertex(line, 0)) &&
      park.holdsWithEdge(vertex(line, line.length - 2)),
  );
}

const stretchesOf = (links: Link[]): Stretch[] => [
  ...new Set(links.flatMap(({ stretches }) => stretches)),
];

/** Takes links shortest first, and drops any that would join others into a long run. */
function withoutLongRuns(links: Link[]): Stretch[] {
  const runAt = new Map<number, Set<Stretch>>();
  for (const { stretches } of [...links].sort((a, b) => a.lengthM - b.lengthM)) {
    const joined = stretches.flatMap(endKeys).flatMap((key) => [...(runAt.get(key) ?? [])]);
    const run = new Set([...stretches, ...joined]);
    if (totalLength([...run]) > LONGEST_A_ROAD_RUN_M) continue;
    for (const key of [...run].flatMap(endKeys)) runAt.set(key, run);
  }
  return [...new Set(runAt.values())].flatMap((run) => [...run]);
}

/** The short lengths of A-road that join two stops with no good quiet way between them. */
function neededVerges(fastRoads: Stretch[], quiet: Stretch[], stops: Set<number>): Stretch[] {
  const quietMeeting = edgesByKey(quiet);
  const isNeeded = ({ start, goal, lengthM, stretches }: Link): boolean => {
    const isTrunk = stretches.some(({ tags }) => tags.highway?.startsWith('trunk'));
    if (isTrunk && lengthM > LONGEST_TRUNK_LINK_M) return false;
    return !reachFrom(quietMeeting, start, lengthM * QUIET_DETOUR).has(goal);
  };
  return withoutLongRuns(
    shortLinks(fastRoads, stops, stops, LONGEST_A_ROAD_LINK_M).filter(isNeeded),
  );
}

/**
 * Keeps the paths, and the roads that join them to each other or to a place in `placeKeys`.
 * Every rule looks only a short way, so a change to the source has no effect far from it.
 */
export function usefulStretches(
  stretches: readonly Stretch[],
  placeKeys: ReadonlySet<number>,
  pavements: RulingIndex,
): Stretch[] {
  const hasPavement = ({ tags, line }: Stretch): boolean =>
    wayKind(tags) === 'fastRoad' &&
    [0, line.length - 2].every((i) => pavements.at(vertex(line, i)));
  const kindOf = new Map(
    stretches.map((stretch) => [stretch, hasPavement(stretch) ? 'lane' : wayKind(stretch.tags)]),
  );
  const ofKind = (...kinds: WayKind[]): Stretch[] =>
    stretches.filter((stretch) => kinds.includes(kindOf.get(stretch) ?? 'closed'));
  const keysOf = (some: Stretch[]): Set<number> =>
    new Set([...some.flatMap(endKeys), ...placeKeys]);
  const withoutDeadRoads = (some: Stretch[]): Stretch[] => {
    const dead = deadEnds(some, (road, tip) => kindOf.get(road) !== 'path' && !placeKeys.has(tip));
    return some.filter((stretch) => !dead.has(stretch));
  };

  // Many public paths end at a farm, and go on by its drive.
  const publicWays = edgesByKey(ofKind('path', 'lane', 'street', 'fastRoad'));
  const pathTips = [...publicWays]
    .filter(([, here]) => here.length === 1 && kindOf.get(here[0]) === 'path')
    .map(([key]) => key);
  const drives = stretchesOf(
    shortLinks(ofKind('driveway'), pathTips, new Set(publicWays.keys()), LONGEST_DRIVEWAY_LINK_M),
  );

  const wanted = keysOf([...ofKind('path'), ...drives]);
  const through = keysOf([...ofKind('path', 'lane', 'fastRoad'), ...drives]);
  const streets = stretchesOf(shortLinks(ofKind('street'), wanted, through, LONGEST_STREET_LINK_M));

  const quiet = withoutDeadRoads([
    ...ofKind('path', 'lane', 'fastRoad'),
    ...drives,
    ...streets,
  ]).filter((stretch) => kindOf.get(stretch) !== 'fastRoad');
  const verges = neededVerges(ofKind('fastRoad'), quiet, keysOf(quiet));
  const kept = new Set(withoutDeadRoads([...quiet, ...verges]));
  return stretches.filter((stretch) => kept.has(stretch));
}
