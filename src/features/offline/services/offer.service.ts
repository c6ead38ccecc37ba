import { differenceInDays } from 'date-fns/differenceInDays';
import { z } from 'zod';
import { toast } from '@shared/components';
import { connection } from '@shared/connection';
import { storedValue } from '@shared/database';
import { hasUpdate, usePackage } from '../store/package.store';
import { fetchManifest, requestProblem } from './manifest.service';

// Seldom, so that these requests say next to nothing about when the app is used.
const DAYS_BETWEEN_CHECKS = 7;

const lastCheck = storedValue('packageCheckedAt', z.iso.datetime());

/** Asks the server what it has. It downloads nothing, and never rejects. */
export async function refreshOffer(): Promise<void> {
  usePackage.setState({ offerProblem: null });
  try {
    await fetchManifest();
  } catch (error) {
    usePackage.setState({ offerProblem: requestProblem(error) });
  }
}

/** For Settings: asks only if there is a map to update, and a connection. */
export async function lookForUpdate(): Promise<void> {
  if (usePackage.getState().region && (await connection.current()).online) await refreshOffer();
}

/** At launch: mentions a newer map, at most once a week, on Wi-Fi and never during a walk. */
export async function mentionUpdate(): Promise<void> {
  const { live, region, staged, held } = usePackage.getState();
  if (!live?.downloadedAt || !region || staged || held) return;
  const now = new Date();
  const isRecent = (time: string | null): boolean =>
    !!time && Math.abs(differenceInDays(now, time)) < DAYS_BETWEEN_CHECKS;
  if (isRecent(live.downloadedAt) || isRecent(await lastCheck.load())) return;
  if (!(await connection.current()).onWifi) return;
  await lastCheck.save(now.toISOString());
  await refreshOffer();
  if (hasUpdate(usePackage.getState())) toast('A newer map is ready to download in Settings.');
}
