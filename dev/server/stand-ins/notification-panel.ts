import express from "express";
import { html } from "@/contract/rules/html";
import { notify } from "@/server/features/notifications/notifications.service";
import type { Platform } from "@/server/platform/platform.interface";
import { sql } from "@/server/platform/sql";
import type { DevPanel } from "../dev-page";

const text = {
  fr: { title: "Notification d’essai", body: "Touchez pour ouvrir l’écran." },
  en: { title: "Test notification", body: "Tap to open the screen." },
};

export function notificationPanel(platform: Platform): DevPanel {
  const { db } = platform;
  return {
    title: "Fire a notification",
    routes: express
      .Router()
      .post(
        "/notifications",
        express.urlencoded(),
        async ({ body }, response) => {
          await db.transaction((tx) =>
            notify(platform, tx, {
              userId: body.userId,
              route: body.route,
              topic: "account",
              text,
            }),
          );
          response.redirect(303, "/dev");
        },
      ),
    async render() {
      const users = await db.rows<{ id: string; label: string }>(sql`
        select id, name || ' ' || coalesce(phone, email) as label
        from users where deleted_at is null order by created_at desc limit 20`);
      return html`<form method="post" action="/dev/notifications">
        <label
          >User
          <select name="userId">
            ${users.map(({ id, label }) => html`<option value="${id}">${label}</option>`)}
          </select></label
        >
        <label>Route <input name="route" value="/wallet" /></label>
        <button>Fire</button>
      </form>`;
    },
  };
}
