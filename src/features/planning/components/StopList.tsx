import { memo, useCallback, useMemo, useState } from 'react';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import type { Plan, Waypoint } from '@walking';
import { removeAt, shiftWaypoint } from '../services/planEdits.service';
import { StopRow } from './StopRow';

// A loop visits one node twice, so a row is known by its waypoint object, not by its node.
const rowKeys = new WeakMap<Waypoint, string>();
let rowCount = 0;

function rowKey(waypoint: Waypoint): string {
  const key = rowKeys.get(waypoint) ?? `stop-${++rowCount}`;
  rowKeys.set(waypoint, key);
  return key;
}

interface StopListProps {
  plan: Plan;
  /** Scrolls when a row is dragged to its edge. */
  scroller: AnimatedRef<Animated.ScrollView>;
}

export const StopList = memo(function StopList({ plan, scroller }: StopListProps) {
  const { region, waypoints, legs } = plan;
  const [openKey, setOpenKey] = useState<string | null>(null);
  const data = useMemo(() => [...waypoints], [waypoints]);
  const toggle = useCallback(
    (key: string) => setOpenKey((open) => (open === key ? null : key)),
    [],
  );
  const shift = useCallback(
    (from: number, to: number) => shiftWaypoint(region, from, to),
    [region],
  );
  const remove = useCallback((index: number) => removeAt(region, index), [region]);
  return (
    <Sortable.Grid
      customHandle
      data={data}
      keyExtractor={rowKey}
      scrollableRef={scroller}
      dragActivationDelay={0}
      activeItemScale={1.02}
      overDrag="vertical"
      itemEntering={null}
      itemExiting={null}
      onDragEnd={({ fromIndex, toIndex }) => shift(fromIndex, toIndex)}
      renderItem={({ item, index }) => (
        <StopRow
          id={rowKey(item)}
          index={index}
          label={item.label}
          leg={legs[index - 1]}
          isLast={index === waypoints.length - 1}
          isOpen={rowKey(item) === openKey}
          onToggle={toggle}
          onShift={shift}
          onRemove={remove}
        />
      )}
    />
  );
});
