import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";
import express from "express";
import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";
import { identifierField } from "@/contract/api/auth.contract";
import { html } from "@/contract/rules/html";
import type { DevPanel } from "../dev-page";

const KEPT_MESSAGES = 20_000;

export interface SentMessage {
  channel: "sms" | "email" | "whatsapp" | "push";
  to: string;
  text: string;
}

/** Everything that the server "sends" in development. */
export class Outbox {
  private readonly messages: SentMessage[] = [];

  constructor(private readonly onMessage?: (message: SentMessage) => void) {}

  add(message: SentMessage): void {
    if (this.messages.unshift(message) > KEPT_MESSAGES) this.messages.pop();
    this.onMessage?.(message);
  }

  /** Newest first. */
  list(to?: string): SentMessage[] {
    if (!to) return this.messages;
    // An unescaped "+" reaches us as a space.
    const cleaned = identifierField.safeParse(to.replace(/^ (?=\d)/, "+")).data;
    return this.messages.filter(
      (message) => message.to === to || message.to === cleaned,
    );
  }
}

/** A real SMTP server, so that development uses the production mail adapter. */
export async function catchMail(
  outbox: Outbox,
): Promise<{ url: string; close(): void }> {
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ["STARTTLS"],
    async onData(stream, { envelope }, accept) {
      const { text = "" } = await PostalMime.parse(await buffer(stream));
      for (const { address } of envelope.rcptTo)
        outbox.add({ channel: "email", to: address, text: text.trim() });
      accept();
    },
  });
  const listener = smtp.listen(0, "127.0.0.1");
  await once(listener, "listening");
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close: () => smtp.close(),
  };
}

export function outboxPanel(outbox: Outbox): DevPanel {
  return {
    title: "Messages sent",
    routes: express.Router().get("/messages", (request, response) => {
      response.json({
        items: outbox.list(request.query.to?.toString()).slice(0, 100),
      });
    }),
    render: () =>
      html`<p><a href="/dev">Refresh</a></p>
        ${outbox
          .list()
          .slice(0, 10)
          .map(
            ({ channel, to, text }) =>
              html`<div class="card">
                <small>${channel} to ${to}</small><br />${text}
              </div>`,
          )}`,
  };
}
