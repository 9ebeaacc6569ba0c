import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import express from "express";
import { phoneField } from "@/contract/fields";
import { html, type Markup } from "@/contract/rules/html";
import type { Clock } from "@/server/platform/clock";
import { parseInput } from "@/server/platform/refusal";
import type { DevPanel } from "../dev-page";
import { SAMPLE_ACCOUNTS } from "../samples/accounts.samples";
import type { Records } from "./records";
import {
  cloudMessage,
  postToWebhook,
  tappedRow,
  type ChatLine,
} from "./whatsapp";

function renderLine({ phone, author, text, link, list }: ChatLine): Markup {
  const side = author === "user" ? "left" : "right";
  return html`<div class="card" style="margin-${side}:48px">
    ${text.split("\n").map((line) => html`${line}<br />`)}
    ${link && html`<a class="button" href="${link.url}">${link.label}</a>`}
    ${list?.rows.map(
      ({ id, title, description }) =>
        html`<form method="post" action="/dev/whatsapp">
          <input type="hidden" name="phone" value="${phone}" />
          <input type="hidden" name="text" value="${title}" />
          <button class="secondary" name="rowId" value="${id}">
            ${title} <small>${description}</small>
          </button>
        </form>`,
    )}
  </div>`;
}

export function whatsAppPanel(
  lines: Records<ChatLine>,
  port: number,
  clock: Clock,
): DevPanel {
  async function untilAnswered(): Promise<void> {
    for (let tries = 0; tries < 100; tries++) {
      if ((await lines.list(1))[0]?.value.author === "somogo") return;
      await sleep(30);
    }
  }

  return {
    title: "WhatsApp",
    routes: express
      .Router()
      .post("/whatsapp", express.urlencoded(), async ({ body }, response) => {
        const phone = parseInput(phoneField, body.phone, "en");
        const { text, rowId } = body;
        const content = rowId ? tappedRow({ id: rowId, title: text }) : text;
        await lines.set(randomUUID(), { phone, text, author: "user" });
        await postToWebhook(port, [
          { messages: [cloudMessage(phone, content, clock.now())] },
        ]);
        await untilAnswered();
        response.redirect(303, "/dev#whatsapp");
      }),
    async render() {
      const recent = (await lines.list(50)).map(({ value }) => value);
      const phone = recent[0]?.phone ?? SAMPLE_ACCOUNTS.customer.phone;
      const chat = recent.filter((line) => line.phone === phone).slice(0, 4);
      return html`<p id="whatsapp">
          Write as any number. Send the code from Settings, or from a relative’s
          screen, then try “recharge 0700000000 500” or “courant 5000”.
        </p>
        ${chat.reverse().map(renderLine)}
        <form method="post" action="/dev/whatsapp">
          <label>From <input name="phone" value="${phone}" required /></label>
          <label
            >Message <input name="text" autocomplete="off" required
          /></label>
          <button>Send on WhatsApp</button>
        </form>`;
    },
  };
}
