import type { Access } from '../types';

export interface AccessSummary {
  access: Access;
  /** Whether fixes good enough to walk by can come. */
  usable: boolean;
  /** Whether the system will still put its question. */
  canAsk: boolean;
  /** Why not, and what to do. */
  reason: string | null;
}

const REASONS: Record<Access, string | null> = {
  notAsked: 'Fellway needs your location to show where you are. It never leaves this phone.',
  denied: 'Location was not allowed, so Fellway cannot show where you are.',
  blocked: 'Location is not allowed for Fellway. Allow it in settings to see where you are.',
  servicesOff: 'Location is switched off on this phone. Switch it on in settings.',
  approximate:
    'Fellway has only your approximate location, which can be miles out. Switch on precise location in settings.',
  whileUsing: null,
  always: null,
};

export function summariseAccess(access: Access): AccessSummary {
  const reason = REASONS[access];
  const canAsk = access === 'notAsked' || access === 'denied';
  return { access, usable: reason === null, canAsk, reason };
}
