import { planRoute } from '@walking';
import { pressAt, SQUARE, toyRegion } from '../../../../test/toyRegion';
import { recheckRoute, retraceRoute, routeFromPlan } from './savedRoute';

const region = toyRegion(SQUARE);
const plan = planRoute(region, pressAt(region, [0, 0], [1000, 300], [1000, 1000]));
const route = { ...routeFromPlan(plan), id: 'a', name: 'Two sides', createdAt: 1, updatedAt: 1 };
const next = (paths, options) => toyRegion(paths, { version: 'next', ...options });

test('a saved route gives back the legs that were planned', () => {
  expect(retraceRoute(region, route)).toEqual(plan.legs);
});

test('unchanged segments keep their ids, however the next package orders and joins them', () => {
  const redrawn = next([
    {
      through: [
        [0, 0],
        [1000, 1000],
      ],
    },
    { through: [...SQUARE[0].through].reverse() },
  ]);
  expect(recheckRoute(redrawn, route)).toMatchObject({
    needsReplanning: false,
    distanceM: 2000,
    checkedVersion: 'next',
  });
});

test('new heights under the same segments change the totals', () => {
  const rechecked = recheckRoute(next(SQUARE, { heightAt: (_, y) => y / 10 }), route);
  expect(rechecked).toMatchObject({
    needsReplanning: false,
    ascentM: 100,
    minutes: expect.closeTo(34),
  });
});

test('a route whose segments vanish needs replanning, and keeps its waypoints', () => {
  const diverted = next([
    {
      through: [
        [0, 0],
        [500, -80],
        [1000, 0],
        [1000, 1000],
      ],
    },
  ]);
  expect(recheckRoute(diverted, route)).toEqual({
    ...route,
    needsReplanning: true,
    checkedVersion: 'next',
  });
});

test('a route that has gained a scramble needs replanning', () => {
  const harder = next([
    {
      through: [
        [0, 0],
        [1000, 0],
      ],
      scramble: 'Landslip',
    },
    {
      through: [
        [1000, 0],
        [1000, 1000],
      ],
    },
  ]);
  expect(recheckRoute(harder, route).needsReplanning).toBe(true);
});

test('a route with a missing leg cannot be saved', () => {
  const islands = toyRegion([
    {
      through: [
        [0, 0],
        [100, 0],
      ],
    },
    {
      through: [
        [900, 0],
        [1000, 0],
      ],
    },
  ]);
  expect(() => routeFromPlan(planRoute(islands, pressAt(islands, [0, 0], [1000, 0])))).toThrow(
    'No mapped path',
  );
});
