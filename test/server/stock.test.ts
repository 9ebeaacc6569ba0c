import fc from "fast-check";
import { expect, test } from "vitest";
import { ok, times } from "../support/api-client";
import { serveTests } from "../support/serve-tests";
import { line, placeOrder, publishDrop, TO_COCODY } from "../support/shop";

const server = await serveTests();
const staff = await server.signUp({ role: "staff" });
const crowd = await times(200, () => server.signUp());
const [aya, koffi] = crowd;

const sell = async (...supplies) =>
  (await publishDrop(server, staff, supplies)).products;
const stockOf = async ({ id }) =>
  (await ok(aya.get(`/products/${id}`))).stockBySize;
const statusOf = async (buyer, { id }) =>
  (await ok(buyer.get(`/orders/${id}`))).status;

test("200 buyers racing for 10 units buy exactly 10", async () => {
  const [product] = await sell({ M: 10 });
  const outcomes = await Promise.all(
    crowd.map(async (buyer) => {
      const { status, body } = await placeOrder(buyer, line(product));
      return status === 200
        ? (await buyer.pay(body.id)).state
        : `${status} ${body.message}`;
    }),
  );
  expect(outcomes.sort()).toEqual([
    ...Array(190).fill("409 Pièce 1 : la taille M est épuisée."),
    ...Array(10).fill("delivered"),
  ]);
  expect(await stockOf(product)).toEqual({ M: 0 });
});

test("carts with the same sizes in opposite orders never deadlock, even as they replace each other", async () => {
  const [product] = await sell({ S: 500, M: 500, L: 500 });
  const carts = [
    ["S", "L"],
    ["L", "S"],
    ["M", "S"],
    ["L", "M"],
  ];
  const buyers = crowd.slice(0, 40);
  await Promise.all([
    ...buyers.map(async (buyer, index) => {
      for (const turn of [0, 1, 2])
        await ok(
          placeOrder(
            buyer,
            ...carts[(index + turn) % 4].map((size) => line(product, 1, size)),
          ),
        );
    }),
    times(10, () =>
      ok(
        staff.put(`/admin/products/${product.id}`, {
          ...product,
          sizes: product.sizes.toReversed(),
        }),
      ),
    ),
  ]);
  expect(await stockOf(product)).toEqual({ S: 470, M: 480, L: 470 });
});

test("an old cart is refused before payment, naming its line, and holds nothing", async () => {
  const [cap, tee] = await sell({ M: 5 }, { M: 2 });
  await ok(placeOrder(koffi, line(tee)));
  expect(await placeOrder(aya, line(cap), line(tee, 2))).toMatchObject({
    status: 409,
    body: {
      code: "sold_out",
      fields: { "items.1": "Pièce 2 : il n’en reste que 1 en taille M." },
    },
  });
  expect(await stockOf(cap)).toEqual({ M: 5 });
});

test.each([
  [
    "a failed payment",
    (id, payment) => server.webhook(payment, { status: "failed" }),
  ],
  ["expiry", () => server.advance({ minutes: 16 })],
  ["giving up", (id) => aya.post(`/orders/${id}/cancel`)],
  [
    "cancelling after paying",
    async (id, payment) => {
      await server.webhook(payment);
      await Promise.all([
        ok(aya.post(`/orders/${id}/cancel`)),
        ok(staff.post(`/admin/orders/${id}/cancel`)),
      ]);
    },
  ],
])("%s restores stock exactly once", async (_name, end) => {
  const [product] = await sell({ M: 8 });
  await koffi.pay((await ok(placeOrder(koffi, line(product, 3)))).id);
  const order = await ok(placeOrder(aya, line(product, 2)));
  const payment = await aya.startPayment(order.id);
  expect(await stockOf(product)).toEqual({ M: 3 });

  await times(3, () => end(order.id, payment));
  expect(await stockOf(product)).toEqual({ M: 5 });
  await server.advance({ minutes: 16 });
  expect([await statusOf(aya, order), await stockOf(product)]).toEqual([
    "cancelled",
    { M: 5 },
  ]);
});

test("an order that never reaches Payment lapses after 15 minutes", async () => {
  const [product] = await sell({ M: 1 });
  await ok(placeOrder(aya, line(product)));
  await server.advance({ minutes: 14 });
  expect(await stockOf(product)).toEqual({ M: 0 });
  await server.advance({ minutes: 1 });
  expect(await stockOf(product)).toEqual({ M: 1 });
  expect((await aya.inbox())[0].title).toBe("Paiement expiré");
});

test("a buyer is not locked out by their own hold, and is charged once", async () => {
  const [product] = await sell({ M: 1 });
  const first = await ok(placeOrder(aya, line(product)));
  const wave = await aya.startPayment(first.id);
  const second = await ok(placeOrder(aya, line(product)));
  expect((await placeOrder(koffi, line(product))).body.code).toBe("sold_out");
  await aya.pay(second.id, "card");
  expect([await statusOf(aya, first), await statusOf(aya, second)]).toEqual([
    "cancelled",
    "paid",
  ]);
  expect((await ok(aya.get(`/payments/${wave.id}`))).status).toBe("failed");
});

test("a refused order leaves the earlier hold in place", async () => {
  const [rare, common] = await sell({ M: 1 }, { M: 9, L: 9 });
  const held = await ok(placeOrder(aya, line(rare)));
  expect(
    (await placeOrder(aya, line(common, 3), line(common, 1, "L"))).body.code,
  ).toBe("drop_limit");
  expect((await placeOrder(aya, line(rare), line(rare))).body.code).toBe(
    "sold_out",
  );
  expect([await statusOf(aya, held), await stockOf(rare)]).toEqual([
    "pending_payment",
    { M: 0 },
  ]);
});

test("after a declined card, the same cart is paid from the balance", async () => {
  const [product] = await sell({ M: 1 });
  const buyer = await server.signUp({ balance: 12_000 });
  const declined = await ok(placeOrder(buyer, line(product)));
  await server.webhook(await buyer.startPayment(declined.id, "card"), {
    status: "failed",
  });
  await buyer.pay(
    (await ok(buyer.post(`/purchases/${declined.id}/repeat`))).id,
    "balance",
  );
  expect((await ok(buyer.get("/orders"))).items).toMatchObject([
    { status: "paid", ...TO_COCODY },
  ]);
  expect([await buyer.balance(), await stockOf(product)]).toEqual([
    0,
    { M: 0 },
  ]);
});

test("one key sent many times at once makes one order of the last unit", async () => {
  const [product] = await sell({ M: 1 });
  const orders = await times(6, () =>
    ok(
      aya.post(
        "/orders",
        { ...TO_COCODY, items: [line(product)] },
        { "idempotency-key": product.id },
      ),
    ),
  );
  expect(new Set(orders.map(({ id }) => id)).size).toBe(1);
  expect(await statusOf(aya, orders[0])).toBe("pending_payment");
});

test("the limit of 3 holds under parallel orders and payments", async () => {
  const buyer = await server.signUp({ balance: 1_000_000 });
  const quantities = fc.array(fc.integer({ min: 1, max: 3 }), {
    minLength: 4,
    maxLength: 8,
  });
  await fc.assert(
    fc.asyncProperty(quantities, async (wanted) => {
      const [product] = await sell({ M: 100 });
      await Promise.all(
        wanted.map(async (qty) => {
          for (let attempt = 0; attempt < 4; attempt++) {
            const { body } = await placeOrder(buyer, line(product, qty));
            expect([undefined, "drop_limit"]).toContain(body.code);
            if (body.id)
              await buyer.post("/payments", {
                method: "balance",
                amount: body.total,
                purpose: "order",
                targetId: body.id,
              });
          }
        }),
      );
      const bought = 100 - (await stockOf(product)).M;
      expect([1, 2, 3]).toContain(bought);
      expect(
        (await placeOrder(buyer, line(product, 4 - bought))).body.message,
      ).toContain(`déjà acheté ${bought}`);
    }),
    { seed: 225, numRuns: 8 },
  );
});

test("editing stock during a sale never undoes what was just sold", async () => {
  const [product] = await sell({ M: 10, L: 4 });
  const save = (...sizes) =>
    staff.put(`/admin/products/${product.id}`, { ...product, sizes });
  await ok(placeOrder(aya, line(product, 3)));

  await times(2, () =>
    ok(save({ size: " m", supply: "12" }, { size: "xl", supply: 1 })),
  );
  expect(await stockOf(product)).toEqual({ M: 9, XL: 1 });
  expect(
    (await save({ size: "M", supply: 2 })).body.fields["sizes.0.supply"],
  ).toContain("au moins 3");
  expect((await save({ size: "XL", supply: 1 })).body.code).toBe(
    "supply_below_sales",
  );
  expect((await placeOrder(koffi, line(product, 1, "L"))).body.code).toBe(
    "sale_over",
  );
});

test("the catalogue is never older than the buyer's own order, however busy it is", async () => {
  const buyers = crowd.slice(0, 20);
  const [product] = await sell(
    Object.fromEntries(buyers.map((_, index) => [index + 30, 1])),
  );
  let isBusy = true;
  const browsing = times(8, async () => {
    while (isBusy) await ok(koffi.get("/drops"));
  });
  const seen = await times(buyers.length, async (index) => {
    await ok(placeOrder(buyers[index], line(product, 1, String(index + 30))));
    const { items } = await ok(buyers[index].get("/drops"));
    return items
      .flatMap(({ products }) => products)
      .find(({ id }) => id === product.id).stockBySize[index + 30];
  }).finally(() => (isBusy = false));
  await browsing;
  expect(seen).toEqual(buyers.map(() => 0));
});
