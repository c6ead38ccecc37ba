import { formatLength, formatHeight, UNIT_SCALES, type Units } from '@shared/units';

/** What was meant, in metres or minutes, or what to tell the walker. */
export type Reading = { value: number } | { problem: string };

// Each is well past a hundred-mile race over the fells.
const MOST_DISTANCE_M = 300_000;
const MOST_ASCENT_M = 15_000;
const MOST_HOURS = 100;

const { metric, imperial } = UNIT_SCALES;
const UNIT_WORDS: [RegExp, number][] = [
  [/^(k|kms?|kilomet(re|er)s?)$/, metric.distance.metres],
  [/^(mi|mls?|miles?)$/, imperial.distance.metres],
  [/^(m|mtrs?|met(re|er)s?)$/, metric.height.metres],
  [/^(ft|feet|foot|['’′])$/, imperial.height.metres],
];

const FRACTIONS: [RegExp, string][] = [
  [/ ?¼|(^| )1\/4/, '.25'],
  [/ ?½|(^| )1\/2/, '.5'],
  [/ ?¾|(^| )3\/4/, '.75'],
];

const NEGATIVE = { problem: 'This cannot be negative.' };
const isNegative = (text: string): boolean => /^[-−–]/.test(text);

function tidy(typed: string): string {
  const text = typed.trim().toLowerCase().replace(/\s+/g, ' ').replace(/\.$/, '');
  return FRACTIONS.reduce((result, [written, decimal]) => result.replace(written, decimal), text);
}

/** Reads "12.5" or "12,5", and gives NaN for anything else. */
const decimal = (figures: string): number =>
  /^\d*[.,]?\d+$/.test(figures) ? Number(figures.replace(',', '.')) : NaN;

/**
 * One mark before three figures may be a point or a thousands separator. The British reading is
 * taken where it suits the unit, as in 1,200 m and 12.500 km. The other way round, we ask.
 */
function readNumber(figures: string, isSmallUnit: boolean): Reading {
  const doubtful = isSmallUnit ? /^[1-9]\d{0,2}\.\d{3}$/ : /^[1-9]\d{0,2},\d{3}$/;
  if (doubtful.test(figures)) {
    const readings = `${decimal(figures)} or ${figures.replace(/\D/, '')}`;
    return { problem: `“${figures}” could mean ${readings}. Type the one you mean.` };
  }
  const hasThousands = /^[1-9]\d{0,2}([, ]\d{3})+(\.\d+)?$/.test(figures);
  return { value: decimal(hasThousands ? figures.replace(/[, ]/g, '') : figures) };
}

/** Reads a length in metres. A unit that is typed wins over the field's own. */
function readLength(text: string, fieldUnitM: number, example: string): Reading {
  if (text === '') return { value: 0 };
  if (isNegative(text)) return NEGATIVE;
  const unreadable = { problem: `Type a number, such as ${example}.` };
  const [, figures = '', word = ''] = /^([\d., ]*)(.*)$/.exec(text) ?? [];
  const unitM = word ? UNIT_WORDS.find(([spelling]) => spelling.test(word))?.[1] : fieldUnitM;
  if (!unitM) return unreadable;
  const number = readNumber(figures.trim(), unitM <= 1);
  if ('problem' in number) return number;
  return Number.isNaN(number.value) ? unreadable : { value: number.value * unitM };
}

export function readDistance(typed: string, units: Units): Reading {
  const text = tidy(typed);
  const reading = readLength(text, UNIT_SCALES[units].distance.metres, '12.5');
  if ('problem' in reading) return reading;
  // Guidebooks write "8m" for eight miles.
  if (/\d ?m$/.test(text) && reading.value > 0 && reading.value < 100) {
    return { problem: '“m” could mean miles or metres. Type mi or km.' };
  }
  if (reading.value <= MOST_DISTANCE_M) return reading;
  const distance = formatLength(reading.value, units);
  return { problem: `${distance} is too far for one walk. Check the number.` };
}

export function readAscent(typed: string, units: Units): Reading {
  const scale = UNIT_SCALES[units].height;
  const text = tidy(typed);
  const reading = readLength(text, scale.metres, '850');
  if ('problem' in reading) return reading;
  // "1,2" and "1.2" are a slip for 1,200 far more often than a climb of one step.
  if (/[.,]/.test(text) && reading.value > 0 && reading.value < 10 * scale.metres) {
    return { problem: `That is under 10 ${scale.symbol}. Type a whole number, such as 1200.` };
  }
  if (reading.value <= MOST_ASCENT_M) return reading;
  const ascent = formatHeight(reading.value, units);
  return { problem: `${ascent} is too much ascent for one walk. Check the number.` };
}

const CLOCK = /^(\d+):(\d\d)(?::([0-5]\d))?(?: ?(?:h|hrs?|hours?))?$/;
const HOURS = /^([\d.,]+) ?(?:h|hrs?|hours?)[.,]?(?: ?(?:and )?(\d+) ?(?:m|mins?|minutes?)?)?$/;
const MINUTES = /^([\d., ]+?) ?(?:m|mins?|minutes?)$/;
const UNREADABLE_TIME = { problem: 'Type hours and minutes, such as 4 h 30 min or 4:30.' };

function hoursAndMinutes(hours: number, minutes: number): Reading {
  const isSound = minutes < 60 && (minutes === 0 || Number.isInteger(hours));
  return isSound ? { value: hours * 60 + minutes } : UNREADABLE_TIME;
}

function readMinutes(text: string): Reading {
  if (/^0*$/.test(text)) return { value: 0 };
  if (isNegative(text)) return NEGATIVE;
  const [, hours, minutes, seconds] = CLOCK.exec(text) ?? HOURS.exec(text) ?? [];
  // 4.30 is how many people write four and a half hours, but 4.25 and 4.75 are quarters.
  const [, whole, part] = /^(\d+)[.,](?!25|00)([0-5]\d)$/.exec(hours ?? text) ?? [];
  if (part) {
    return {
      problem: `That could be hours and minutes, or a decimal. Type ${whole} h ${Number(part)} min if you mean that.`,
    };
  }
  if (CLOCK.test(text) && Number(hours) > 24 && !seconds) {
    return { problem: 'That could be hours or minutes. Add h and min, as in 26 h 30 min.' };
  }
  if (hours)
    return hoursAndMinutes(decimal(hours), Number(minutes ?? 0) + Number(seconds ?? 0) / 60);
  const onlyMinutes = MINUTES.exec(text);
  if (onlyMinutes) return readNumber(onlyMinutes[1], true);
  if (Number.isNaN(decimal(text))) return UNREADABLE_TIME;
  return { problem: `Is that hours or minutes? Type ${text} h or ${text} min.` };
}

export function readDuration(typed: string): Reading {
  const reading = readMinutes(tidy(typed));
  if ('problem' in reading) return reading;
  if (Number.isNaN(reading.value)) return UNREADABLE_TIME;
  if (reading.value <= MOST_HOURS * 60) return { value: Math.round(reading.value) };
  return { problem: `That is over ${MOST_HOURS} hours. Check the number.` };
}
