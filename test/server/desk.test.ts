import { beforeEach, expect, test } from "vitest";
import { ok, times } from "../support/api-client";
import { serveTests } from "../support/serve-tests";
import { line, placeOrder, publishDrop } from "../support/shop";
import { buyTopUp, reserveTopUp } from "../support/topups";

const outage = { supplier: false, refunds: false };
const unlessDown =
  (service, call) =>
  (...input) =>
    outage[service] ? Promise.reject(new Error("No answer")) : call(...input);

const server = await serveTests({
  replace: ({ topUpSupplier, paymentProviders }) => ({
    topUpSupplier: {
      ...topUpSupplier,
      check: unlessDown("supplier", topUpSupplier.check),
    },
    paymentProviders: {
      ...paymentProviders,
      wave: {
        ...paymentProviders.wave,
        refund: unlessDown("refunds", paymentProviders.wave.refund),
      },
    },
  }),
});
const staff = await server.signUp({ role: "staff", name: "Mariam Traoré" });
beforeEach(
  () => void Object.assign(outage, { supplier: false, refunds: false }),
);

const fileOf = (id) => ok(staff.get(`/admin/desk/purchases/${id}`));
const act = (id, action, body = {}, by = staff) =>
  by.post(`/admin/desk/purchases/${id}/${action}`, body);
const queued = async (name, id) =>
  (await ok(staff.get("/admin/desk/queue", { name }))).items.find(
    (item) => item.id === id,
  );
const search = async (query) =>
  (await ok(staff.get("/admin/desk/purchases", { query }))).items.map(
    ({ id }) => id,
  );

/** The supplier takes an amount ending in 55 and never answers. */
async function strand(user, changes = {}) {
  outage.supplier = true;
  return (await buyTopUp(user, { amount: 1055, ...changes })).id;
}

test("a purchase is found by whatever the customer reads out", async () => {
  const [parisian, writer] = [
    await server.signUp({ identifier: "+33612345678" }),
    await server.signUp({ identifier: "aya.k@example.com" }),
  ];
  const airtime = await buyTopUp(parisian, { target: "0748123456" });
  const electricity = await buyTopUp(writer, {
    kind: "electricity",
    target: "42000000010",
  });
  const { providerRef } = await ok(
    parisian.get(`/payments/${airtime.paymentId}`),
  );

  for (const query of [
    "+33 6 12 34 56 78",
    "06.12.34.56.78",
    "33612345678",
    "07 48 12 34 56",
    "002250748123456",
    airtime.receiptNo,
    airtime.receiptNo.toLowerCase().replace(/-0*/g, " "),
    ` ${providerRef.toUpperCase()}\n`,
    airtime.paymentId,
    airtime.id,
  ])
    expect(await search(query), query).toEqual([airtime.id]);
  for (const query of [" Aya.K@Example.com ", "4200 0000 010"])
    expect(await search(query), query).toEqual([electricity.id]);
  for (const query of [
    "%%%%",
    "' or 1=1 --",
    "SMG-2027-" + "9".repeat(40),
    "----",
    "0799999999",
  ])
    expect(await search(query), query).toEqual([]);
});

test("a question reaches the desk, and its answer comes back as a notification", async () => {
  const user = await server.signUp();
  const { id } = await buyTopUp(user);
  const ask = (text) => user.post(`/purchases/${id}/help`, { text });

  const [request, resent] = await times(2, () =>
    ok(ask(" Rien reçu.\r\nMerci ")),
  );
  expect(resent.id).toBe(request.id);
  expect((await ask("Autre chose")).body.code).toBe("help_pending");
  expect((await ask("a".repeat(1001))).status).toBe(422);
  expect(
    (await staff.post(`/purchases/${id}/help`, { text: "?" })).status,
  ).toBe(404);
  expect(await queued("help", id)).toMatchObject({
    question: "Rien reçu.\nMerci",
    customerName: user.name,
  });

  const answers = await times(2, () =>
    staff.post(`/admin/desk/help/${request.id}/answer`, {
      text: "Livré à 14 h.",
    }),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(
    (await user.inbox()).filter(({ topic }) => topic === "account"),
  ).toMatchObject([{ body: "Livré à 14 h.", route: `/help/${id}` }]);
  expect(await queued("help", id)).toBeUndefined();
  await ok(ask("Toujours rien"));
  expect((await ok(user.get(`/purchases/${id}/help`))).items).toMatchObject([
    { answer: null },
    { answer: "Livré à 14 h." },
  ]);
});

test("a refund from the desk happens once, and every attempt is logged", async () => {
  const user = await server.signUp({ balance: 1000 });
  const { id } = await buyTopUp(user, {}, "balance");
  const refunds = await times(3, () => act(id, "refund"));
  expect(refunds.map(({ status }) => status).sort()).toEqual([204, 409, 409]);
  expect(await user.balance()).toBe(1000);

  const { actions, isRefundable } = await fileOf(id);
  expect(isRefundable).toBe(false);
  expect(actions).toHaveLength(3);
  expect(actions.filter(({ succeeded }) => succeeded)).toMatchObject([
    {
      staffName: "Mariam Traoré",
      action: "POST /admin/desk/purchases/:id/refund",
    },
  ]);
});

test("a returned order is refunded from the desk alone, and is not restocked", async () => {
  const user = await server.signUp();
  const [product] = (await publishDrop(server, staff, [{ M: 1 }])).products;
  const { id } = await ok(placeOrder(user, line(product)));
  await user.pay(id);
  await ok(staff.post(`/admin/orders/${id}/ship`, { tracking: "Coursier" }));
  expect((await user.post(`/orders/${id}/cancel`)).status).toBe(409);

  await ok(act(id, "refund"));
  await server.untilIdle();
  expect((await fileOf(id)).purchase.state).toBe("refunded");
  expect((await ok(user.get(`/orders/${id}`))).status).toBe("cancelled");
  expect((await ok(user.get(`/products/${product.id}`))).stockBySize).toEqual({
    M: 0,
  });
  expect(
    (await ok(staff.get("/admin/orders", { status: "shipped" }))).items,
  ).toEqual([]);
});

test("staff cannot refund, settle or answer their own purchase", async () => {
  const { id } = await buyTopUp(staff);
  const request = await ok(staff.post(`/purchases/${id}/help`, { text: "?" }));
  for (const refused of [
    act(id, "refund"),
    act(id, "verdict", { outcome: "undelivered", reference: "T-100" }),
    staff.post(`/admin/desk/help/${request.id}/answer`, { text: "!" }),
  ])
    expect((await refused).body.code).toBe("own_money");
});

test("a recheck shows money whose webhook was lost, and never marks it paid", async () => {
  const user = await server.signUp();
  const id = await reserveTopUp(user);
  const payment = await user.startPayment(id, "orange_money");
  expect((await ok(act(id, "recheck"))).answers).toEqual([
    { paymentId: payment.id, status: "open" },
  ]);
  await server
    .records("checkouts")
    .set(payment.providerRef, { status: "paid", amount: 1000 });
  expect((await ok(act(id, "recheck"))).answers[0].status).toBe("paid");
  await server.untilIdle();
  expect((await fileOf(id)).purchase.state).toBe("awaiting_payment");
});

test("a recheck starts the refund of money that reached a failed payment", async () => {
  const user = await server.signUp();
  const id = await reserveTopUp(user);
  const { providerRef } = await user.startPayment(id, "orange_money");
  await server.advance({ minutes: 16 });
  await server
    .records("checkouts")
    .set(providerRef, { status: "paid", amount: 1000 });
  await ok(act(id, "recheck"));
  await server.untilIdle();
  expect((await fileOf(id)).transfers).toMatchObject([
    { kind: "refund", amount: 1000 },
  ]);
});

test("an unknown delivery shows after 30 minutes, and a recheck settles it", async () => {
  const id = await strand(await server.signUp());
  await server.advance({ minutes: 29 });
  expect(await queued("stuck", id)).toBeUndefined();
  expect(
    (await act(id, "verdict", { outcome: "undelivered", reference: "T-100" }))
      .body.code,
  ).toBe("not_stuck");
  await server.advance({ minutes: 2 });
  expect(await queued("stuck", id)).toMatchObject({ stuckStep: "delivery" });
  expect((await ok(staff.get("/admin/desk"))).stuck).toBe(1);
  expect((await act(id, "refund")).body.code).toBe("not_refundable");

  outage.supplier = false;
  await ok(act(id, "recheck"));
  expect((await fileOf(id)).purchase.state).toBe("delivered");
  expect(await queued("stuck", id)).toBeUndefined();
});

test("a refund that the provider never answers shows too, and is not offered by hand", async () => {
  outage.refunds = true;
  const { id } = await buyTopUp(await server.signUp(), { amount: 1044 });
  await server.advance({ minutes: 31 });
  expect(await queued("stuck", id)).toMatchObject({ stuckStep: "refund" });
  expect((await fileOf(id)).transfers).toEqual([]);

  outage.refunds = false;
  await ok(act(id, "recheck"));
  await server.untilIdle();
  expect((await fileOf(id)).purchase.state).toBe("refunded");
});

test("on the supplier's word, a stuck purchase is refunded or gets its tokens", async () => {
  const user = await server.signUp();
  const airtime = await strand(user);
  const electricity = await strand(user, {
    kind: "electricity",
    target: "42000000028",
  });
  await server.advance({ minutes: 31 });

  await ok(
    act(airtime, "verdict", { outcome: "undelivered", reference: "T-100" }),
  );
  await server.untilIdle();
  expect(await fileOf(airtime)).toMatchObject({
    purchase: { state: "refunded" },
    verdictReference: "T-100",
  });

  const confirm = (codes) =>
    act(electricity, "verdict", {
      outcome: "delivered",
      reference: "T-101",
      codes,
    });
  expect((await confirm("")).body.fields).toHaveProperty("codes");
  expect((await confirm("1234 5678")).body.fields.codes).toContain(
    "20 chiffres",
  );
  await ok(confirm("1111 2222 3333 4444 5555\r\n6666-7777-8888-9999-0000"));
  expect((await ok(user.get(`/topups/${electricity}`))).token).toBe(
    "11112222333344445555\n66667777888899990000",
  );
});

test("a supplier that answers at last overrules the verdict", async () => {
  const id = await strand(await server.signUp());
  // Lets the job's own second look pass while the supplier is still down.
  await expect
    .poll(
      () =>
        server.logLines.filter((entry) =>
          entry.includes(`purchase ${id} failed`),
        ).length,
      { timeout: 10_000 },
    )
    .toBe(2);
  await server.advance({ minutes: 31 });
  outage.supplier = false;
  expect(
    (await act(id, "verdict", { outcome: "undelivered", reference: "T-102" }))
      .body.code,
  ).toBe("supplier_answered");
  expect((await fileOf(id)).purchase.state).toBe("delivered");
});
