import express, { type Router } from "express";
import { enqueue } from "@/server/platform/jobs";
import type { Platform } from "@/server/platform/platform.interface";
import { storeMessages } from "./inbox.queries";
import { answerChatJob } from "./inbox.service";
import { reopenOutgoing } from "./outbox.queries";
import type { WhatsAppGateway } from "./whatsapp-gateway.interface";

export function whatsAppWebhooks(
  { db }: Platform,
  gateway: WhatsAppGateway,
): Router {
  const router = express.Router();
  router
    .route("/whatsapp")
    .get((request, response) => {
      const challenge = gateway.confirmSubscription(request.query);
      if (challenge === undefined) response.sendStatus(403);
      else response.type("text").send(challenge);
    })
    .post(
      express.raw({ type: () => true, limit: "3mb" }),
      async ({ headers, body = Buffer.alloc(0) }, response) => {
        const batch = gateway.readWebhook(headers, body);
        if (batch === "forged") return void response.sendStatus(401);
        // Acknowledged only once stored, so Meta sends again whatever a crash interrupts.
        await db.transaction(async (tx) => {
          for (const chat of await storeMessages(tx, batch.messages))
            enqueue(tx, answerChatJob, chat);
          for (const failure of batch.failures) reopenOutgoing(tx, failure);
        });
        response.end();
      },
    );
  return router;
}
