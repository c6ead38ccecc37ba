import { z } from 'zod';
import { waypointSchema } from '@walking';

/** The plan in progress, as it is stored between launches. */
export const draftSchema = z.object({
  waypoints: z.array(waypointSchema).readonly(),
  /** The saved route that this is an edit of. */
  routeId: z.string().optional(),
  /** Whether it holds work that My Routes does not. */
  isEdited: z.boolean(),
});

export type Draft = z.infer<typeof draftSchema>;
