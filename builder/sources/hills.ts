import { z } from 'zod';
import { isWithin, toGrid, type GridBounds } from '@shared/geo';
import { numberCell, readCsv, textCell } from '../csv';
import { SourceError } from '../errors';
import type { Hill } from '../types';

const between = (least: number, most: number) => {
  const message = `it must be from ${least} to ${most}`;
  return numberCell.pipe(z.number().min(least, message).max(most, message));
};

const hillRow = z.object({
  Number: numberCell,
  Name: textCell,
  Classification: z.string(),
  Metres: between(-10, 1400),
  Drop: between(0, 1400),
  Latitude: between(49, 62),
  Longitude: between(-11, 2),
});

/** A hill's name without the database's suffixes. */
export const plainName = ({ name }: Hill): string => name.split(/ \[| - | \(/)[0];

/** The region's hills. The file may be the whole database. */
export function readHills(file: string, bounds: GridBounds): Hill[] {
  const hills = readCsv(file, hillRow)
    .map((row) => ({
      number: row.Number,
      name: row.Name,
      heightM: row.Metres,
      dropM: row.Drop,
      classes: row.Classification.split(/[,;\s]+/).filter(Boolean),
      lat: row.Latitude,
      lon: row.Longitude,
      ...toGrid({ lat: row.Latitude, lon: row.Longitude }),
    }))
    .filter((hill) => isWithin(hill, bounds))
    .sort((a, b) => a.number - b.number);
  if (hills.length === 0) throw new SourceError(file, 'it has no hill inside the region.');
  const repeat = hills.find((hill, i) => hill.number === hills[i - 1]?.number);
  if (repeat) throw new SourceError(file, `hill number ${repeat.number} is there twice.`);
  return hills;
}
