export * from './boarding';
export * from './deadlines';
export * from './refunds';
export * from './seat-locks';
export * from './transitions';
