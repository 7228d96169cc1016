export * from './layout';
export * from './logo';
export * from './palettes';
export * from './typography';
