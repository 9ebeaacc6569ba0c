import { z } from "zod";
import { tidyLine } from "@/contract/rules/text";
import type {
  ChatContent,
  DeliveryFailure,
  ReceivedMessage,
} from "@/server/features/whatsapp/whatsapp-gateway.interface";
import { outsideId, readJson } from "../outside-http";
import { isTemporary } from "./error-codes";

/** Nobody expects an answer to these. */
const SILENT_TYPES = ["reaction", "system"];

/** Skips an item of an unknown shape, as failing would make Meta repeat the whole batch for days. */
function listOf<Item>(
  item: z.ZodType<Item, z.ZodTypeDef, unknown>,
): z.ZodType<Item[], z.ZodTypeDef, unknown> {
  return z
    .array(z.unknown())
    .catch([])
    .transform((items) =>
      items.flatMap((one) => item.safeParse(one).data ?? []),
    );
}

const messageSchema = z.object({
  id: outsideId,
  from: outsideId.optional(),
  from_user_id: outsideId.optional(),
  timestamp: z.string().regex(/^\d{1,10}$/),
  type: z.string(),
  text: z.object({ body: z.string() }).optional(),
  interactive: z
    .object({ list_reply: z.object({ id: z.string() }).optional() })
    .optional(),
});

const failedStatusSchema = z.object({
  id: outsideId,
  status: z.literal("failed"),
  errors: listOf(z.object({ code: z.number() })),
});

const changeSchema = z.object({
  field: z.literal("messages"),
  value: z.object({
    metadata: z.object({ phone_number_id: z.string() }),
    messages: listOf(messageSchema),
    statuses: listOf(failedStatusSchema),
  }),
});

const envelopeSchema = z
  .object({
    entry: listOf(z.object({ changes: listOf(changeSchema) })),
  })
  .catch({ entry: [] });

type CloudMessage = z.infer<typeof messageSchema>;

function contentOf({ text, interactive }: CloudMessage): ChatContent {
  if (text) return { type: "text", text: tidyLine(text.body) };
  const row = interactive?.list_reply;
  return row ? { type: "choice", id: tidyLine(row.id) } : { type: "media" };
}

function toReceived(message: CloudMessage): ReceivedMessage | [] {
  // The business-scoped id comes first: a number can be hidden, or pass to someone else.
  const senderId = message.from_user_id || message.from;
  if (!senderId || SILENT_TYPES.includes(message.type)) return [];
  return {
    id: message.id,
    senderId,
    waId: message.from || null,
    sentAt: new Date(Number(message.timestamp) * 1000),
    content: contentOf(message),
  };
}

/** One app can serve several numbers, so only what concerns ours is kept. */
export function readBatch(
  body: Buffer,
  phoneNumberId: string,
): { messages: ReceivedMessage[]; failures: DeliveryFailure[] } {
  const values = envelopeSchema
    .parse(readJson(body))
    .entry.flatMap(({ changes }) => changes.map(({ value }) => value))
    .filter(({ metadata }) => metadata.phone_number_id === phoneNumberId);
  return {
    messages: values.flatMap(({ messages }) => messages.flatMap(toReceived)),
    failures: values.flatMap(({ statuses }) =>
      statuses.map(({ id, errors }) => ({
        messageId: id,
        isTemporary: errors.some(({ code }) => isTemporary(code)),
      })),
    ),
  };
}
