export * from './occurrences';
export * from './schedule-rules';
