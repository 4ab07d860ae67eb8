import { z } from 'zod';

export const PAGE_SIZE = 20;

export interface Page<Item> {
  items: Item[];
  /** The `cursor` of the next request; null on the last page. */
  nextCursor: string | null;
}

export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional(),
});

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** The options with which an infinite query follows `nextCursor`. */
export const CURSOR_PAGING_OPTIONS = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: <Result extends Page<unknown>>(page: Result): string | null => page.nextCursor,
};
