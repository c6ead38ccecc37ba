/** The name is kept with the id, so that it still reads with no package or a later one. */
export interface LoggedSummit {
  id: string;
  name: string;
}

export interface WalkFigures {
  distanceM: number;
  ascentM: number;
  durationMin: number;
}

export interface LogEntry extends WalkFigures {
  id: string;
  /** A calendar day as YYYY-MM-DD. It is not an instant, so no time zone can move it. */
  date: string;
  title: string;
  routeId: string | null;
  summits: LoggedSummit[];
  notes: string;
  source: 'navigated' | 'manual';
  /** Milliseconds since 1970. It orders the walks of one day. */
  createdAt: number;
}

export interface WalkTotals extends WalkFigures {
  walks: number;
}

export interface MonthTotals extends WalkTotals {
  /** YYYY-MM. */
  month: string;
}

export interface DayPickerProps {
  /** YYYY-MM-DD, or empty while a browser's field is half typed. */
  day: string;
  onChange: (day: string) => void;
}
