import { sql } from "@/server/platform/sql";
import { ok } from "../api-client";
import { transferAction } from "../desk";
import { buyTopUp, reserveTopUp } from "../topups";
import type { Examples, Scene } from "./scene";

/** The supplier refuses an amount that ends in 44, and Orange Money is refunded by hand. */
async function dueRefund({ owner }: Scene) {
  return {
    id: (await buyTopUp(owner, { amount: 144 }, "orange_money")).paymentId,
  };
}

async function claimedRefund(scene: Scene) {
  const refund = await dueRefund(scene);
  await ok(transferAction(scene.staff, refund.id, "claim"));
  return refund;
}

async function stuckTopUp({ server, owner }: Scene) {
  const id = await reserveTopUp(owner);
  await server.records("topups").set(id, { status: "pending" });
  await owner.pay(id, "balance");
  await server.db.run(
    sql`update purchases set sent_at = sent_at - interval '1 hour' where id = ${id}`,
  );
  return id;
}

const ownersTopUp: Examples[string] = ({ staff, topUp }) => [
  staff,
  { id: topUp.id },
];

export const deskExamples: Examples = {
  "GET /admin/desk": ({ staff }) => [staff],
  "GET /admin/desk/purchases": ({ staff, owner }) => [
    staff,
    { query: owner.identifier },
  ],
  "GET /admin/desk/queue": ({ staff }) => [staff, { name: "help" }],
  "GET /admin/desk/queue of stuck purchases": ({ staff }) => [
    staff,
    { name: "stuck" },
  ],
  "GET /admin/desk/purchases/:id": ownersTopUp,
  "POST /admin/desk/purchases/:id/recheck": ownersTopUp,
  "POST /admin/desk/purchases/:id/refund": async ({ staff, owner }) => [
    staff,
    { id: (await buyTopUp(owner, {}, "balance")).id },
  ],
  "POST /admin/desk/purchases/:id/verdict": async (scene) => [
    scene.staff,
    {
      id: await stuckTopUp(scene),
      outcome: "undelivered",
      reference: "Ticket 4471",
    },
  ],
  async "POST /admin/desk/help/:id/answer"({ staff, owner }) {
    const { id } = await ok(
      owner.post(`/purchases/${await reserveTopUp(owner)}/help`, {
        text: "Comment payer ?",
      }),
    );
    return [staff, { id, text: "Par Wave ou par carte." }];
  },
  "GET /admin/desk/transfers": ({ staff }) => [staff, { kind: "refund" }],
  "POST /admin/desk/transfers/:id/claim": async (scene) => [
    scene.staff,
    await dueRefund(scene),
  ],
  "POST /admin/desk/transfers/:id/release": async (scene) => [
    scene.staff,
    await claimedRefund(scene),
  ],
  "POST /admin/desk/transfers/:id/record": async (scene) => [
    scene.staff,
    { ...(await claimedRefund(scene)), reference: "MP270108" },
  ],
  "GET /admin/desk/reconciliation": ({ staff }) => [staff],
  "POST /admin/desk/reconciliation": ({ staff }) => [staff],
};
