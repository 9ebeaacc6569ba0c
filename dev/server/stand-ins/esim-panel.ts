import { addDays } from "date-fns/addDays";
import express from "express";
import { allowanceMb } from "@/contract/rules/esim";
import { html } from "@/contract/rules/html";
import type { EsimUsage } from "@/server/features/esims/esim-supplier.interface";
import { findEsim } from "@/server/features/esims/esims.queries";
import type { Platform } from "@/server/platform/platform.interface";
import { found } from "@/server/platform/refusal";
import { sql } from "@/server/platform/sql";
import type { DevPanel } from "../dev-page";
import type { Records } from "./records";

const STAGES: Record<string, { status: EsimUsage["status"]; share: number }> = {
  Installed: { status: "installed", share: 0.85 },
  "Nearly used up": { status: "installed", share: 0.08 },
  Expired: { status: "expired", share: 0 },
};

export function esimPanel(
  { db, clock }: Platform,
  usages: Records<EsimUsage>,
): DevPanel {
  return {
    title: "eSIMs",
    routes: express
      .Router()
      .post(
        "/esims/:id",
        express.urlencoded(),
        async ({ params, body }, response) => {
          const now = clock.now();
          const esim = found(await findEsim(db, params.id, now));
          const { status, share } = found(STAGES[body.stage]);
          await usages.set(found(esim.iccid ?? undefined), {
            status,
            remainingMb: Math.round(allowanceMb(esim) * share),
            expiresAt: addDays(now, Math.ceil(esim.days * share)).toISOString(),
          });
          // Ages the last reading, so that the change shows without an hour's wait.
          await db.run(sql`
        update esims set next_read_at = ${now}, usage_read_at = usage_read_at - interval '1 minute' where id = ${esim.id}`);
          response.redirect(303, "/dev");
        },
      ),
    async render() {
      const esims = await db.rows<{ id: string; label: string }>(sql`
        select esims.id, name || ' · ' || plan_id as label
        from esims join purchases using (id) join users on users.id = user_id
        where next_read_at is not null order by seq desc limit 10`);
      return html`<p>
          Tuvalu's plans are refused. Nauru's time out although they were
          issued. Palau's need a confirmation code.
        </p>
        ${esims.map(
          ({ id, label }) =>
            html`<form class="card" method="post" action="/dev/esims/${id}">
              <strong>${label}</strong>
              ${Object.keys(STAGES).map((stage) => html`<button name="stage" value="${stage}">${stage}</button>`)}
            </form>`,
        )}`;
    },
  };
}
