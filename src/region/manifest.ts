import { z } from 'zod';

/** Every chunk but the last is this size. */
export const CHUNK_BYTES = 512 * 1024;
/** The app holds a package in memory, so it refuses a larger one. */
export const MAX_PACKAGE_BYTES = 200 * 1024 * 1024;

export const MANIFEST_URL = '/package/manifest';

/** What `GET /package/manifest` returns. */
export const manifestSchema = z.object({
  formatVersion: z.number().int().positive(),
  /** Made from the package's bytes, and safe as a folder's name. */
  version: z.string().regex(/^[a-z0-9]{1,64}$/),
  bytes: z.number().int().positive(),
  chunksTotal: z.number().int().positive(),
  chunkUrls: z.array(z.string()),
  chunkSha256: z.array(z.string().regex(/^[0-9a-f]{64}$/)),
});

export type Manifest = z.infer<typeof manifestSchema>;

export function chunkUrl(version: string, chunk: number): string {
  return `/package/chunk/${chunk}?v=${version}`;
}

export function chunkLength({ bytes }: Pick<Manifest, 'bytes'>, chunk: number): number {
  return Math.min(CHUNK_BYTES, bytes - chunk * CHUNK_BYTES);
}
