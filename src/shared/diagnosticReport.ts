import { z } from 'zod';

export const DIAGNOSTICS_URL = '/diagnostics';

/** Everything that the app can report. The server refuses any other. */
export const DIAGNOSTIC_EVENTS = [
  'launch',
  'crash_render',
  'crash_global',
  'download_failed',
  'package_damaged',
  'location_no_fix',
  'location_start_failed',
  'location_task_error',
  'location_revoked',
  'location_store_failed',
] as const;

export type DiagnosticEvent = (typeof DIAGNOSTIC_EVENTS)[number];

/** The body of `POST /diagnostics`. No field has room for free text or an id. */
export const diagnosticReportSchema = z.strictObject({
  appVersion: z.string().regex(/^\d{1,3}\.\d{1,3}\.\d{1,3}$/),
  platform: z.enum(['ios', 'android', 'web']),
  event: z.enum(DIAGNOSTIC_EVENTS),
  /** The start of the hour, in UTC. */
  t: z.iso.datetime().endsWith(':00:00.000Z'),
});

export type DiagnosticReport = z.infer<typeof diagnosticReportSchema>;
