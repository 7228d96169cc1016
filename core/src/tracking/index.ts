export * from './arrival';
export * from './car-pose';
export * from './guidance';
export * from './pings';
export * from './progress';
export * from './route-scale';
export * from './stops';
export * from './track';
