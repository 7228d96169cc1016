export * from './layout';
export * from './palettes';
export * from './typography';
