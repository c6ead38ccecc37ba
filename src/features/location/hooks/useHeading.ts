import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { headingSource } from '../services/headingSource';
import { useLocationState } from '../store/location.store';
import type { Heading } from '../types';

/** Runs the sensors while mounted, enabled and in front. It needs no permission. */
export function useHeading(enabled = true): Heading {
  const [heading, setHeading] = useState<Heading>({ status: 'starting' });
  const [isInFront, setIsInFront] = useState(true);
  // Tracking keeps the app alive in a pocket, and would keep the sensors alive with it.
  useEffect(() => {
    const changes = AppState.addEventListener('change', (to) => setIsInFront(to !== 'background'));
    return () => changes.remove();
  }, []);
  useEffect(() => {
    if (!enabled || !isInFront) return undefined;
    return headingSource.watch(setHeading, () => useLocationState.getState().fix);
  }, [enabled, isInFront]);
  return heading;
}
