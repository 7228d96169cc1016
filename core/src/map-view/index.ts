export type * from './props';
export * from './route-overlay';
