export * from './document';
export * from './reviewed-details';
export * from './verification-state';
