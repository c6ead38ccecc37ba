export { database, NewerDatabaseError } from './database';
export { storedValue } from './storedValue';
export type * from './types';
