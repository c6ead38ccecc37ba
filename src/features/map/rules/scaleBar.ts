import { formatHeight, UNIT_SCALES, type Units } from '@shared/units';

const LONGEST_BAR = 100;

/** The largest of 1, 2, 5, 10, 20… that is no more than `most`. */
function roundFigure(most: number): number {
  const power = 10 ** Math.floor(Math.log10(most));
  return power * ([5, 2].find((step) => step * power <= most) ?? 1);
}

/** A round distance in the walker's units, and how many pixels it spans. */
export function scaleBar(scale: number, units: Units): { text: string; width: number } {
  const { distance, height } = UNIT_SCALES[units];
  const mostM = LONGEST_BAR * scale;
  const unit = mostM >= distance.metres ? distance : height;
  const count = roundFigure(mostM / unit.metres);
  const metres = count * unit.metres;
  const text = unit === distance ? `${count} ${unit.symbol}` : formatHeight(metres, units);
  return { text, width: metres / scale };
}
