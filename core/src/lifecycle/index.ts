export * from './cancellation';
export * from './deadlines';
export * from './start-progress';
export * from './transitions';
