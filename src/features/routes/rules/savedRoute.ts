import type { Network, Region, Stride } from '@region';
import { describeLeg, scrambleNames, sumTotals, wholeLegs, type Leg, type Plan } from '@walking';
import type { Route } from '../types';

/** The part of a route that comes from its plan. Refuses a plan that cannot be walked. */
export function routeFromPlan(plan: Plan): Omit<Route, 'id' | 'name' | 'createdAt' | 'updatedAt'> {
  const { region, waypoints, totals } = plan;
  const legs = wholeLegs(plan);
  return {
    ...totals,
    startPointId: waypoints[0].source === 'start' ? (waypoints[0].refId ?? null) : null,
    startName: waypoints[0].label,
    waypoints,
    legs: legs.map(({ strides }) => strides.map((stride) => region.network.segmentId(stride))),
    scrambles: scrambleNames(legs),
    needsReplanning: false,
    checkedVersion: region.version,
  };
}

function retraceLeg(network: Network, nodeId: string, segmentIds: string[]): Leg | null {
  const from = network.findNode(nodeId);
  if (from === null) return null;
  const strides: Stride[] = [];
  let node = from;
  for (const id of segmentIds) {
    const stride = network.stridesFrom(node).find((leaving) => network.segmentId(leaving) === id);
    if (stride === undefined) return null;
    strides.push(stride);
    node = network.strideEnd(stride);
  }
  return describeLeg(network, from, strides);
}

/** A saved route's very legs in this package, or null if it needs replanning. */
export function retraceRoute({ network }: Region, route: Route): Leg[] | null {
  const legs: Leg[] = [];
  for (const [i, segmentIds] of route.legs.entries()) {
    const leg = retraceLeg(network, route.waypoints[i].nodeId, segmentIds);
    if (!leg || leg.scrambles.some(({ name }) => !route.scrambles.includes(name))) return null;
    legs.push(leg);
  }
  return legs;
}

/** A route as it stands in another package. One that needs replanning keeps all that it had. */
export function recheckRoute(region: Region, route: Route): Route {
  const legs = retraceRoute(region, route);
  return {
    ...route,
    ...(legs && { ...sumTotals(legs.map(({ totals }) => totals)), scrambles: scrambleNames(legs) }),
    needsReplanning: legs === null,
    checkedVersion: region.version,
  };
}
