import path from 'node:path';
import { z } from 'zod';
import { lineLength, type GridPoint } from '@shared/geo';
import { choiceCell, numberCell, readCsv, textCell } from '../csv';
import { SourceError } from '../errors';
import { cutLine, evenSteps, LineIndex, pointsAlong } from './lines';
import type { Ruling, Stretch } from './types';

const CUT_PRECISION_M = 2;

const corridorRow = z.object({
  name: textCell,
  reason: textCell,
  radiusM: numberCell.pipe(z.number().min(5, 'it must be 5 or more').max(5000, 'it is too wide')),
  line: z
    .string()
    .regex(
      /^\d{6} \d{6}( \/ \d{6} \d{6})*$/,
      'write eastings and northings as "334400 514900 / 334900 514950"',
    )
    .transform((text) => text.split(/[ /]+/).map(Number)),
});

const hazardRow = corridorRow.extend({ class: choiceCell(['scramble', 'left out']) });

/** The hazards, then the places where the screen's findings were judged to be a walk. */
export function readRulings(curationFolder: string): Ruling[] {
  const hazardFile = path.join(curationFolder, 'hazards.csv');
  const hazards = readCsv(hazardFile, hazardRow).map(({ class: use, ...row }): Ruling => ({
    ...row,
    use: use === 'scramble' ? use : 'leftOut',
  }));
  const names = new Set<string>();
  for (const { name } of hazards) {
    if (names.has(name)) throw new SourceError(hazardFile, `"${name}" is there twice.`);
    names.add(name);
  }
  const walks = readCsv(path.join(curationFolder, 'steep-walks.csv'), corridorRow);
  return [...hazards, ...walks.map((row): Ruling => ({ ...row, use: 'walk' }))];
}

const CAUTION = { leftOut: 0, scramble: 1, walk: 2 };

/** Finds the ruling for a point. Where several apply, it is the most cautious, then the first. */
export class RulingIndex {
  private readonly byCaution: Ruling[];
  private readonly bands: { index: LineIndex<Ruling>; radiusM: number };

  constructor(rulings: readonly Ruling[]) {
    this.byCaution = [...rulings].sort((a, b) => CAUTION[a.use] - CAUTION[b.use]);
    const radiusM = Math.max(0, ...rulings.map((ruling) => ruling.radiusM));
    this.bands = { index: new LineIndex(rulings), radiusM };
  }

  /** The rulings whose corridors come within `marginM` of a point. */
  around(point: GridPoint, marginM: number): Ruling[] {
    return this.bands.index
      .near(point, this.bands.radiusM + marginM)
      .filter(({ item, offsetM }) => offsetM <= item.radiusM + marginM)
      .map(({ item }) => item);
  }

  at(point: GridPoint): Ruling | undefined {
    const here = this.around(point, 0);
    return here.length > 1 ? this.byCaution.find((ruling) => here.includes(ruling)) : here[0];
  }

  /** Cuts a stretch where it enters or leaves a corridor. */
  divide(stretch: Stretch): { stretch: Stretch; ruling?: Ruling }[] {
    const { line } = stretch;
    if (this.around({ x: line[0], y: line[1] }, lineLength(line)).length === 0)
      return [{ stretch }];
    const middle = (piece: readonly number[]): GridPoint =>
      pointsAlong(piece, [lineLength(piece) / 2])[0];
    const stepsM = evenSteps(line, CUT_PRECISION_M);
    const middlesM = stepsM.slice(1).map((endM, i) => (stepsM[i] + endM) / 2);
    const rulings = pointsAlong(line, middlesM).map((point) => this.at(point));
    const cutsM = stepsM.slice(1, -1).filter((_, i) => rulings[i] !== rulings[i + 1]);
    return cutLine(line, cutsM).map((piece) => ({
      stretch: { ...stretch, line: piece },
      ruling: this.at(middle(piece)),
    }));
  }
}
