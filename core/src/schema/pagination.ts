import './locale';
import { array, object, string, type ISchema } from 'yup';
import { numberSchema } from './fields';

export const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;
const MAX_CURSOR_LENGTH = 300;

export interface PageQuery {
  cursor?: string;
  limit?: number;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageQuerySchema = object({
  cursor: string().max(MAX_CURSOR_LENGTH),
  limit: numberSchema.integer().min(1).max(MAX_PAGE_SIZE),
});

export function createPageSchema<Item>(itemSchema: ISchema<Item>) {
  return object({ items: array(itemSchema).required(), nextCursor: string().nullable().defined() });
}
