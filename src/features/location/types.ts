import type { LatLon } from '@shared/geo';

export interface Fix extends LatLon {
  /** Milliseconds since 1970, by the receiver's clock. */
  t: number;
  accM: number;
}

export type Heading =
  | { status: 'absent' | 'uncalibrated' }
  /** Clockwise from true north. */
  | { status: 'ready'; degrees: number };
