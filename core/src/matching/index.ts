export * from './eligibility';
export * from './match';
export * from './overlap';
export * from './quote';
export * from './score';
export * from './seats';
