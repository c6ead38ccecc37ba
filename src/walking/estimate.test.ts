import { formatEstimate } from '@shared/units';
import { pressAt, toyRegion } from '../../test/toyRegion';
import { profileTotals, stepMinutes } from './estimate';
import { planRoute } from './plan';

const slope = () =>
  toyRegion(
    [
      {
        through: [
          [0, 0],
          [5000, 0],
        ],
      },
    ],
    { heightAt: (x) => x * 0.12 },
  );

test('acceptance 3: one leg of 5.0 km with 600 m of ascent shows 2 h 0 min', () => {
  const region = slope();
  const { totals } = planRoute(region, pressAt(region, [0, 0], [5000, 0]));
  expect(totals.ascentM).toBeCloseTo(600);
  expect(totals.minutes).toBeCloseTo(120);
  expect(formatEstimate(totals.minutes)).toBe('2 h 0 min');
});

test('distance is the 3D length, while time uses the horizontal one', () => {
  const totals = profileTotals({ alongM: [0, 400], heightM: [0, 300] });
  expect(totals.distanceM).toBe(500);
  expect(totals.minutes).toBeCloseTo(4.8 + 30);
});

test('a descent of exactly 12% costs no more than level ground', () => {
  const region = slope();
  const { totals } = planRoute(region, pressAt(region, [5000, 0], [0, 0]));
  expect(totals).toMatchObject({
    ascentM: 0,
    descentM: expect.closeTo(600),
    minutes: expect.closeTo(60),
  });
});

test('a steeper descent adds a minute for each 30 m', () => {
  expect(stepMinutes(1000, -300)).toBeCloseTo(12 + 10);
});

test("a segment's last step counts at its true length, in either direction", () => {
  const region = toyRegion(
    [
      {
        through: [
          [0, 0],
          [60, 0],
        ],
      },
    ],
    { heightAt: (x) => (x * x) / 100 },
  );
  const [there] = planRoute(region, pressAt(region, [0, 0], [60, 0])).legs;
  const [back] = planRoute(region, pressAt(region, [60, 0], [0, 0])).legs;
  expect(there.profile).toEqual({ alongM: [0, 25, 50, 60], heightM: [0, 6.3, 25, 36] });
  expect(back.profile).toEqual({ alongM: [0, 10, 35, 60], heightM: [36, 25, 6.3, 0] });
});
