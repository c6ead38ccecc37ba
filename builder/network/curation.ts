import path from 'node:path';
import { z } from 'zod';
import { foldName } from '@shared/search';
import { choiceCell, numberCell, readCsv, textCell } from '../csv';
import { SourceError } from '../errors';
import type { Curation, Ruling } from './types';

const corridorRow = z.object({
  name: textCell,
  reason: textCell,
  radiusM: numberCell.pipe(
    z.number().min(5, 'it must be from 5 to 1000').max(1000, 'it must be from 5 to 1000'),
  ),
  line: z
    .string()
    .regex(
      /^\d{6},? ?\d{6}( ?\/ ?\d{6},? ?\d{6})*$/,
      'write eastings and northings as "334400 514900 / 334900 514950"',
    )
    .transform((text) => (text.match(/\d{6}/g) ?? []).map(Number)),
});

const hazardRow = corridorRow.extend({ class: choiceCell(['scramble', 'left out']) });
const bikeTrailRow = z.object({ name: textCell, forest: textCell });

function readHazards(file: string): Ruling[] {
  const names = new Set<string>();
  const rows = readCsv(file, hazardRow);
  if (rows.length === 0) throw new SourceError(file, 'it lists no hazard, which cannot be safe.');
  return rows.map(({ class: use, ...row }) => {
    if (names.has(foldName(row.name))) throw new SourceError(file, `"${row.name}" is there twice.`);
    names.add(foldName(row.name));
    return { ...row, use: use === 'scramble' ? use : 'leftOut' };
  });
}

/** Reads the lists that shape the network, or throws `SourceError`. */
export function readCuration(folder: string): Curation {
  const readWalks = (name: string): Ruling[] =>
    readCsv(path.join(folder, name), corridorRow).map((row) => ({ ...row, use: 'walk' }));
  return {
    rulings: [...readHazards(path.join(folder, 'hazards.csv')), ...readWalks('steep-walks.csv')],
    pavements: readWalks('pavements.csv'),
    bikeTrails: readCsv(path.join(folder, 'bike-trails.csv'), bikeTrailRow).map(({ name }) => name),
  };
}
