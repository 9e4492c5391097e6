import { z } from 'zod';

export const listQuery = z.object({
  cursor: z.guid('Pass the nextCursor of the page before').optional(),
  limit: z.coerce.number().int().min(1).max(1000).default(100),
});

export const listOf = (item: z.ZodType): z.ZodType =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

/** Makes a page from rows in order, of which one more than `limit` was asked for. */
export function pageOf<Item extends { id: string }>(
  rows: Item[],
  limit: number,
): { items: Item[]; nextCursor: string | null } {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? (items.at(-1)?.id ?? null) : null };
}
