export * from './course';
export * from './estimate';
export * from './leg';
export * from './plan';
export * from './refusal';
export * from './shortestPath';
export * from './waypoint';
