import { z } from 'zod';

const named = { id: z.string(), name: z.string(), x: z.number(), y: z.number() };
const degrees = { lat: z.number(), lon: z.number() };

export const PARKING_KINDS = ['free', 'pay', 'limited', 'none', 'unknown'] as const;
const WAYPOINT_KINDS = ['summit', 'tarn', 'pass', 'junction', 'viewpoint'] as const;

const startPointSchema = z.object({
  ...named,
  ...degrees,
  area: z.string(),
  elevationM: z.number(),
  nodeId: z.string(),
  parking: z.enum(PARKING_KINDS),
  /** The year of the report that `parking` rests on. */
  parkingYear: z.number().optional(),
  parkingNote: z.string().optional(),
});

const summitSchema = z.object({
  ...named,
  ...degrees,
  heightM: z.number(),
  /** Height above the highest col, which ranks labels. */
  dropM: z.number(),
  /** The best-known list that the fell is on. */
  list: z.enum(['wainwright', 'outlying', 'birkett', 'other']),
  nodeId: z.string().optional(),
});

/** A summit's waypoint has that summit's id. Its position is its node's. */
const recommendedWaypointSchema = z.object({
  ...named,
  nodeId: z.string(),
  kind: z.enum(WAYPOINT_KINDS),
  heightM: z.number(),
  /** How much walkers want it: 1 for a Wainwright or a main pass, 3 for a minor feature. */
  rank: z.number(),
});

/** A name that the map labels and the search finds. */
const localitySchema = z.object({
  ...named,
  kind: z.enum(['town', 'village', 'hamlet', 'lake', 'tarn', 'pass']),
});

export const placesSchema = z.object({
  startPoints: z.array(startPointSchema),
  summits: z.array(summitSchema),
  waypoints: z.array(recommendedWaypointSchema),
  localities: z.array(localitySchema),
});

export type StartPoint = z.infer<typeof startPointSchema>;
export type Summit = z.infer<typeof summitSchema>;
export type RecommendedWaypoint = z.infer<typeof recommendedWaypointSchema>;
export type Locality = z.infer<typeof localitySchema>;
export type Places = z.infer<typeof placesSchema>;
