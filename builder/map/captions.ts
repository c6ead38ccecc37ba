import { LEVELS, type Caption } from '@region';
import type { LevelWriter } from '@region/write';
import { gridDistance, lineLength, type GridLine, type GridPoint } from '@shared/geo';
import { foldName } from '@shared/search';
import { pointsAlong } from '../network/lines';
import type { MapInput, SourceLine } from '../types';
import { chained } from './geometry';

/** A stretch can carry text if its ends are at least this share of its length apart. */
const STRAIGHTNESS = 0.94;
/** Two names that are the same and this close are of one place. */
const SAME_PLACE_M = 1500;
const BECK_LETTER_M = 22;
const BECK_NAME_SPACING_M = 1500;

/** Places along a line where it runs straight for `spanM`, at least `spacingM` apart. */
function straights(
  line: GridLine,
  spanM: number,
  spacingM: number,
): Omit<Caption, 'kind' | 'text'>[] {
  const stepM = spanM / 2;
  const distances = Array.from({ length: lineLength(line) / stepM + 1 }, (_, i) => i * stepM);
  const points = pointsAlong(line, distances);
  const spacing = Math.ceil(spacingM / stepM);
  const found = [];
  for (let i = Math.floor(Math.min(spacing, points.length) / 3); i + 2 < points.length;) {
    const [from, middle, to] = points.slice(i, i + 3);
    const isStraight = gridDistance(from, to) >= STRAIGHTNESS * spanM;
    if (isStraight) {
      const angle = (-Math.atan((to.y - from.y) / (to.x - from.x)) * 180) / Math.PI;
      found.push({ ...middle, angle });
    }
    i += isStraight ? spacing : 1;
  }
  return found;
}

export function addContourHeights(writer: LevelWriter, line: GridLine, heightM: number): void {
  const { unitM } = LEVELS[writer.level];
  for (const place of straights(line, 90 * unitM, 800 * unitM)) {
    writer.addCaption({ kind: 'contour', text: String(heightM), ...place });
  }
}

/** The lines of each name, joined up and longest first. */
function byName(lines: readonly SourceLine[]): { text: string; line: GridLine }[] {
  const named = new Map<string, GridLine[]>();
  for (const { tags, line } of lines) {
    if (tags.name) named.set(tags.name, [...(named.get(tags.name) ?? []), line]);
  }
  return [...named].flatMap(([text, parts]) =>
    chained(parts)
      .sort((a, b) => lineLength(b) - lineLength(a))
      .map((line) => ({ text, line })),
  );
}

/** Names of scrambles, crags and other features, less those that the places already give. */
function pointNames({ sources, ways, places }: MapInput): Caption[] {
  const seen = new Map<string, GridPoint[]>();
  const isNew = (name: string, point: GridPoint): boolean => {
    const others = seen.get(foldName(name)) ?? [];
    seen.set(foldName(name), [...others, point]);
    return others.every((other) => gridDistance(other, point) > SAME_PLACE_M);
  };
  for (const place of [...places.summits, ...places.localities]) isNew(place.name, place);

  const midway = (kind: Caption['kind'], lines: readonly SourceLine[]): Caption[] =>
    byName(lines).map(({ text, line }) => ({
      kind,
      text,
      angle: 0,
      ...pointsAlong(line, [lineLength(line) / 2])[0],
    }));
  const features = sources.points.flatMap(({ tags, x, y }): Caption[] =>
    tags.name && (tags.place === 'locality' || tags.natural === 'peak')
      ? [{ kind: 'feature', text: tags.name, x, y, angle: 0 }]
      : [],
  );
  const scrambles = ways.filter(({ use }) => use === 'scramble');
  const crags = sources.lines.filter(({ tags }) => tags.natural === 'cliff');
  return [...midway('scramble', scrambles), ...features, ...midway('crag', crags)].filter(
    (caption) => isNew(caption.text, caption),
  );
}

/** Minor names show on the finest level, and those of scrambles on one more. */
export function addNames(writers: readonly LevelWriter[], input: MapInput): void {
  for (const caption of pointNames(input)) {
    const levels = caption.kind === 'scramble' ? 2 : 1;
    for (const writer of writers.slice(0, levels)) writer.addCaption(caption);
  }
  const becks = byName(input.sources.lines.filter(({ tags }) => tags.waterway));
  for (const { text, line } of becks) {
    for (const place of straights(line, BECK_LETTER_M * text.length, BECK_NAME_SPACING_M)) {
      writers[0].addCaption({ kind: 'beck', text, ...place });
    }
  }
}
