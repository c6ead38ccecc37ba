import { storedValues } from './001-stored-values';
import { regionPackage } from './002-region-package';
import { routes } from './003-routes';
import { navSessions } from './004-nav-sessions';
import { logEntries } from './005-log-entries';

/** The database's `user_version` counts those applied. A released one is never edited. */
export const MIGRATIONS: readonly string[] = [
  storedValues,
  regionPackage,
  routes,
  navSessions,
  logEntries,
];
