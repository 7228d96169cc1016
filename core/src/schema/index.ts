import './locale';

export { array, boolean, mixed, number, object, string, type InferType } from 'yup';
export * from './fields';
export * from './pagination';
