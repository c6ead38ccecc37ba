import type { Locality } from '@region';
import { gridDistance, gridReference } from '@shared/geo';
import { foldName } from '@shared/search';
import type { Hill } from '../types';

/** Notes on which list chose a top, which say nothing of where it is. */
const LIST_NOTE = /^(Wainwright|Birkett)( summit)?$/;

/** Splits "Name (district) - top [alternative]" into the name and what could tell it apart. */
function splitName(written: string): { plain: string; hints: string[] } {
  const [plain, ...hints] = written.split(/ - |[()[\]]/).map((part) => part.trim());
  return { plain, hints: hints.filter((hint) => hint && hint !== plain && !LIST_NOTE.test(hint)) };
}

function nearestName(hill: Hill, localities: readonly Locality[]): string[] {
  return localities
    .filter(({ kind }) => kind !== 'hamlet' && kind !== 'tarn')
    .sort((a, b) => gridDistance(a, hill) - gridDistance(b, hill))
    .slice(0, 1)
    .map(({ name }) => `near ${splitName(name).plain}`);
}

/**
 * A different name for each hill, in order. Where several share one, a lone Wainwright keeps it
 * and the rest add a district, another name or a nearby place: "Red Pike (Wasdale)".
 */
export function spokenNames(
  hills: readonly Hill[],
  chosen: ReadonlyMap<number, string>,
  localities: readonly Locality[],
): string[] {
  const namesakes = new Map<string, Hill[]>();
  const keyOf = (hill: Hill): string =>
    foldName(splitName(chosen.get(hill.number) ?? hill.name).plain);
  for (const hill of hills)
    namesakes.set(keyOf(hill), [...(namesakes.get(keyOf(hill)) ?? []), hill]);
  const taken = new Set([...chosen.values()].map(foldName));

  const keepsPlainName = (hill: Hill): boolean => {
    const all = namesakes.get(keyOf(hill)) ?? [];
    const wainwrights = all.filter(({ classes }) => classes.includes('W'));
    return all.length === 1 || (wainwrights.length === 1 && wainwrights[0] === hill);
  };

  return hills.map((hill) => {
    const given = chosen.get(hill.number);
    if (given) return given;
    const { plain, hints } = splitName(hill.name);
    if (keepsPlainName(hill)) return plain;
    const name =
      [...hints, ...nearestName(hill, localities)]
        .map((hint) => (hint.startsWith(`${plain} `) ? hint : `${plain} (${hint})`))
        .find((candidate) => !taken.has(foldName(candidate))) ??
      `${plain} (${gridReference(hill, 8)})`;
    taken.add(foldName(name));
    return name;
  });
}
