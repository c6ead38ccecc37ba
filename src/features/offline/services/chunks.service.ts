import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { CHUNK_BYTES, chunkLength } from '@region';
import type { StoredPackage } from '../types';
import { packageFiles } from './packageFiles';

async function sha256(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** A chunk from the disk, or null unless it is exactly what the manifest says. */
export async function readChunk(
  { folder, manifest }: StoredPackage,
  chunk: number,
): Promise<Uint8Array | null> {
  const bytes = await packageFiles.read(folder, chunk).catch(() => null);
  if (bytes?.length !== chunkLength(manifest, chunk)) return null;
  return (await sha256(bytes)) === manifest.chunkSha256[chunk] ? bytes : null;
}

/** Asks the disk and not the saved count, which a kill or a power cut can leave wrong. */
export async function missingChunks(stored: StoredPackage): Promise<number[]> {
  const missing: number[] = [];
  for (let chunk = 0; chunk < stored.manifest.chunksTotal; chunk++) {
    if (!(await readChunk(stored, chunk))) missing.push(chunk);
  }
  return missing;
}

/** Every chunk in one array, or null if any fails its check. */
export async function readWholePackage(stored: StoredPackage): Promise<Uint8Array | null> {
  const whole = new Uint8Array(stored.manifest.bytes);
  const found = await Promise.all(
    stored.manifest.chunkSha256.map(async (_, chunk) => {
      const bytes = await readChunk(stored, chunk);
      if (bytes) whole.set(bytes, chunk * CHUNK_BYTES);
      return bytes !== null;
    }),
  );
  return found.every(Boolean) ? whole : null;
}
