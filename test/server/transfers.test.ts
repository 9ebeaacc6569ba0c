import { expect, test } from "vitest";
import { ok, times } from "../support/api-client";
import {
  deleteAccount,
  dueTransfers,
  sendByHand,
  transferAction,
} from "../support/desk";
import { serveTests } from "../support/serve-tests";
import { publishHome, setPayoutNumber } from "../support/stays";
import { buyTopUp } from "../support/topups";

const server = await serveTests();
const team = await times(6, (index) =>
  server.signUp({ role: "staff", name: `Agent ${index}` }),
);
const [first, second] = team;

/** The supplier refuses this amount, and Orange Money has no refund call. */
async function owedRefund(user) {
  const { id, paymentId } = await buyTopUp(
    user,
    { amount: 1044 },
    "orange_money",
  );
  return {
    id: paymentId,
    state: async () => (await ok(user.get(`/purchases/${id}`))).state,
  };
}
const seenBy = async (staff, id) =>
  (await dueTransfers(staff, "refund")).find((item) => item.id === id);

test("of staff who claim a refund together, one alone sees where to send it and can record it", async () => {
  const user = await server.signUp();
  const { id, state } = await owedRefund(user);
  expect(await seenBy(first, id)).toMatchObject({
    claim: "free",
    amount: 1044,
    destination: null,
  });
  expect(
    (await transferAction(first, id, "record", { reference: "MP01" })).body
      .code,
  ).toBe("transfer_not_claimed");

  const claims = await Promise.all(
    team.map((staff) => transferAction(staff, id, "claim")),
  );
  expect(claims.map(({ status }) => status).sort()).toEqual([
    200, 409, 409, 409, 409, 409,
  ]);
  const holder = team[claims.findIndex(({ status }) => status === 200)];
  const other = team.find((staff) => staff !== holder);
  expect((await seenBy(holder, id)).destination.phone).toBe(user.identifier);
  expect(await seenBy(other, id)).toMatchObject({
    claim: "taken",
    claimedBy: holder.name,
    destination: null,
  });

  await server.advance({ days: 10 });
  for (const action of ["claim", "release", "record"])
    expect(
      (
        await transferAction(other, id, action, {
          takeOver: true,
          reference: "MP01",
        })
      ).status,
    ).toBe(409);
  expect(await state()).toBe("refunding");

  const records = await times(3, () =>
    transferAction(holder, id, "record", { reference: " MP270108.1402.A1 " }),
  );
  expect(records.map(({ status }) => status).sort()).toEqual([204, 409, 409]);
  expect(await state()).toBe("refunded");
  expect((await user.inbox())[0].title).toBe("Remboursement effectué");
  expect((await transferAction(holder, id, "release")).body.code).toBe(
    "transfer_closed",
  );
  expect(await seenBy(other, id)).toBeUndefined();
  expect(
    (
      await ok(
        other.get("/admin/desk/purchases", { query: "mp270108.1402.a1" }),
      )
    ).items,
  ).toHaveLength(1);
});

test("a claim that is given back can be taken by a colleague", async () => {
  const { id, state } = await owedRefund(await server.signUp());
  await ok(transferAction(first, id, "claim"));
  await ok(transferAction(first, id, "release"));
  await sendByHand(second, id);
  expect(await state()).toBe("refunded");
});

test("the claim of someone who has left is taken over only on purpose", async () => {
  const { id } = await owedRefund(await server.signUp());
  const leaver = await server.signUp({ role: "staff" });
  await ok(transferAction(leaver, id, "claim"));
  await ok(deleteAccount(leaver));
  expect((await seenBy(first, id)).claim).toBe("orphaned");
  expect((await transferAction(first, id, "claim")).body.code).toBe(
    "transfer_taken",
  );
  const takeOvers = await Promise.all(
    team.map((staff) => transferAction(staff, id, "claim", { takeOver: true })),
  );
  expect(takeOvers.filter(({ status }) => status === 200)).toHaveLength(1);
});

test("staff cannot claim their own refund, and trying leaves it free", async () => {
  const { id } = await owedRefund(first);
  expect((await transferAction(first, id, "claim")).body.code).toBe(
    "own_money",
  );
  expect((await seenBy(second, id)).claim).toBe("free");
});

test("an Orange Money payout goes to the host's payout number, and its stay can no longer be refunded", async () => {
  const home = await publishHome(server);
  await setPayoutNumber(server, home.host, "0700000009", "orange_money");
  const booking = await home.book(await server.signUp(), 1, 4);
  await server.advance({ days: 3 });
  const [{ id }] = await dueTransfers(first, "payout");
  expect(
    (await second.post(`/admin/desk/purchases/${booking.id}/refund`)).status,
  ).toBe(409);
  expect(await sendByHand(first, id)).toMatchObject({
    amount: 58_200,
    method: "orange_money",
    destination: { phone: "+2250700000009" },
  });
  expect((await ok(home.host.get("/host/payouts"))).items).toMatchObject([
    { status: "sent" },
  ]);
});
