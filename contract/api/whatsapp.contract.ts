import { z } from "zod";
import { defineEndpoints, noInput, noOutput } from "../endpoint";

export const LINK_CODE_MINUTES = 15;

export const chatInvitationSchema = z.object({
  /** Sent once from WhatsApp, it tells us whose chat that is. */
  code: z.string(),
  /** Our WhatsApp number. */
  number: z.string(),
  /** Opens our chat with the code typed in. */
  url: z.string(),
});
export type ChatInvitation = z.infer<typeof chatInvitationSchema>;

const whatsAppStatusSchema = z.object({
  /** Our WhatsApp number. */
  number: z.string(),
  /** Its `phone` is null when WhatsApp hides it behind a username. */
  link: z
    .object({ phone: z.string().nullable(), linkedAt: z.string() })
    .nullable(),
});
export type WhatsAppStatus = z.infer<typeof whatsAppStatusSchema>;

/** With no number, WhatsApp asks whom to write to. */
export function chatUrl(phone: string | null, text: string): string {
  return `https://wa.me/${phone?.slice(1) ?? ""}?text=${encodeURIComponent(text)}`;
}

export const whatsAppEndpoints = defineEndpoints({
  status: {
    method: "GET",
    path: "/whatsapp/link",
    access: "user",
    summary: "The WhatsApp chat that is linked to the account, if any",
    input: noInput,
    output: whatsAppStatusSchema,
  },
  invite: {
    method: "POST",
    path: "/whatsapp/link-code",
    access: "user",
    summary: "A one-time code that links the chat from which it is sent",
    input: noInput,
    output: chatInvitationSchema,
  },
  unlink: {
    method: "DELETE",
    path: "/whatsapp/link",
    access: "user",
    summary: "Unlink the account's WhatsApp chat",
    input: noInput,
    output: noOutput,
  },
});
