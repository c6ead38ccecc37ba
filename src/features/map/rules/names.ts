import type { Locality, Places, Summit } from '@region';
import type { GridPoint } from '@shared/geo';
import { oncePer } from '@shared/oncePer';
import type { LetteringName } from './lettering';

export interface PlaceName extends GridPoint {
  text: string;
  lettering: LetteringName;
  /** It shows at scales closer than this, in metres to a pixel. */
  coarsest: number;
  /** Names take their places in falling order of this. */
  weight: number;
  summit?: Summit;
}

const LOCALITY_RANKS: Record<Locality['kind'], { coarsest: number; weight: number }> = {
  town: { coarsest: Infinity, weight: 1300 },
  lake: { coarsest: 110, weight: 1150 },
  village: { coarsest: 45, weight: 700 },
  pass: { coarsest: 24, weight: 350 },
  tarn: { coarsest: 18, weight: 300 },
  hamlet: { coarsest: 20, weight: 320 },
};

function summitRank({ list, heightM, dropM }: Summit): { coarsest: number; weight: number } {
  const stature = heightM + dropM;
  if (list === 'wainwright') {
    return { coarsest: stature > 1100 ? Infinity : stature > 850 ? 70 : 36, weight: stature };
  }
  if (dropM >= 150) return { coarsest: 45, weight: stature / 2 };
  return { coarsest: { outlying: 24, birkett: 11, other: 6 }[list], weight: stature / 5 };
}

/** The places tell namesakes apart with a bracket, which a name on the map does not need. */
const unbracketed = (name: string): string => name.replace(/ \([^)]*\)$/, '');

/** Every fell, water and settlement, the most important first. */
export const rankedNames = oncePer(({ summits, localities }: Places): PlaceName[] => {
  const names: PlaceName[] = [
    ...summits.map((summit) => ({
      x: summit.x,
      y: summit.y,
      text: unbracketed(summit.name),
      lettering: summit.list === 'wainwright' ? ('fell' as const) : ('top' as const),
      summit,
      ...summitRank(summit),
    })),
    ...localities.map(({ x, y, name, kind }) => ({
      x,
      y,
      text: unbracketed(name),
      lettering: kind,
      ...LOCALITY_RANKS[kind],
    })),
  ];
  return names.sort((a, b) => b.weight - a.weight);
});
