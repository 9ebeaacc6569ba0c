import { z } from "zod";
import { defineEndpoints, noInput, noOutput } from "../endpoint";
import { idField, lineField } from "../fields";
import { pageOf, pageQuery } from "../page";
import { defineEvent } from "../socket";
import { MUTABLE_TOPICS } from "./users.contract";

const notificationSchema = z.object({
  id: z.string(),
  topic: z.enum(["payments", "account", ...MUTABLE_TOPICS]),
  title: z.string(),
  body: z.string(),
  route: z.string(),
  readAt: z.string().nullable(),
  createdAt: z.string(),
});
export type InboxItem = z.infer<typeof notificationSchema>;

export const notificationEvents = {
  created: defineEvent(
    "notification.new",
    // A muted one still refreshes the screens, but shows no banner.
    z.object({ notification: notificationSchema, muted: z.boolean() }),
  ),
};

export const notificationEndpoints = defineEndpoints({
  list: {
    method: "GET",
    path: "/notifications",
    access: "user",
    summary: "The inbox, newest first",
    input: pageQuery,
    output: pageOf(notificationSchema),
  },
  unread: {
    method: "GET",
    path: "/notifications/unread",
    access: "user",
    summary: "How many notifications are unread, up to 100",
    input: noInput,
    output: z.object({ count: z.number().int() }),
  },
  markRead: {
    method: "POST",
    path: "/notifications/read",
    access: "user",
    summary: "Mark one notification as read, or all of them",
    input: z.object({ id: idField.optional() }),
    output: noOutput,
  },
  registerDevice: {
    method: "PUT",
    path: "/device-token",
    access: "user",
    summary: "Keep this session's push token",
    input: z.object({
      token: lineField(512),
      platform: z.enum(["ios", "android", "web"]),
    }),
    output: noOutput,
  },
});
