import { useCallback, useEffect, useRef } from 'react';
import type { FellMapHandle } from '@features/map';
import type { Region } from '@region';
import type { PlannerRequest } from '@shared/screens';
import { planBounds } from '../rules/planBounds';
import { answerRequest, tryEdit } from '../services/planEdits.service';
import { planOf, usePlanner } from '../store/planner.store';

/** Edits that come from off the map, after which the map must move to show the route. */
export function usePlanEditing(
  region: Region,
  request: PlannerRequest | undefined,
  onAnswered: () => void,
) {
  const map = useRef<FellMapHandle>(null);
  const editAndShow = useCallback(
    async (edit: () => unknown): Promise<void> => {
      if (!(await tryEdit(edit))) return;
      const bounds = planBounds(planOf(region, usePlanner.getState().draft.waypoints));
      if (bounds) map.current?.showBounds(bounds);
    },
    [region],
  );
  useEffect(() => {
    if (!request) return;
    onAnswered();
    void editAndShow(() => answerRequest(region, request));
  }, [region, request, onAnswered, editAndShow]);
  return { map, editAndShow };
}
