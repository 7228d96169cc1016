export * from './coordinates';
export * from './path';
export * from './polyline';
export * from './projection';
export * from './simplification';
