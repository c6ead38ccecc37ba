import type { Totals, Waypoint } from '@walking';

/** What the list shows. `minutes` is at a pace factor of 1, so it follows the setting. */
export interface RouteSummary extends Totals {
  id: string;
  name: string;
  startName: string;
  scrambles: string[];
  needsReplanning: boolean;
  /** The package that the totals and `needsReplanning` were worked out in. */
  checkedVersion: string;
  createdAt: number;
  updatedAt: number;
}

export interface Route extends RouteSummary {
  startPointId: string | null;
  waypoints: readonly Waypoint[];
  /** Each leg's segment ids, in the order walked. */
  legs: string[][];
}

/** Hands a text file to the phone's share sheet. The preview downloads it. */
export type ShareFile = (file: {
  name: string;
  text: string;
  mimeType: string;
  /** Apple's name for the type. */
  uti: string;
}) => Promise<void>;
