export * from './cancellation';
export * from './deadlines';
export * from './transitions';
