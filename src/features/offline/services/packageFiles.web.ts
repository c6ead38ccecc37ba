import { CHUNK_BYTES } from '@region';
import { serverUrl } from '@shared/config';
import type { PackageFiles } from '../types';

// expo-file-system is a stub in a browser, so each folder is a cache.
const PREFIX = 'package-';

export const packageFiles: PackageFiles = {
  async download(path, folder, chunk, signal) {
    // The browser's own cache would keep a second copy, and hand a bad chunk to every retry.
    const response = await fetch(serverUrl() + path, {
      signal,
      cache: 'no-store',
      credentials: 'omit',
      redirect: 'error',
    });
    if (!response.ok) throw new Error(`HTTP ${response.status}`);
    const bytes = await response.arrayBuffer();
    const cache = await caches.open(PREFIX + folder);
    await cache.put(`/${chunk}`, new Response(bytes));
  },

  async read(folder, chunk) {
    const response = await caches.match(`/${chunk}`, { cacheName: PREFIX + folder });
    const bytes = await response?.arrayBuffer();
    return bytes && bytes.byteLength <= CHUNK_BYTES ? new Uint8Array(bytes) : null;
  },

  async keepOnly(folders) {
    for (const name of await caches.keys()) {
      const isStray = name.startsWith(PREFIX) && !folders.includes(name.slice(PREFIX.length));
      if (isStray) await caches.delete(name);
    }
  },

  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return Math.max(0, quota - usage);
  },
};
