import { lightFormat } from "date-fns/lightFormat";
import { z } from "zod";
import { dropFormSchema } from "@/contract/api/drop-editor.contract";
import type { Drop } from "@/contract/api/drops.contract";
import { parseWithin } from "@/contract/fields";

const WEEK_MS = 7 * 24 * 3_600_000;

function toInstant(day: string, time: string): string {
  const date = new Date(`${day}T${time}`);
  return Number.isNaN(date.getTime()) ? "" : date.toISOString();
}

/** Staff pick a day and a time on their phone's clock; `startsAt` and `endsAt` hold the days. */
export const typedDropSchema = z
  .object({
    title: z.string(),
    startsAt: z.string(),
    startTime: z.string(),
    endsAt: z.string(),
    endTime: z.string(),
    hasNoEnd: z.boolean(),
  })
  .transform((typed, context) =>
    parseWithin(context, dropFormSchema, {
      title: typed.title,
      startsAt: toInstant(typed.startsAt, typed.startTime),
      endsAt: typed.hasNoEnd ? null : toInstant(typed.endsAt, typed.endTime),
    }),
  );

/** A new drop opens now, for a week. */
export function toTypedDrop(
  drop: Drop | undefined,
  now: Date,
): z.input<typeof typedDropSchema> {
  const start = drop ? new Date(drop.startsAt) : now;
  const end = new Date(
    drop?.endsAt ?? Math.max(start.getTime(), now.getTime()) + WEEK_MS,
  );
  return {
    title: drop?.title ?? "",
    startsAt: lightFormat(start, "yyyy-MM-dd"),
    startTime: lightFormat(start, "HH:mm"),
    endsAt: lightFormat(end, "yyyy-MM-dd"),
    endTime: lightFormat(end, "HH:mm"),
    hasNoEnd: drop?.endsAt === null,
  };
}
