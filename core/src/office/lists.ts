import * as z from 'zod/mini';
import type { Schema } from '../validation/fieldErrors';
import { createTextSchema } from '../validation/fields';

export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 500;

/** The query parameters that every list accepts. */
export const listQuerySchema = z.object({
  cursor: z.optional(createTextSchema(4000)),
  limit: z._default(
    z.pipe(z.coerce.number(), z.int().check(z.gte(1), z.lte(MAX_PAGE_SIZE))),
    DEFAULT_PAGE_SIZE,
  ),
  search: z.optional(createTextSchema(200)),
  order: z.optional(z.enum(['asc', 'desc'])),
});
export type ListQuery = z.infer<typeof listQuerySchema>;

/** With `createOnly`, a POST refuses an `externalRef` that exists instead of updating its record. */
export const upsertQuerySchema = z.object({ createOnly: z.optional(z.stringbool()) });
export type UpsertQuery = z.infer<typeof upsertQuerySchema>;

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: string | null;
}

export function createPageSchema<Item>(itemSchema: Schema<Item>): Schema<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.nullable(z.string()) });
}
