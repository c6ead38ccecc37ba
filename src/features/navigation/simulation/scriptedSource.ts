import type { Fix, LocationSource, TrackingListener } from '@features/location';

/** Plays a script of fixes, one each `everyMs`. Its clock is the time of the last one played. */
export function scriptedSource(
  script: Iterator<Fix>,
  startsAt: number,
  everyMs: number,
): LocationSource {
  let now = startsAt;
  let listener: TrackingListener | null = null;
  let timer: ReturnType<typeof setInterval> | undefined;
  let isDelivering = false;

  async function playNext(): Promise<void> {
    if (isDelivering) return;
    const next = script.next();
    if (next.done) return clearInterval(timer);
    now = next.value.t;
    isDelivering = true;
    await listener?.onFixes([next.value]);
    isDelivering = false;
  }

  return {
    now: () => now,
    readAccess: async () => 'always',
    requestAccess: async () => undefined,
    openSettings: async () => undefined,
    // Tracked fixes reach the map too, so a watch has nothing to add.
    watch: async () => () => undefined,
    listen(given) {
      listener = given;
    },
    async startTracking() {
      clearInterval(timer);
      timer = setInterval(() => void playNext(), everyMs);
    },
    stopTracking: async () => clearInterval(timer),
  };
}
