import { z } from 'zod';

export const PACE_FACTOR = { least: 0.6, usual: 1, most: 1.6 } as const;

/** Gives the type and the defaults. A field that is missing or out of range takes its default. */
export const settingsSchema = z.object({
  units: z.enum(['metric', 'imperial']).catch('metric'),
  paceFactor: z.number().min(PACE_FACTOR.least).max(PACE_FACTOR.most).catch(PACE_FACTOR.usual),
  diagnostics: z.boolean().catch(true),
  wifiOnly: z.boolean().catch(true),
});

export type Settings = z.infer<typeof settingsSchema>;
