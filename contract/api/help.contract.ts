import { z } from "zod";
import { defineEndpoints } from "../endpoint";
import { byId, paragraphsField } from "../fields";
import { pageOf, pageQuery } from "../page";

export const helpMessageSchema = z.object({ text: paragraphsField(1000) });

export const helpRequestSchema = z.object({
  id: z.string(),
  purchaseId: z.string(),
  text: z.string(),
  answer: z.string().nullable(),
  createdAt: z.string(),
  answeredAt: z.string().nullable(),
});
export type HelpRequest = z.infer<typeof helpRequestSchema>;

export const helpEndpoints = defineEndpoints({
  list: {
    method: "GET",
    path: "/purchases/:id/help",
    access: "user",
    summary: "The user's questions about a purchase, newest first",
    input: byId.merge(pageQuery),
    output: pageOf(helpRequestSchema),
  },
  ask: {
    method: "POST",
    path: "/purchases/:id/help",
    access: "user",
    summary: "Put a purchase on the staff desk, with a message",
    input: byId.merge(helpMessageSchema),
    output: helpRequestSchema,
  },
  answer: {
    method: "POST",
    path: "/admin/desk/help/:id/answer",
    access: "staff",
    summary: "Answer a question; the user gets a notification",
    input: byId.merge(helpMessageSchema),
    output: helpRequestSchema,
  },
});
