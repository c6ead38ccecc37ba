export * from './course';
export * from './estimate';
export * from './leg';
export * from './shortestPath';
export * from './snap';
