import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { gridReference, toGrid } from '@shared/geo';
import { SHARED_FOLDER } from '../../../../test/regions';

const HILLS = path.join(SHARED_FOLDER, 'region/DoBIH_v18_4.csv');

(existsSync(HILLS) ? test : test.skip)(
  "real fells: the readout is within 10 m of the hill database's ten-figure references",
  () => {
    const hills = parse(readFileSync(HILLS), { columns: true, bom: true }).filter((hill) =>
      /^(NY|SD) ?\d{5} ?\d{5}$/.test(hill['Grid ref 10']),
    );
    expect(hills.length).toBeGreaterThan(500);
    const parts = (reference: string) => /(\w\w) ?(\d{5}) ?(\d{5})/.exec(reference).slice(1);
    for (const hill of hills) {
      const fix = { lat: Number(hill.Latitude), lon: Number(hill.Longitude) };
      const [square, east, north] = parts(gridReference(toGrid(fix)));
      const [theirSquare, theirEast, theirNorth] = parts(hill['Grid ref 10']);
      expect(square).toBe(theirSquare);
      expect(Math.hypot(east - theirEast, north - theirNorth)).toBeLessThan(10);
    }
  },
);
