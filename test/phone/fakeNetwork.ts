// Stands in for expo-network, for expo/fetch and for our server, which serves a package folder.
import { Buffer } from 'node:buffer';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Kept on the global object, so that it outlives `jest.resetModules()`. */
export const network = (globalThis.__network ??= {
  /** As expo-network names it: WIFI, CELLULAR or NONE. */
  type: 'WIFI',
  listeners: new Set(),
  /** The package folder that the server serves. With none, it refuses the connection. */
  folder: null,
  /** Every request that left the phone, as `{origin, path, method, body, init}`. */
  requests: [],
  /** Sees each request first. It may answer `{status, body}`, throw, or never settle. */
  intercept: null,
});

export function setConnection(type: 'WIFI' | 'CELLULAR' | 'NONE') {
  network.type = type;
  network.listeners.forEach((listener) => listener(networkState()));
}

export function resetNetwork() {
  Object.assign(network, { type: 'WIFI', folder: null, requests: [], intercept: null });
}

function networkState() {
  const isConnected = network.type !== 'NONE';
  return { type: network.type, isConnected, isInternetReachable: isConnected };
}

function serve({ path: address, method }) {
  if (!network.folder) throw new Error('Connection refused');
  if (method === 'POST' && address === '/diagnostics') return { status: 204, body: '' };
  const [, chunk, version] = /^\/package\/chunk\/(\d+)\?v=(\w+)$/.exec(address) ?? [];
  const name = address === '/package/manifest' ? 'manifest.json' : `${version}/${chunk}.bin`;
  const file = path.join(network.folder, name);
  return existsSync(file) ? { status: 200, body: readFileSync(file) } : { status: 404, body: '' };
}

export async function answer(url: string, init = {}) {
  if (network.type === 'NONE') throw new Error('The Internet connection appears to be offline.');
  const [, origin, address] = /^(\w+:\/\/[^/]+)(.*)$/.exec(url);
  const request = { origin, path: address, method: init.method ?? 'GET', body: init.body, init };
  network.requests.push(request);
  const { status, body } = (await network.intercept?.(request)) ?? serve(request);
  return { status, body: Buffer.isBuffer(body) ? body : Buffer.from(body) };
}

function readerOf(body) {
  let at = 0;
  return {
    read: async () =>
      at < body.length
        ? { done: false, value: new Uint8Array(body.subarray(at, (at += 8192))) }
        : { done: true },
  };
}

export const expoFetch = {
  fetch: (url, init = {}) =>
    new Promise((resolve, reject) => {
      const abort = () => reject(new Error('fetch failed: The operation was aborted.'));
      if (init.signal?.aborted) return abort();
      init.signal?.addEventListener('abort', abort);
      answer(url, init)
        .then(({ status, body }) => ({
          status,
          ok: status >= 200 && status < 300,
          body: { getReader: () => readerOf(body) },
        }))
        .then(resolve, reject);
    }),
};

export const expoNetwork = {
  NetworkStateType: { NONE: 'NONE', CELLULAR: 'CELLULAR', WIFI: 'WIFI', ETHERNET: 'ETHERNET' },
  getNetworkStateAsync: async () => networkState(),
  addNetworkStateListener(listener) {
    network.listeners.add(listener);
    return { remove: () => network.listeners.delete(listener) };
  },
};
