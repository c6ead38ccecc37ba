import { z } from 'zod';
import { create } from 'zustand';
import type { Region } from '@region';
import { storedValue } from '@shared/database';
import { centreOf, isWithin, type GridPoint } from '@shared/geo';
import type { Camera } from '../rules/camera';

const stored = storedValue(
  'mapView',
  z.object({ x: z.number(), y: z.number(), scale: z.number().positive() }),
);

const useHomeView = create<{ view: Camera | null }>(() => ({ view: null }));

export async function restoreMapView(): Promise<void> {
  useHomeView.setState({ view: await stored.load() });
}

export function rememberHomeView(view: Camera): void {
  useHomeView.setState({ view });
  // If this fails the map only opens somewhere else next time, which is not worth a message.
  stored.save(view).catch(() => {});
}

/** Where the home map was left, unless that was in another region. */
export function homeView(region: Region): Camera | null {
  const { view } = useHomeView.getState();
  return view && isWithin(view, region.about.bounds) ? view : null;
}

export function mapCentre(region: Region): GridPoint {
  const { x, y } = homeView(region) ?? centreOf(region.about.bounds);
  return { x, y };
}
