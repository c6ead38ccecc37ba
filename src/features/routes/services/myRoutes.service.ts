import { randomUUID } from 'expo-crypto';
import { currentRegion, onRegionChange } from '@features/offline';
import type { Region } from '@region';
import { joinLegs, PlanRefusal, planRoute, type Course, type Plan } from '@walking';
import { fitName } from '../rules/routeName';
import { recheckRoute, retraceRoute, routeFromPlan } from '../rules/savedRoute';
import { dropFromList, myRoutes, showInList } from '../store/routeList.store';
import type { Route } from '../types';
import { changeRoute, readRoute, readSummaries, removeRoute } from './routes.repository';

async function store(id: string, change: (stored: Route | null) => Route | null): Promise<void> {
  const route = await changeRoute(id, change);
  if (route) showInList(route);
}

/** Saving twice under one id makes one route. */
export function storePlan(id: string, name: string, plan: Plan): Promise<void> {
  const now = Date.now();
  return store(id, (stored) => ({
    ...routeFromPlan(plan),
    id,
    name,
    createdAt: stored?.createdAt ?? now,
    updatedAt: now,
  }));
}

export function renameRoute(id: string, name: string): Promise<void> {
  return store(id, (stored) => stored && { ...stored, name, updatedAt: Date.now() });
}

export function copyRoute(id: string): Promise<void> {
  const now = Date.now();
  const copy = { id: randomUUID(), createdAt: now, updatedAt: now };
  return store(
    id,
    (stored) => stored && { ...stored, ...copy, name: fitName(stored.name, ' (copy)') },
  );
}

export async function discardRoute(id: string): Promise<void> {
  await removeRoute(id);
  dropFromList(id);
}

export async function savedRoute(id: string): Promise<Route> {
  const route = await readRoute(id);
  if (!route) throw new PlanRefusal('That route has been deleted.');
  return route;
}

function liveRegion(): Region {
  const region = currentRegion();
  if (!region) throw new PlanRefusal('Download the offline map first.');
  return region;
}

/** Routes the stored waypoints afresh, or refuses where no path joins them now. */
export async function replanRoute(id: string): Promise<void> {
  const { name, waypoints } = await savedRoute(id);
  await storePlan(id, name, planRoute(liveRegion(), waypoints));
}

/** A route with the line that was saved, never one found afresh. */
export async function courseOfRoute(id: string): Promise<Route & { course: Course }> {
  const route = await savedRoute(id);
  const legs = retraceRoute(liveRegion(), route);
  if (!legs) throw new PlanRefusal('The map has changed under this route. Replan it in My Routes.');
  return { ...route, course: joinLegs(legs, route.waypoints) };
}

// One at a time, so that screens and fixes are served in between.
async function recheckAll(region: Region | null): Promise<void> {
  for (const { id, checkedVersion } of myRoutes.getState().routes) {
    if (!region || region !== currentRegion()) return;
    if (checkedVersion === region.version) continue;
    // A route that cannot be stored now is checked again at the next launch, and before any walk.
    await store(id, (stored) => stored && recheckRoute(region, stored)).catch(() => undefined);
  }
}

let stopWatching: (() => void) | undefined;

/** Loads the list, and keeps every route checked against the live package. */
export async function restoreRoutes(): Promise<void> {
  myRoutes.setState({ routes: await readSummaries() });
  stopWatching?.();
  stopWatching = onRegionChange((region) => void recheckAll(region));
  void recheckAll(currentRegion());
}
