import { lineLength, reversedLine, type GridLine } from '@shared/geo';
import { vertex } from './lines';

// Lines make a graph by their ends alone: two lines meet where their ends have the same key.

interface Edge {
  line: GridLine;
}

export const keyAt = (line: GridLine, i: number): number =>
  Math.round(line[i] * 10) * 2e7 + Math.round(line[i + 1] * 10);

export const endKeys = ({ line }: Edge): [number, number] => [
  keyAt(line, 0),
  keyAt(line, line.length - 2),
];

export function farKey(edge: Edge, key: number): number {
  const [start, end] = endKeys(edge);
  return start === key ? end : start;
}

export function appendTo<K, V>(map: Map<K, V[]>, key: K, value: V): void {
  const values = map.get(key);
  if (values) values.push(value);
  else map.set(key, [value]);
}

export function edgesByKey<T extends Edge>(edges: readonly T[]): Map<number, T[]> {
  const meeting = new Map<number, T[]>();
  for (const edge of edges) for (const key of endKeys(edge)) appendTo(meeting, key, edge);
  return meeting;
}

export const totalLength = (edges: readonly Edge[]): number =>
  edges.reduce((sum, { line }) => sum + lineLength(line), 0);

/** The connected pieces, longest first. */
export function connectedPieces<T extends Edge>(edges: readonly T[]): T[][] {
  const meeting = edgesByKey(edges);
  const seen = new Set<T>();
  const pieces: { piece: T[]; lengthM: number }[] = [];
  for (const first of edges) {
    if (seen.has(first)) continue;
    const piece = new Set([first]);
    for (const edge of piece) {
      seen.add(edge);
      for (const key of endKeys(edge)) meeting.get(key)?.forEach((next) => piece.add(next));
    }
    pieces.push({ piece: [...piece], lengthM: totalLength([...piece]) });
  }
  return pieces.sort((a, b) => b.lengthM - a.lengthM).map(({ piece }) => piece);
}

/** The edges that can be peeled back from dead ends, starting at `from` or else at all of them. */
export function deadEnds<T extends Edge>(
  edges: readonly T[],
  canPeel: (edge: T, tipKey: number) => boolean,
  from?: Iterable<number>,
): Set<T> {
  const meeting = edgesByKey(edges);
  const peeled = new Set<T>();
  const tips = [...(from ?? meeting.keys())];
  for (const tip of tips) {
    const left = meeting.get(tip)?.filter((edge) => !peeled.has(edge));
    if (left?.length !== 1 || !canPeel(left[0], tip)) continue;
    peeled.add(left[0]);
    tips.push(farKey(left[0], tip));
  }
  return peeled;
}

/** An edge as it is met from one of its ends. */
export interface Heading<T> {
  edge: T;
  backwards: boolean;
}

export const headingLine = ({ edge, backwards }: Heading<Edge>): GridLine =>
  backwards ? reversedLine(edge.line) : edge.line;

export const runLine = (run: readonly Heading<Edge>[]): number[] =>
  run.flatMap((heading, i) => headingLine(heading).slice(i === 0 ? 0 : 2));

/** Joins edges into runs. `pairUp` is given the edges that leave a point, and pairs their indices. */
export function joinRuns<T extends Edge>(
  edges: readonly T[],
  pairUp: (leaving: Heading<T>[], key: number) => [number, number][],
): Heading<T>[][] {
  // An end is twice its edge's index, plus one for the far end.
  const ends = new Map<number, number[]>();
  edges.forEach((edge, i) => endKeys(edge).forEach((key, far) => appendTo(ends, key, i * 2 + far)));
  const heading = (end: number): Heading<T> => ({
    edge: edges[end >> 1],
    backwards: end % 2 === 1,
  });
  const partner = new Int32Array(edges.length * 2).fill(-1);
  for (const [key, here] of ends) {
    for (const [a, b] of pairUp(here.map(heading), key)) {
      partner[here[a]] = here[b];
      partner[here[b]] = here[a];
    }
  }
  const joined = new Uint8Array(edges.length);
  const runs: Heading<T>[][] = [];
  const follow = (first: number): void => {
    const run: Heading<T>[] = [];
    for (let end = first; end >= 0 && !joined[end >> 1]; end = partner[end ^ 1]) {
      joined[end >> 1] = 1;
      run.push(heading(end));
    }
    if (run.length > 0) runs.push(run);
  };
  partner.forEach((other, end) => other < 0 && follow(end));
  // What is left is rings.
  edges.forEach((_, i) => follow(i * 2));
  return runs;
}

function bearingOf({ edge: { line }, backwards }: Heading<Edge>): number {
  const from = vertex(line, backwards ? line.length - 2 : 0);
  const to = vertex(line, backwards ? line.length - 4 : 2);
  return Math.atan2(to.x - from.x, to.y - from.y);
}

/** Joins edges as a walker follows them: through each junction by its straightest pairs. */
export function throughRuns<T extends Edge>(edges: readonly T[]): Heading<T>[][] {
  return joinRuns(edges, (leaving) => {
    const bearings = leaving.map(bearingOf);
    const bend = ([a, b]: [number, number]): number => Math.cos(bearings[a] - bearings[b]);
    const taken = new Set<number>();
    return bearings
      .flatMap((_, b) => Array.from({ length: b }, (__, a): [number, number] => [a, b]))
      .sort((first, second) => bend(first) - bend(second))
      .filter(([a, b]) => !taken.has(a) && !taken.has(b) && taken.add(a).add(b));
  });
}
