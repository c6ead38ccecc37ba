import { MAX_SEGMENT_M, type Scramble } from '@region';
import { lineLength, reversedLine, type GridLine } from '@shared/geo';
import { isOffTheGround } from './access';
import { endKeys, joinRuns, runLine } from './graph';
import { cutLine, evenSteps, simplified } from './lines';
import type { Stretch } from './types';

/** Leaves room for a cut's rounding to the decimetre. */
const LONGEST_CUT_M = MAX_SEGMENT_M - 0.5;
/** The terrain grid cannot see what a shorter bridge or tunnel passes. */
const SHORTEST_SPAN_M = 20;

/** Bends smaller than this are within the accuracy of the mapping. */
const LEAST_BEND_M = 1;

/** A segment before it has heights. */
export interface FlatSegment {
  line: GridLine;
  pathName?: string;
  scramble?: Scramble;
  /** On a bridge or in a tunnel. */
  isSpan: boolean;
}

function cutEvenly(way: FlatSegment): FlatSegment[] {
  const [start, end] = endKeys(way);
  const line = simplified(start > end ? reversedLine(way.line) : way.line, LEAST_BEND_M);
  // A walker chooses a scramble by a node inside it, and a ring needs nodes to be followed.
  const fewest = start === end ? 3 : way.scramble ? 2 : 1;
  const stepsM = evenSteps(line, Math.min(LONGEST_CUT_M, lineLength(line) / fewest + 1e-6));
  return cutLine(line, stepsM.slice(1, -1)).map((piece) => ({ ...way, line: piece }));
}

/** Two ways may be mapped over the same vertices, or differ only by bends too small to keep. */
const distinct = (ways: FlatSegment[]): FlatSegment[] => [
  ...new Map(ways.map((way) => [way.line.join(), way])).values(),
];

/**
 * Cuts the network into segments. Each way between junctions is cut by its own geometry alone,
 * so its segments keep their ids when anything else changes. A node stays at each of `keptKeys`.
 */
export function cutSegments(
  stretches: readonly Stretch[],
  keptKeys: ReadonlySet<number>,
): FlatSegment[] {
  const ways = stretches.map(({ tags, line, scramble }): FlatSegment => ({
    line,
    pathName: tags.name ?? tags.ref,
    scramble,
    isSpan: isOffTheGround(tags) && lineLength(line) >= SHORTEST_SPAN_M,
  }));
  const isAlike = (a: FlatSegment, b: FlatSegment): boolean =>
    a.pathName === b.pathName && a.scramble === b.scramble && a.isSpan === b.isSpan;
  const segments = joinRuns(distinct(ways), (here, key) =>
    here.length === 2 && !keptKeys.has(key) && isAlike(here[0].edge, here[1].edge) ? [[0, 1]] : [],
  ).flatMap((run) => cutEvenly({ ...run[0].edge, line: runLine(run) }));
  return distinct(segments);
}
