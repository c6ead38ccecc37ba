import { create } from 'zustand';
import type { Access, Fix } from '../types';

interface LocationState {
  /** Null until the phone has been asked. */
  access: Access | null;
  fix: Fix | null;
  /** The system refused background tracking, so a walk is followed only with the app in front. */
  isForegroundOnly: boolean;
}

export const useLocationState = create<LocationState>(() => ({
  access: null,
  fix: null,
  isForegroundOnly: false,
}));
