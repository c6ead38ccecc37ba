import { useEffect, useReducer } from 'react';
import { locationNow } from '../services/receiver.service';

/** The time that fixes are held against. It renders again each period, so ages grow with no fix. */
export function useLocationClock(periodMs: number): number {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, periodMs);
    return () => clearInterval(timer);
  }, [periodMs]);
  return locationNow();
}
