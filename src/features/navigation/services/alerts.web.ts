import type { Alerts } from '../types';

/** A browser gets no fixes in a pocket, so the banners on the screen are all that it needs. */
export const alerts: Alerts = {
  prepare: async () => true,
  raise: async () => undefined,
  withdraw: async () => undefined,
};
