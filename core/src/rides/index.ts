export * from './offer-rules';
export * from './time-ranges';
