import { fetch, type FetchRequestInit } from 'expo/fetch';
import { serverUrl } from '@shared/config';

/** A request to our own server, which sends no cookie and cannot be led to another host. */
export function callServer(path: string, init: FetchRequestInit): ReturnType<typeof fetch> {
  return fetch(serverUrl() + path, { ...init, credentials: 'omit', redirect: 'error' });
}
