import { lineInDegrees } from '@shared/geo';
import { profileTotals } from '@walking';
import { planFromArguments, runCommand } from './command';
import { readRegion } from './packageFolder';

const round = (value: number, decimals: number): number => Number(value.toFixed(decimals));

void runCommand((args) => {
  const { line, profile, scrambles } = planFromArguments(readRegion(), args);
  const { distanceM, ascentM, descentM, minutes } = profileTotals(profile);
  console.log(
    JSON.stringify({
      distanceM: round(distanceM, 1),
      ascentM: round(ascentM, 1),
      descentM: round(descentM, 1),
      minutes: round(minutes, 1),
      scrambles,
      line: lineInDegrees(line).map(({ lat, lon }) => [round(lon, 6), round(lat, 6)]),
    }),
  );
});
