export * from './describe-step';
export * from './step';
