import type { Caption, Summit } from '@region';
import { isWithin } from '@shared/geo';
import { formatHeight, type Units } from '@shared/units';
import { gridSpacingM, multiplesBetween } from './ground';
import { LETTERING, LINE_HEIGHT, textWidth, type LetteringName } from './lettering';
import type { PlaceName } from './names';
import type { Pin } from './pins';
import { boxAbout, Room } from './room';
import { toPixel, type PixelBox, type Sheet } from './sheet';

/** One line of text, centred on a pixel of the frame. */
export interface Label {
  text: string;
  lettering: LetteringName;
  x: number;
  y: number;
  angle: number;
}

export interface SummitMark {
  summit: Summit;
  x: number;
  y: number;
}

export interface LabelInput {
  sheet: Sheet;
  names: readonly PlaceName[];
  captions: readonly Caption[];
  pins: readonly Pin[];
  units: Units;
}

type Words = Pick<Label, 'text' | 'lettering'>;

/** Each line is two SVG elements, its halo and its ink. */
const MOST_LINES = 120;
/** The rest are kept for the grid's numbers. */
const MOST_NAME_LINES = 90;
const SUMMIT_MARK = 10;
const HALO = 1.5;
/** Heights go under names at scales closer than this. */
const HEIGHTS_SCALE = 36;
/** Grid numbers repeat within this many pixels, so that a view always has a row and a column. */
const GRID_NUMBER_PERIOD = 420;

/** Below, above, right and left of a point, then its corners. */
// prettier-ignore
const SIDES = [[0, 1], [0, -1], [1, 0], [-1, 0], [1, -1], [-1, -1], [1, 1], [-1, 1]];
const ON_THE_SPOT = [[0, 0]];
/** Clear of a summit's mark, and then clear of a pin. */
const STAND_OFFS = [10, 20];

/**
 * For each kind of caption, in the order of placing: the coarsest scale that shows it, the pixels
 * kept clear round it, and how many a sheet may have.
 */
const CAPTION_RULES = [
  { kind: 'scramble', coarsest: 14, gap: 2, most: 12 },
  { kind: 'contour', coarsest: 18, gap: 26, most: 26 },
  { kind: 'feature', coarsest: 6, gap: 16, most: 26 },
  { kind: 'beck', coarsest: 7, gap: 14, most: 12 },
  { kind: 'crag', coarsest: 5, gap: 16, most: 14 },
] as const;

const lineHeight = ({ lettering }: Words): number => LETTERING[lettering].size * LINE_HEIGHT;

/** Sets words on a sheet wherever there is still room for them. */
class Compositor {
  readonly labels: Label[] = [];
  readonly room: Room;
  allowance = MOST_NAME_LINES;

  constructor(box: PixelBox) {
    this.room = new Room(box);
  }

  /** Sets level lines, one under another, on the first of `sides` that is free. */
  setBlock(lines: Words[], x: number, y: number, sides: number[][], gap: number): boolean {
    if (this.labels.length + lines.length > this.allowance) return false;
    let [width, height] = [0, 0];
    for (const line of lines) {
      width = Math.max(width, textWidth(line.text, line.lettering) + 2 * HALO);
      height += lineHeight(line);
    }
    for (const standOff of STAND_OFFS) {
      for (const side of sides) {
        const clearance = side[0] && side[1] ? standOff / 2 : standOff;
        const centreX = x + side[0] * (clearance + width / 2);
        const box = boxAbout(centreX, y + side[1] * (clearance + height / 2), width, height);
        if (!this.room.isFree(box)) continue;
        this.room.take(box, gap);
        let top = box.top;
        for (const line of lines) {
          this.labels.push({ ...line, x: centreX, y: top + lineHeight(line) / 2, angle: 0 });
          top += lineHeight(line);
        }
        return true;
      }
    }
    return false;
  }

  /** Sets one slanting line, which takes up a chain of boxes. */
  setSlanting(label: Label, gap: number): boolean {
    if (this.labels.length >= this.allowance) return false;
    const height = lineHeight(label);
    const width = textWidth(label.text, label.lettering) + 2 * HALO;
    const [cos, sin] = [Math.cos, Math.sin].map((f) => f((label.angle * Math.PI) / 180));
    const links = Math.ceil(width / height);
    const side = height * (Math.abs(cos) + Math.abs(sin));
    const boxes: PixelBox[] = [];
    for (let link = 0; link < links; link++) {
      const along = ((link + 0.5) / links - 0.5) * width;
      boxes.push(boxAbout(label.x + along * cos, label.y + along * sin, side));
      if (!this.room.isFree(boxes[link])) return false;
    }
    for (const box of boxes) this.room.take(box, gap);
    this.labels.push(label);
    return true;
  }
}

function setNames(page: Compositor, { sheet, names, pins, units }: LabelInput): SummitMark[] {
  const { frame, bounds } = sheet;
  const gap = frame.scale < 24 ? 2 : 6;
  const marks: SummitMark[] = [];
  for (const name of names) {
    if (name.coarsest <= frame.scale || !isWithin(name, bounds)) continue;
    const { x, y } = toPixel(frame, name);
    const { summit, text, lettering } = name;
    if (!summit) {
      const sides =
        lettering === 'tarn' || lettering === 'pass' ? SIDES : [...ON_THE_SPOT, ...SIDES];
      page.setBlock([{ text, lettering }], x, y, sides, gap);
      continue;
    }
    const mark = boxAbout(x, y, SUMMIT_MARK);
    const hasMark = page.room.isFree(mark);
    // A pin on the summit stands in for its mark.
    if (!hasMark && !pins.some((pin) => Math.abs(pin.x - x) + Math.abs(pin.y - y) < 12)) continue;
    const lines: Words[] = [{ text, lettering }];
    if (frame.scale < HEIGHTS_SCALE) {
      lines.push({ text: formatHeight(summit.heightM, units), lettering: 'height' });
    }
    if (page.setBlock(lines, x, y, SIDES, gap) && hasMark) {
      page.room.take(mark, gap);
      marks.push({ summit, x, y });
    }
  }
  return marks;
}

/** Numbers stand on their lines in rows and columns across the map, as they do on paper. */
function setGridNumbers(page: Compositor, { frame, bounds }: Sheet): void {
  const spacing = gridSpacingM(frame.scale);
  const period = spacing * 2 ** Math.floor(Math.log2((GRID_NUMBER_PERIOD * frame.scale) / spacing));
  const offset = Math.min(period, spacing) / 2;
  const ladders = (low: number, high: number): number[] =>
    multiplesBetween(low - offset, high - offset, period).map((metres) => metres + offset);
  const set = (line: number, x: number, y: number): void => {
    const text = String((line / 1000) % 100).padStart(2, '0');
    const pixel = toPixel(frame, { x, y });
    const along = [0, 2, -2].map((step) => (line === x ? [0, step] : [step, 0]));
    page.setBlock([{ text, lettering: 'grid' }], pixel.x, pixel.y, along, 2);
  };
  for (const y of ladders(bounds.minY, bounds.maxY)) {
    for (const x of multiplesBetween(bounds.minX, bounds.maxX, spacing)) set(x, x, y);
  }
  for (const x of ladders(bounds.minX, bounds.maxX)) {
    for (const y of multiplesBetween(bounds.minY, bounds.maxY, spacing)) set(y, x, y);
  }
}

function setCaptions(page: Compositor, { sheet, captions }: LabelInput): void {
  const { frame, bounds } = sheet;
  for (const { kind, coarsest, gap, most } of CAPTION_RULES) {
    if (frame.scale >= coarsest) continue;
    let count = 0;
    for (const caption of captions) {
      if (caption.kind !== kind || !isWithin(caption, bounds)) continue;
      const { x, y } = toPixel(frame, caption);
      const words = { text: caption.text, lettering: kind };
      const isSet =
        kind === 'contour' || kind === 'beck'
          ? page.setSlanting({ ...words, x, y, angle: caption.angle }, gap)
          : page.setBlock([words], x, y, kind === 'feature' ? ON_THE_SPOT : SIDES, gap);
      if (isSet && ++count === most) break;
    }
  }
}

/** Places a sheet's text by importance, clear of its edges, its pins and all other text. */
export function placeLabels(input: LabelInput): { labels: Label[]; marks: SummitMark[] } {
  const page = new Compositor(input.sheet.box);
  for (const { x, y, size } of input.pins) page.room.take(boxAbout(x, y, size));
  const marks = setNames(page, input);
  page.allowance = MOST_LINES;
  if (gridSpacingM(input.sheet.frame.scale) === 1000) setGridNumbers(page, input.sheet);
  setCaptions(page, input);
  return { labels: page.labels, marks };
}

/** A triangle with its middle on the summit. */
export const summitMarkPath = ({ x, y }: { x: number; y: number }): string =>
  `M${x.toFixed(1)} ${y.toFixed(1)}m0-6 5.5 10h-11z`;
