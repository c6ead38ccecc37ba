import { useSettings } from '@features/settings';
import { connection } from '@shared/connection';
import { usePackage } from '../store/package.store';

// A phone can change network while the app is suspended, and send no event for it.
const WIFI_RECHECK_MS = 5000;

type Watch = (wake: () => void) => () => void;

/** Resolves after `ms`, or sooner if a watch fires. Rejects once `stop` aborts. */
export async function pause(ms: number, stop: AbortSignal, watches: Watch[] = []): Promise<void> {
  if (!stop.aborted) {
    await new Promise<void>((resolve) => {
      const wake = (): void => {
        clearTimeout(timer);
        unwatches.forEach((unwatch) => unwatch());
        stop.removeEventListener('abort', wake);
        resolve();
      };
      const timer = setTimeout(wake, ms);
      const unwatches = watches.map((watch) => watch(wake));
      stop.addEventListener('abort', wake);
    });
  }
  if (stop.aborted) throw new Error('Stopped.');
}

async function mayDownload(): Promise<boolean> {
  return !useSettings.getState().wifiOnly || (await connection.current()).onWifi;
}

/** Returns once the walker's choice of connection allows a request. */
export async function waitForWifi(stop: AbortSignal): Promise<void> {
  if (await mayDownload()) return;
  usePackage.setState({ activity: { step: 'waitingForWifi' } });
  do await pause(WIFI_RECHECK_MS, stop, [connection.watch, useSettings.subscribe]);
  while (!(await mayDownload()));
  usePackage.setState({ activity: { step: 'downloading' } });
}
