import { z } from "zod";
import { countField } from "./fields";

export const MAX_PAGE_SIZE = 50;

/** The cursor is the position (`seq`) of the last row of the page before. */
export const pageQuery = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional(),
  limit: countField(1, MAX_PAGE_SIZE).default(20),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item>(
  item: z.ZodType<Item, z.ZodTypeDef, unknown>,
): z.ZodType<Page<Item>, z.ZodTypeDef, unknown> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
