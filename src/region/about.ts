import { z } from 'zod';

const boundsSchema = z.object({
  minX: z.number(),
  minY: z.number(),
  maxX: z.number(),
  maxY: z.number(),
});

export const aboutSchema = z.object({
  name: z.string(),
  /** True for the generated valley, which every map marks as not for navigation. */
  sample: z.boolean(),
  bounds: boundsSchema,
  /** One line for each source, as its licence words it. */
  credits: z.array(z.string()),
  /** The data's age and gaps, as sentences for the map's key. */
  notes: z.array(z.string()),
});

export type RegionAbout = z.infer<typeof aboutSchema>;
