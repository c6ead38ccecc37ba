import { create } from 'zustand';
import type { Route, RouteSummary } from '../types';

/** Every saved route, newest first. */
export const myRoutes = create<{ routes: readonly RouteSummary[] }>(() => ({ routes: [] }));

export const useRouteList = (): readonly RouteSummary[] => myRoutes(({ routes }) => routes);

/** Shows a route that was just stored, in its old place or else at the top. */
export function showInList({ waypoints, legs, startPointId, ...summary }: Route): void {
  const routes = [...myRoutes.getState().routes];
  const at = routes.findIndex(({ id }) => id === summary.id);
  if (at < 0) routes.unshift(summary);
  else routes[at] = summary;
  myRoutes.setState({ routes });
}

export function dropFromList(id: string): void {
  myRoutes.setState(({ routes }) => ({ routes: routes.filter((route) => route.id !== id) }));
}
