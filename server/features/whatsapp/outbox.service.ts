import { randomUUID } from "node:crypto";
import type { Transaction } from "@/server/platform/database";
import { enqueue, type Job } from "@/server/platform/jobs";
import type { SmsSender } from "@/server/platform/messaging.interface";
import { tryOutside } from "@/server/platform/outside-call";
import type { Platform } from "@/server/platform/platform.interface";
import {
  claimOutgoing,
  finishOutgoing,
  insertOutgoing,
  postponeOutgoing,
  type Destination,
} from "./outbox.queries";
import type {
  ChatMessage,
  WhatsAppGateway,
} from "./whatsapp-gateway.interface";

const TRIES_BEFORE_SMS = 3;

export interface Channels {
  whatsApp?: WhatsAppGateway;
  sms?: SmsSender;
}

export const sendMessageJob: Job<{ id: string }> = { name: "whatsapp_send" };

/** The message leaves if the transaction commits, and is tried until a channel takes it. */
export function sendLater(
  tx: Transaction,
  to: Destination,
  message: ChatMessage,
): void {
  const id = randomUUID();
  insertOutgoing(tx, id, to, message);
  enqueue(tx, sendMessageJob, { id });
}

export async function sendMessage(
  { db, clock, log }: Platform,
  { whatsApp, sms }: Channels,
  id: string,
): Promise<void> {
  const outgoing = await claimOutgoing(db, id, clock.now());
  if (!outgoing) return;
  const { message, contact, smsTo, attempts } = outgoing;
  const canUseSms = sms !== undefined && smsTo !== null;

  if (whatsApp && contact && !(canUseSms && attempts > TRIES_BEFORE_SMS)) {
    const result = await tryOutside(log, "sending on WhatsApp", (signal) =>
      whatsApp.send(contact, message, signal),
    );
    if (!result) return postponeOutgoing(db, id, clock.now());
    if (result.status === "accepted")
      return finishOutgoing(db, id, result.messageId);
    log.warn({ id, reason: result.reason }, "WhatsApp refused a message");
  }
  if (canUseSms) {
    const isSent = await tryOutside(log, "sending an SMS", (signal) =>
      sms.send({ to: smsTo, text: message.text }, signal).then(() => true),
    );
    if (!isSent) return postponeOutgoing(db, id, clock.now());
  }
  await finishOutgoing(db, id);
}
