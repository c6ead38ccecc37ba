import { format } from 'date-fns/format';
import { subMonths } from 'date-fns/subMonths';
import type { MonthTotals, WalkTotals } from '../types';
import { noonOf } from './calendarDay';

export interface MonthlyDistance {
  /** "July 2026". */
  name: string;
  distanceM: number;
}

export interface LogbookStatistics {
  allTime: WalkTotals;
  thisYear: WalkTotals;
  /** The twelve months that end with today's, oldest first. */
  lastTwelveMonths: MonthlyDistance[];
}

function addUp(months: readonly MonthTotals[]): WalkTotals {
  const sum = (field: keyof WalkTotals): number =>
    months.reduce((total, month) => total + month[field], 0);
  return {
    walks: sum('walks'),
    distanceM: sum('distanceM'),
    ascentM: sum('ascentM'),
    durationMin: sum('durationMin'),
  };
}

export function logbookStatistics(
  months: readonly MonthTotals[],
  today: string,
): LogbookStatistics {
  const distances = new Map(months.map(({ month, distanceM }) => [month, distanceM]));
  return {
    allTime: addUp(months),
    thisYear: addUp(months.filter(({ month }) => month.startsWith(today.slice(0, 4)))),
    lastTwelveMonths: Array.from({ length: 12 }, (_, i) => {
      const date = subMonths(noonOf(today), 11 - i);
      return {
        name: format(date, 'MMMM yyyy'),
        distanceM: distances.get(format(date, 'yyyy-MM')) ?? 0,
      };
    }),
  };
}
