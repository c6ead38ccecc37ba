import { create } from 'zustand';
import type { Manifest, Region } from '@region';
import type { Activity, Problem, StoredPackage } from '../types';

export interface PackageState {
  region: Region | null;
  /** With no `region`, it is damaged. */
  live: StoredPackage | null;
  staged: StoredPackage | null;
  activity: Activity;
  /** What the server last said that it has. */
  offer: Manifest | null;
  offerProblem: Problem | null;
  held: boolean;
}

export const usePackage = create<PackageState>(() => ({
  region: null,
  live: null,
  staged: null,
  activity: { step: 'idle' },
  offer: null,
  offerProblem: null,
  held: false,
}));

/** A walk is using the map. One that has no map may still fetch it. */
export const isInUse = ({ held, region }: PackageState): boolean => held && region !== null;

export const isDamaged = ({ live, region }: PackageState): boolean => !!live && !region;

export const hasUpdate = ({ region, offer }: PackageState): boolean =>
  !!region && !!offer && offer.version !== region.version;

export const useRegion = (): Region | null => usePackage((state) => state.region);

export const currentRegion = (): Region | null => usePackage.getState().region;

/** Returns a function that stops listening. */
export function onRegionChange(listener: (region: Region | null) => void): () => void {
  return usePackage.subscribe(({ region }, before) => {
    if (region !== before.region) listener(region);
  });
}
