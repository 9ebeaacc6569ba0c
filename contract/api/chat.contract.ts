import { z } from "zod";
import { defineEndpoints, noInput, noOutput } from "../endpoint";
import { problem } from "../field-messages";
import { byId, idField, lineField, paragraphsField } from "../fields";
import { pageOf, pageQuery } from "../page";
import { defineEvent } from "../socket";

export const MAX_MESSAGE_LENGTH = 2000;

export const messageSchema = z.object({
  id: z.string(),
  /** Orders a conversation's messages. */
  seq: z.number().int(),
  conversationId: z.string(),
  senderId: z.string(),
  clientId: z.string().nullable(),
  text: z.string(),
  sentAt: z.string(),
});
export type Message = z.infer<typeof messageSchema>;

const conversationSchema = z.object({
  id: z.string(),
  /** The guest, then the host. */
  participantIds: z.array(z.string()),
  propertyId: z.string(),
  propertyTitle: z.string(),
  pictureUrl: z.string().nullable(),
  otherId: z.string(),
  otherName: z.string(),
  /** The caller blocked the other person. Being blocked never shows. */
  isBlocked: z.boolean(),
  /** The other person's account is suspended. */
  isClosed: z.boolean(),
  unreadCount: z.number().int(),
  lastText: z.string().nullable(),
  lastSenderId: z.string().nullable(),
  lastSentAt: z.string().nullable(),
});
export type Conversation = z.infer<typeof conversationSchema>;

const inquirySchema = z
  .object({ bookingId: idField, propertyId: idField })
  .partial()
  .refine(
    ({ bookingId, propertyId }) => bookingId ?? propertyId,
    problem(
      {
        fr: "Indiquez un logement ou une réservation.",
        en: "Name a property or a booking.",
      },
      "propertyId",
    ),
  );
export type Inquiry = z.infer<typeof inquirySchema>;

export const chatEvents = {
  send: defineEvent(
    "message.send",
    z.object({
      conversationId: idField,
      text: paragraphsField(MAX_MESSAGE_LENGTH),
      /** Chosen by the sender. Sending it again stores nothing new. */
      clientId: lineField(64).optional(),
    }),
  ),
  stored: defineEvent(
    "ack",
    z.object({ clientId: z.string().optional(), message: messageSchema }),
  ),
  /** Goes to the recipient, and to each of the sender's devices. */
  created: defineEvent("message.new", z.object({ message: messageSchema })),
  /** Answers someone who writes to a user whom they blocked. */
  blocked: defineEvent(
    "message.blocked",
    z.object({ clientId: z.string().optional(), conversationId: z.string() }),
  ),
  /** Goes only to the reader's own devices. */
  read: defineEvent(
    "conversation.read",
    z.object({ conversationId: z.string() }),
  ),
};

export const chatEndpoints = defineEndpoints({
  open: {
    method: "POST",
    path: "/conversations",
    access: "user",
    summary: "The thread about a property or a booking, created if need be",
    input: inquirySchema,
    output: conversationSchema,
  },
  list: {
    method: "GET",
    path: "/conversations",
    access: "user",
    summary: "Threads that have a message, latest first",
    input: pageQuery,
    output: pageOf(conversationSchema),
  },
  unread: {
    method: "GET",
    path: "/conversations/unread",
    access: "user",
    summary: "How many messages are unread, up to 100",
    input: noInput,
    output: z.object({ count: z.number().int() }),
  },
  get: {
    method: "GET",
    path: "/conversations/:id",
    access: "user",
    summary: "A thread",
    input: byId,
    output: conversationSchema,
  },
  messages: {
    method: "GET",
    path: "/conversations/:id/messages",
    access: "user",
    summary: "A thread's messages, newest first",
    input: pageQuery.merge(byId),
    output: pageOf(messageSchema),
  },
  markRead: {
    method: "POST",
    path: "/conversations/:id/read",
    access: "user",
    summary: "Mark a thread as read up to a message",
    input: byId.extend({ seq: z.number().int().safe() }),
    output: noOutput,
  },
});
