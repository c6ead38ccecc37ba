import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';

/** The day that an instant falls on, where the phone is now, as YYYY-MM-DD. */
export const dayOf = (instant: Date): string => format(instant, 'yyyy-MM-dd');

/** Local noon, which no change of the clocks can push into another day. */
export const noonOf = (day: string): Date => setHours(parseISO(day), 12);

export const formatDay = (day: string): string => format(noonOf(day), 'EEE d MMM yyyy');
