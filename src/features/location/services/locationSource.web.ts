import { toast } from '@shared/components';
import type { Access, Fix, LocationSource, TrackingListener } from '../types';

// The browser is called directly: expo-location's web watch loses its fixes once the browser's
// watch numbers and its own fall out of step.

const ACCESS: Record<PermissionState, Access> = {
  prompt: 'notAsked',
  denied: 'blocked',
  granted: 'whileUsing',
};

let listener: TrackingListener | null = null;
let stopTracking: (() => void) | null = null;
/** Some browsers still say "prompt" after a yes that lasts for the visit. */
let wasAllowed = false;

function watch(onFix: (fix: Fix) => void, onDenied?: () => void): () => void {
  const id = navigator.geolocation.watchPosition(
    ({ coords, timestamp }) =>
      onFix({ lat: coords.latitude, lon: coords.longitude, t: timestamp, accM: coords.accuracy }),
    (error) => error.code === error.PERMISSION_DENIED && onDenied?.(),
    { enableHighAccuracy: true },
  );
  return () => navigator.geolocation.clearWatch(id);
}

export const locationSource: LocationSource = {
  now: () => Date.now(),
  async readAccess() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return ACCESS[state === 'prompt' && wasAllowed ? 'granted' : state];
  },
  async requestAccess() {
    wasAllowed = await new Promise<boolean>((resolve) =>
      navigator.geolocation.getCurrentPosition(
        () => resolve(true),
        (error) => resolve(error.code !== error.PERMISSION_DENIED),
        { timeout: 1000, maximumAge: Infinity },
      ),
    );
  },
  openSettings: async () => toast('In a browser, allow location in the settings for this site.'),
  watch: async (onFix) => watch(onFix),
  listen(given) {
    listener = given;
  },
  async startTracking() {
    stopTracking?.();
    stopTracking = watch(
      (fix) => void listener?.onFixes([fix]),
      () => void listener?.onFault(),
    );
  },
  async stopTracking() {
    stopTracking?.();
    stopTracking = null;
  },
};
