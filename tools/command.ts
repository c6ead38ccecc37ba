import type { Region } from '@region';
import type { LatLon } from '@shared/geo';
import type { Course } from '@walking';
import { planFromPoints } from './planFromPoints';

// Each number must have decimals, so a decimal comma cannot be mistaken for the separator.
const POINT = /^([+-]?\d+[.,]\d+)[,;]([+-]?\d+[.,]\d+)[,;]?$/;

/** Reads LAT,LON arguments, as typed or as pasted from a map with spaces or decimal commas. */
export function parsePoints(args: readonly string[]): LatLon[] {
  const words = args
    .join(' ')
    .replace(/[−–]/g, '-')
    .replace(/[()°]/g, '')
    .replace(/\s*([,;])\s*(?=-)/g, '$1')
    .split(/\s+/)
    .filter(Boolean);
  return words.map((word) => {
    const [lat, lon] = (POINT.exec(word)?.slice(1) ?? []).map((part) =>
      Number(part.replace(',', '.')),
    );
    if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) {
      throw new Error(`"${word}" is not a point. Give LAT,LON in decimal degrees: 54.4543,-3.2117`);
    }
    return { lat, lon };
  });
}

export function planFromArguments(region: Region, args: readonly string[]): Course {
  return planFromPoints(region, parsePoints(args));
}

/** Runs a command on its arguments. A failure prints its message alone, and exits with 1. */
export async function runCommand(main: (args: string[]) => unknown): Promise<void> {
  // A reader such as `head` may close the pipe early.
  process.stdout.on('error', () => process.exit());
  try {
    await main(process.argv.slice(2));
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
