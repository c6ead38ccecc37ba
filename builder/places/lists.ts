import { z } from 'zod';
import { PARKING_KINDS } from '@region';
import { toGrid, type GridPoint, type LatLon } from '@shared/geo';
import { foldName } from '@shared/search';
import { choiceCell, numberCell, optionalCell, readCsv, textCell } from '../csv';
import { SourceError } from '../errors';
import type { Hill } from '../types';

/** A list's rows, with its file so that a later check can name it. */
export interface CuratedList<Row> {
  file: string;
  rows: Row[];
}

function between(least: number, most: number, message: string) {
  // Degrees, years and ranks are never written with thousands, so a comma can only be a point.
  const plain = (text: string): string => text.replace(',', '.').replace(/^[−–]/, '-');
  const inRange = z.number().min(least, message).max(most, message);
  return z.string().transform(plain).pipe(numberCell).pipe(inRange);
}

const wholeBetween = (least: number, most: number, message: string) =>
  between(least, most, message).refine(Number.isInteger, message);

const position = {
  lat: between(49, 61, 'it must be a latitude in Britain'),
  lon: between(-9, 2, 'it must be a longitude in Britain'),
};

const startRow = z
  .object({
    id: z
      .string()
      .toLowerCase()
      .regex(/^[a-z0-9-]+$/, 'use only letters, figures and hyphens'),
    name: textCell,
    area: textCell,
    ...position,
    parking: choiceCell(PARKING_KINDS),
    year: optionalCell(wholeBetween(1990, 2100, 'write a year, such as 2024')),
    note: optionalCell(
      textCell.refine((note) => !/£|\d ?p\b/.test(note), 'leave prices out, as they soon change'),
    ),
    source: optionalCell(textCell),
  })
  .refine(({ parking, source }) => parking === 'unknown' || source, {
    path: ['source'],
    message: 'parking must be unknown unless a source says otherwise',
  });

const listedWaypoint = z.object({
  name: textCell,
  /** A `scramble` is offered as a viewpoint, and is the only kind that may stand on one. */
  kind: choiceCell(['tarn', 'pass', 'junction', 'viewpoint', 'scramble']),
  rank: wholeBetween(1, 3, 'write 1, 2 or 3'),
  ...position,
});

const summitNameRow = z.object({ number: numberCell, name: textCell });

export type StartRow = z.infer<typeof startRow> & GridPoint;
export type ListedWaypoint = z.infer<typeof listedWaypoint> & GridPoint;

function refuseRepeats(file: string, column: string, values: string[]): void {
  const seen = new Set<string>();
  for (const value of values) {
    if (seen.has(foldName(value))) {
      throw new SourceError(file, `two rows have the ${column} "${value}".`);
    }
    seen.add(foldName(value));
  }
}

function located<Row extends LatLon & { name: string }>(
  file: string,
  rows: Row[],
): CuratedList<Row & GridPoint> {
  const names = rows.map(({ name }) => name);
  refuseRepeats(file, 'name', names);
  return { file, rows: rows.map((row) => ({ ...row, ...toGrid(row) })) };
}

export function readStartList(file: string): CuratedList<StartRow> {
  const rows = readCsv(file, startRow);
  if (rows.length === 0) throw new SourceError(file, 'it lists no start.');
  const ids = rows.map(({ id }) => id);
  refuseRepeats(file, 'id', ids);
  return located(file, rows);
}

export function readWaypointList(file: string): CuratedList<ListedWaypoint> {
  return located(file, readCsv(file, listedWaypoint));
}

/** The names to use in place of the hill database's, by hill number. */
export function readSummitNames(file: string, hills: readonly Hill[]): Map<number, string> {
  const rows = readCsv(file, summitNameRow);
  const numbers = rows.map(({ number }) => String(number));
  const names = rows.map(({ name }) => name);
  refuseRepeats(file, 'number', numbers);
  refuseRepeats(file, 'name', names);
  const stray = rows.find(({ number }) => !hills.some((hill) => hill.number === number));
  if (stray) throw new SourceError(file, `no hill in the region has the number ${stray.number}.`);
  return new Map(rows.map(({ number, name }) => [number, name]));
}
