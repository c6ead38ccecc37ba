import type { ConnectionSource } from './types';

const EVENTS = ['online', 'offline'];

/** A browser does not say what kind of connection it has, so any counts as Wi-Fi. */
export const connection: ConnectionSource = {
  current: async () => ({ online: navigator.onLine, onWifi: navigator.onLine }),
  watch(listener) {
    EVENTS.forEach((event) => window.addEventListener(event, listener));
    return () => EVENTS.forEach((event) => window.removeEventListener(event, listener));
  },
};
