import { clipPolygon } from 'lineclip';
import { pointsOf, reversedLine, type GridBounds, type GridLine } from '@shared/geo';

/** In square metres, and positive for a ring that runs anticlockwise. */
export function signedArea(ring: GridLine): number {
  let twice = 0;
  for (let i = 2; i < ring.length; i += 2) {
    twice += (ring[i - 2] - ring[i]) * (ring[i - 1] + ring[i + 1]);
  }
  return twice / 2;
}

/** The part of a closed ring within the bounds, closed again. It is empty if there is none. */
export function clipRing(ring: GridLine, { minX, minY, maxX, maxY }: GridBounds): GridLine {
  const pairs = pointsOf(ring).map(({ x, y }): [number, number] => [x, y]);
  const inside = clipPolygon(pairs, [minX, minY, maxX, maxY]).flat();
  return inside.length < 6 ? [] : [...inside, inside[0], inside[1]];
}

/** The line moved sideways, to the right of its direction. */
export function offsetRight(line: GridLine, metres: number): GridLine {
  return pointsOf(line).flatMap(({ x, y }, i, points) => {
    const before = points[i - 1] ?? points[i];
    const after = points[i + 1] ?? points[i];
    const scale = metres / (Math.hypot(after.x - before.x, after.y - before.y) || 1);
    return [x + (after.y - before.y) * scale, y - (after.x - before.x) * scale];
  });
}

/** Level lines across a polygon, on every multiple of `spacingM`. */
export function hatching(rings: readonly GridLine[], spacingM: number): GridLine[] {
  const crossings = new Map<number, number[]>();
  for (const ring of rings) {
    for (let i = 2; i < ring.length; i += 2) {
      const [x0, y0, x1, y1] = ring.slice(i - 2, i + 2);
      const first = Math.ceil(Math.min(y0, y1) / spacingM) * spacingM;
      for (let y = first; y < Math.max(y0, y1); y += spacingM) {
        crossings.set(y, [...(crossings.get(y) ?? []), x0 + ((x1 - x0) * (y - y0)) / (y1 - y0)]);
      }
    }
  }
  return [...crossings].flatMap(([y, xs]) =>
    xs.sort((a, b) => a - b).flatMap((x, i) => (i % 2 ? [[xs[i - 1], y, x, y]] : [])),
  );
}

/** Joins lines end to end, so that dashes run on through junctions and there are fewer runs. */
export function chained(lines: readonly GridLine[]): GridLine[] {
  const head = (line: GridLine): string => `${line[0]} ${line[1]}`;
  const tail = (line: GridLine): string => `${line.at(-2)} ${line.at(-1)}`;
  const meeting = new Map<string, GridLine[]>();
  for (const line of lines) {
    for (const end of [head(line), tail(line)]) {
      meeting.set(end, [...(meeting.get(end) ?? []), line]);
    }
  }
  const unused = new Set(lines);
  const grown = (start: GridLine): GridLine => {
    const chain = [...start];
    for (;;) {
      const next = meeting.get(tail(chain))?.find((line) => unused.delete(line));
      if (!next) return chain;
      const onward = head(next) === tail(chain) ? next : reversedLine(next);
      for (let i = 2; i < onward.length; i++) chain.push(onward[i]);
    }
  };
  return lines.flatMap((line) => (unused.delete(line) ? [grown(reversedLine(grown(line)))] : []));
}
