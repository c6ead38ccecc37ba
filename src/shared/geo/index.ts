export * from './bounds';
export * from './nationalGrid';
export * from './plane';
export * from './sphere';
export type * from './types';
