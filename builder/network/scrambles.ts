import type { Scramble } from '@region';
import { appendTo, connectedPieces, edgesByKey, endKeys } from './graph';
import type { Stretch } from './types';

/**
 * Makes every stretch of one connected network reachable with at most its own scramble open.
 * Whatever lies only beyond a scramble, be it a walk or a second scramble, becomes part of it.
 */
export function absorbBeyondScrambles(stretches: readonly Stretch[]): Stretch[] {
  const byScramble = new Map<Scramble | undefined, Stretch[]>();
  for (const stretch of stretches) appendTo(byScramble, stretch.scramble, stretch);
  const [mainWalk] = connectedPieces(byScramble.get(undefined) ?? []);
  if (!mainWalk) return [];

  const walkKeys = new Set(mainWalk.flatMap(endKeys));
  const settled = new Map<Stretch, Scramble | undefined>();
  for (const [scramble, members] of byScramble) {
    if (!scramble) continue;
    for (const piece of connectedPieces(members)) {
      if (!piece.flatMap(endKeys).some((key) => walkKeys.has(key))) continue;
      for (const stretch of piece) settled.set(stretch, scramble);
    }
  }
  const onMainWalk = new Set(mainWalk);
  const meeting = edgesByKey(stretches);
  // A map's iterator also visits the entries that are added on the way.
  for (const [stretch, scramble] of settled) {
    for (const next of endKeys(stretch).flatMap((key) => meeting.get(key) ?? [])) {
      if (!settled.has(next) && !onMainWalk.has(next)) settled.set(next, scramble);
    }
  }
  return stretches.map((stretch) => ({ ...stretch, scramble: settled.get(stretch) }));
}
