import { create } from 'zustand';
import type { Region } from '@region';
import { attempt } from '@shared/components';
import { storedValue } from '@shared/database';
import { planRoute, type Plan, type Waypoint } from '@walking';
import { draftSchema, type Draft } from '../types';

const MOST_UNDOS = 50;
const EMPTY_DRAFT: Draft = { waypoints: [], isEdited: false };

const stored = storedValue('plan', draftSchema);

export const usePlanner = create<{ draft: Draft; undoable: readonly Draft[] }>(() => ({
  draft: EMPTY_DRAFT,
  undoable: [],
}));

const latest = new WeakMap<Region, { waypoints: readonly Waypoint[]; plan: Plan }>();

/** Routes waypoints, reusing the legs of the last plan made in that package. */
export function planOf(region: Region, waypoints: readonly Waypoint[]): Plan {
  const last = latest.get(region);
  if (last && (last.waypoints === waypoints || last.plan.waypoints === waypoints)) return last.plan;
  const plan = planRoute(region, waypoints, last?.plan);
  latest.set(region, { waypoints, plan });
  return plan;
}

function keep(draft: Draft, undoable: readonly Draft[]): void {
  usePlanner.setState({ draft, undoable });
  void attempt(() => stored.save(draft), 'This plan could not be stored. Check the free storage.');
}

/** Swaps in another draft, as a change that can be undone. */
export function replaceDraft(draft: Draft = EMPTY_DRAFT): void {
  const before = usePlanner.getState();
  keep(draft, [...before.undoable, before.draft].slice(-MOST_UNDOS));
}

/** Changes the waypoints, or throws a refusal. An edit that changes nothing is not recorded. */
export function editWaypoints(
  region: Region,
  edit: (waypoints: readonly Waypoint[]) => readonly Waypoint[],
): Plan {
  const { draft } = usePlanner.getState();
  const before = planOf(region, draft.waypoints).waypoints;
  const plan = planOf(region, edit(before));
  const { waypoints } = plan;
  if (
    waypoints.length !== before.length ||
    waypoints.some(({ nodeId }, i) => nodeId !== before[i].nodeId)
  ) {
    replaceDraft(waypoints.length > 0 ? { ...draft, waypoints, isEdited: true } : EMPTY_DRAFT);
  }
  return plan;
}

export function undoEdit(): void {
  const { undoable } = usePlanner.getState();
  if (undoable.length > 0) keep(undoable[undoable.length - 1], undoable.slice(0, -1));
}

/** Empties the Planner once its plan is in My Routes. */
export function finishDraft(): void {
  keep(EMPTY_DRAFT, []);
}

export async function restorePlan(): Promise<void> {
  usePlanner.setState({ draft: (await stored.load()) ?? EMPTY_DRAFT, undoable: [] });
}
