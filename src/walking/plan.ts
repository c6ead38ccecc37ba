import type { Region } from '@region';
import { toLatLon } from '@shared/geo';
import { joinLegs, type Course } from './course';
import { sumTotals, type Totals } from './estimate';
import { describeLeg, routeLeg, type Leg } from './leg';
import { PlanRefusal } from './refusal';
import { reverseStrides } from './shortestPath';
import { locateWaypoint, type Waypoint } from './waypoint';

export const MAX_WAYPOINTS = 30;

/** Waypoints and the legs between them, in one package. */
export interface Plan {
  region: Region;
  waypoints: readonly Waypoint[];
  /** Each waypoint's node, or null where the package has no path near it any more. */
  nodes: readonly (number | null)[];
  /** One fewer than the waypoints. A leg is null where no path joins its ends. */
  legs: readonly (Leg | null)[];
  /** Of the legs that exist. */
  totals: Totals;
}

interface Placed {
  waypoint: Waypoint;
  node: number | null;
}

function place(region: Region, waypoint: Waypoint, earlier?: Plan): Placed {
  const known = earlier?.waypoints.indexOf(waypoint) ?? -1;
  if (earlier && known >= 0) return { waypoint, node: earlier.nodes[known] };
  const node = locateWaypoint(region, waypoint);
  if (node === null || region.network.nodeId(node) === waypoint.nodeId) return { waypoint, node };
  const moved = {
    nodeId: region.network.nodeId(node),
    ...toLatLon(region.network.nodePoint(node)),
  };
  return { waypoint: { ...waypoint, ...moved }, node };
}

function legBetween({ network }: Region, from: number, to: number, earlier?: Plan): Leg | null {
  const { nodes = [], legs = [] } = earlier ?? {};
  const same = legs.findIndex((_, i) => nodes[i] === from && nodes[i + 1] === to);
  if (same >= 0) return legs[same];
  const opposite = legs.find((leg) => leg?.from === to && leg.to === from);
  return opposite
    ? describeLeg(network, from, reverseStrides(opposite.strides))
    : routeLeg(network, from, to);
}

/** Routes a list of waypoints, merging repeats. Only legs that `previous` lacks are searched. */
export function planRoute(region: Region, waypoints: readonly Waypoint[], previous?: Plan): Plan {
  const earlier = previous?.region === region ? previous : undefined;
  const placed = waypoints
    .map((waypoint) => place(region, waypoint, earlier))
    .filter(({ waypoint }, i, all) => waypoint.nodeId !== all[i - 1]?.waypoint.nodeId);
  if (placed.length > MAX_WAYPOINTS) {
    throw new PlanRefusal(`A route can have at most ${MAX_WAYPOINTS} waypoints`);
  }
  const nodes = placed.map(({ node }) => node);
  const legs = nodes.slice(1).map((to, i) => {
    const from = nodes[i];
    return from === null || to === null ? null : legBetween(region, from, to, earlier);
  });
  return {
    region,
    waypoints: placed.map(({ waypoint }) => waypoint),
    nodes,
    legs,
    totals: sumTotals(legs.flatMap((leg) => leg?.totals ?? [])),
  };
}

/** Why a plan cannot be saved or walked, or null if it can. */
export function planProblem({ waypoints, legs }: Plan): string | null {
  if (waypoints.length < 2) return 'A route needs at least 2 waypoints';
  const gap = legs.indexOf(null);
  if (gap < 0) return null;
  return `No mapped path joins ${waypoints[gap].label} to ${waypoints[gap + 1].label}`;
}

/** Every leg of a plan, or a refusal if it has a problem. */
export function wholeLegs(plan: Plan): Leg[] {
  const problem = planProblem(plan);
  if (problem) throw new PlanRefusal(problem);
  return plan.legs.filter((leg) => leg !== null);
}

export function courseOfPlan(plan: Plan): Course {
  return joinLegs(wholeLegs(plan), plan.waypoints);
}
