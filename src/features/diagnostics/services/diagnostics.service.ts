import { AppState, Platform } from 'react-native';
import { restoreSettings, useSettings } from '@features/settings';
import { APP_VERSION } from '@shared/config';
import { connection } from '@shared/connection';
import { diagnosticReportSchema, type DiagnosticEvent } from '@shared/diagnosticReport';
import { changeQueue } from '../store/queue.store';
import { discardQueued, restoreNoticeSeen, sendQueued } from './sending.service';
import { watchUncaughtErrors } from './uncaughtErrors';

const HOUR_MS = 3_600_000;
/** A fault that repeats with every fix is one report a minute at most. */
const REPEAT_MS = 60_000;

const lastRecorded = new Map<DiagnosticEvent, number>();
let settingsRestored = false;
let started = false;

async function queueEvent(event: DiagnosticEvent): Promise<void> {
  const now = Date.now();
  if (Math.abs(now - (lastRecorded.get(event) ?? -Infinity)) < REPEAT_MS) return;
  lastRecorded.set(event, now);
  if (!settingsRestored) {
    // A background task has only the defaults. If the choice cannot be read, nothing is recorded.
    await restoreSettings();
    settingsRestored = true;
  }
  if (!useSettings.getState().diagnostics) return;
  const report = diagnosticReportSchema.parse({
    appVersion: APP_VERSION,
    platform: Platform.OS,
    event,
    t: new Date(now - (now % HOUR_MS)).toISOString(),
  });
  await changeQueue((entries) => [...entries, { report, tries: 0 }]);
  sendQueued();
}

const tryToQueue = (event: DiagnosticEvent): Promise<void> =>
  queueEvent(event).catch(() => undefined);

/** Never throws or blocks, and works with no React tree. */
export function recordEvent(event: DiagnosticEvent): void {
  void tryToQueue(event);
}

/** Call once the settings are restored. */
export function startDiagnostics(): void {
  if (started) return;
  started = true;
  settingsRestored = true;
  watchUncaughtErrors(() => tryToQueue('crash_global'));
  // The app may have died between an opt-out and the emptying of the queue.
  if (!useSettings.getState().diagnostics) discardQueued();
  useSettings.subscribe((settings, before) => {
    if (before.diagnostics && !settings.diagnostics) discardQueued();
  });
  connection.watch(sendQueued);
  AppState.addEventListener('change', (state) => state === 'active' && sendQueued());
  recordEvent('launch');
  void restoreNoticeSeen().then(sendQueued);
}
