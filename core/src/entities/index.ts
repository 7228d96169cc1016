export * from './booking';
export * from './notice';
export * from './preferences';
export * from './quote';
export * from './ride';
export * from './user';
export * from './vehicle';
