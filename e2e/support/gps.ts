import type { Page } from 'playwright-core';
import { toLatLon, type GridLine, type GridPoint } from '@shared/geo';

// This runs in the page. It is text, because tsx adds calls to helpers that the page lacks.
// The clock's lead is kept in sessionStorage, so that time does not run back on a reload.
const RECEIVER = `(() => {
  const lead = () => Number(sessionStorage.gpsLeadMs ?? 0);
  const realNow = Date.now;
  Date.now = () => realNow() + lead();
  const watchers = new Map();
  let lastId = 0;
  navigator.geolocation.watchPosition = (onFix) => (watchers.set(++lastId, onFix), lastId);
  navigator.geolocation.clearWatch = (id) => void watchers.delete(id);
  window.gps = {
    watchers,
    async play(steps) {
      for (const { afterS, coords } of steps) {
        sessionStorage.gpsLeadMs = lead() + afterS * 1000;
        const timestamp = Date.now();
        if (coords) for (const onFix of [...watchers.values()]) onFix({ coords, timestamp });
        await new Promise((resolve) => setTimeout(resolve));
      }
    },
  };
})()`;

/** Points at even steps along a line, with both its ends. */
function pointsAlong(line: GridLine, stepM: number): GridPoint[] {
  const points: GridPoint[] = [];
  let nextM = 0;
  for (let i = 2; i < line.length; i += 2) {
    const [x, y, toX, toY] = line.slice(i - 2, i + 2);
    const lengthM = Math.hypot(toX - x, toY - y);
    for (; nextM < lengthM; nextM += stepM) {
      points.push({ x: x + ((toX - x) * nextM) / lengthM, y: y + ((toY - y) * nextM) / lengthM });
    }
    nextM -= lengthM;
  }
  return [...points, { x: line[line.length - 2], y: line[line.length - 1] }];
}

/**
 * Grants location and replaces the browser's receiver with a scripted one, whose fixes move the
 * page's `Date.now()` on. Call it before the page loads. Positions are National Grid metres.
 */
export async function scriptGps(page: Page) {
  await page.context().grantPermissions(['geolocation']);
  await page.addInitScript(RECEIVER);

  async function send(points: GridPoint[], afterS: number, accuracy: number): Promise<void> {
    const steps = points
      .map(toLatLon)
      .map(({ lat, lon }) => ({ afterS, coords: { latitude: lat, longitude: lon, accuracy } }));
    await page.waitForFunction('gps.watchers.size > 0');
    await page.evaluate(`gps.play(${JSON.stringify(steps)})`);
  }

  return {
    /** One fix, `afterS` seconds later. */
    fix: (point: GridPoint, { afterS = 5, accM = 8 } = {}) => send([point], afterS, accM),
    /** Walks a line from end to end, with a fix every `stepM` metres. */
    walk: (line: GridLine, { stepM = 25, kmPerHour = 3.6, accM = 8 } = {}) =>
      send(pointsAlong(line, stepM), (stepM * 3.6) / kmPerHour, accM),
    /** Lets time pass with no fix. */
    wait: (seconds: number) => page.evaluate(`gps.play([{ afterS: ${seconds} }])`),
  };
}
