import { useEffect, useState } from 'react';
import { useLocationAccess } from '@features/location';
import { courseOfRoute } from '@features/routes';
import { ask } from '@shared/components';
import { Refusal } from '@shared/refusal';
import { startWalk } from '../services/walk.service';
import { useWalk } from '../store/walk.store';
import type { RouteToWalk } from '../types';

type RouteRequest =
  | { status: 'opening' | 'settled' }
  | { status: 'waiting'; route: RouteToWalk }
  | { status: 'failed'; reason: string };

const failure = (error: unknown): RouteRequest => ({
  status: 'failed',
  reason:
    error instanceof Refusal
      ? error.message
      : 'The walk could not be saved. Check that the phone has free storage, and try again.',
});

async function takeRoute(routeId: string): Promise<RouteRequest> {
  const { walk } = useWalk.getState();
  if (walk?.routeId === routeId && !walk.isSimulated) return { status: 'settled' };
  const { name, course } = await courseOfRoute(routeId);
  const isWanted =
    !walk ||
    (await ask({
      title: 'A walk is in progress',
      message: `Finish “${walk.name}” and start “${name}”? You can still log the first in the Logbook.`,
      action: 'Start new walk',
    }));
  return isWanted ? { status: 'waiting', route: { routeId, name, course } } : { status: 'settled' };
}

const start = (route: RouteToWalk, isSimulated: boolean): Promise<RouteRequest> =>
  startWalk(route, isSimulated).then(() => ({ status: 'settled' }), failure);

/** Starts the route that Navigate was opened with, as soon as location allows. */
export function useRouteRequest(routeId: string | undefined) {
  const [request, setRequest] = useState<RouteRequest>({ status: routeId ? 'opening' : 'settled' });
  const { usable } = useLocationAccess();

  useEffect(() => {
    if (routeId) void takeRoute(routeId).catch(failure).then(setRequest);
  }, [routeId]);

  const ready = usable && request.status === 'waiting' ? request.route : null;
  useEffect(() => {
    if (ready) void start(ready, false).then(setRequest);
  }, [ready]);

  function simulate(route: RouteToWalk): void {
    setRequest({ status: 'opening' });
    void start(route, true).then(setRequest);
  }

  return { request, simulate };
}
