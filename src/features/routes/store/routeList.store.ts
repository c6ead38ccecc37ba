import { create } from 'zustand';
import type { Route, RouteSummary } from '../types';

/** Every saved route, newest first. */
export const routeList = create<{ routes: readonly RouteSummary[] }>(() => ({ routes: [] }));

export const useRouteList = (): readonly RouteSummary[] => routeList(({ routes }) => routes);

/** Shows a route that was just stored, in its old place or else at the top. */
export function showInList({ waypoints, legs, startPointId, ...summary }: Route): void {
  const routes = [...routeList.getState().routes];
  const at = routes.findIndex(({ id }) => id === summary.id);
  if (at < 0) routes.unshift(summary);
  else routes[at] = summary;
  routeList.setState({ routes });
}

export function dropFromList(id: string): void {
  routeList.setState(({ routes }) => ({ routes: routes.filter((route) => route.id !== id) }));
}
