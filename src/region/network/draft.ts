import { lineLength, type GridPoint } from '@shared/geo';
import { SAMPLE_SPACING_M, type Scramble } from './layout';

/** The network as the builder hands it over: plain objects, in metres. */
export interface NetworkDraft {
  /** Positions are kept to the decimetre, at which no two nodes may coincide. */
  nodes: DraftNode[];
  segments: DraftSegment[];
  scrambles: Scramble[];
}

export interface DraftNode extends GridPoint {
  heightM: number;
}

export interface DraftSegment {
  from: number;
  to: number;
  /** x, y pairs of the bends between the two nodes. */
  bends: number[];
  /** Heights 25, 50 and 75 m from the first node: `innerSampleCount` of them. */
  heightsM: number[];
  pathName?: string;
  /** An index into `scrambles`; absent for a walk. */
  scramble?: number;
}

export const decimetres = (metres: number): number => Math.round(metres * 10);

/** A segment's whole line in decimetres, exactly as the package stores it. */
export function storedLine(
  nodes: readonly GridPoint[],
  { from, to, bends }: Pick<DraftSegment, 'from' | 'to' | 'bends'>,
): number[] {
  return [nodes[from].x, nodes[from].y, ...bends, nodes[to].x, nodes[to].y].map(decimetres);
}

/** Rounded up, so that no stored length is shorter than the straight line between its nodes. */
export function storedFlatCm(line: readonly number[]): number {
  return Math.ceil(lineLength(line) * 10);
}

export function innerSampleCount(flatCm: number): number {
  return Math.ceil(flatCm / 100 / SAMPLE_SPACING_M) - 1;
}
