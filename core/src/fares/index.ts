export * from './fare';
export * from './eco-saving';
