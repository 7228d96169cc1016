export * from './commute-pattern';
export * from './occupancy';
export * from './offer-rules';
export * from './return-trip';
export * from './time-ranges';
export * from './via-stops';
