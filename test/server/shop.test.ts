import { addHours } from "date-fns/addHours";
import { expect, test } from "vitest";
import { dropEndpoints } from "@/contract/api/drops.contract";
import { ok } from "../support/api-client";
import { serveTests } from "../support/serve-tests";
import { line, placeOrder, publishDrop, TO_COCODY } from "../support/shop";

const server = await serveTests();
const staff = await server.signUp({ role: "staff" });
const [product] = (await publishDrop(server, staff, [{ M: 100, 42.5: 5 }]))
  .products;

const listed = async (id) =>
  (await ok(staff.get("/drops"))).items.find((drop) => drop.id === id);
const titlesOf = async (user) => (await user.inbox()).map(({ title }) => title);

async function paidOrder(buyer, method?) {
  const order = await ok(placeOrder(buyer, line(product)));
  await buyer.pay(order.id, method);
  return order;
}

test("the catalogue says what its contract says, and no more", async () => {
  const catalogue = await ok(staff.get("/drops"));
  expect(catalogue).toEqual(dropEndpoints.list.output.parse(catalogue));
  expect(catalogue.items[0].products).toMatchObject([
    {
      images: [product.photos[0].url],
      priceXof: 10_000,
      stockBySize: { M: 100 },
    },
  ]);
});

test("a drop opens and ends on the server's clock, and reminds once those who asked", async () => {
  const [fan, undecided] = [await server.signUp(), await server.signUp()];
  const now = server.clock.now();
  const { id, products } = await publishDrop(server, staff, [{ M: 5 }], {
    startsAt: addHours(now, 1),
    endsAt: addHours(now, 2),
  });
  for (const [user, wanted] of [
    [fan, true],
    [fan, true],
    [undecided, true],
    [undecided, false],
  ])
    await ok(user.put(`/drops/${id}/reminder`, { wanted }));
  await server.advance({ minutes: 59 });
  expect((await listed(id)).status).toBe("upcoming");
  expect((await placeOrder(fan, line(products[0]))).body.code).toBe(
    "drop_not_open",
  );
  expect((await ok(fan.get("/shopper"))).remindedDropIds).toEqual([id]);

  await Promise.all([server.advance({ minutes: 1 }), server.advance({})]);
  expect((await listed(id)).status).toBe("live");
  expect(await fan.inbox()).toMatchObject([
    { title: "Le drop est ouvert", route: "/shop" },
  ]);
  expect(await undecided.inbox()).toEqual([]);

  await server.advance({ minutes: 55 });
  const lastMinute = await ok(placeOrder(fan, line(products[0])));
  await server.advance({ minutes: 5 });
  expect(await listed(id)).toBeUndefined();
  expect((await placeOrder(undecided, line(products[0]))).body.code).toBe(
    "sale_over",
  );
  expect((await fan.pay(lastMinute.id)).state).toBe("delivered");
});

test("drafts and deleted products are neither shown nor sold", async () => {
  const buyer = await server.signUp();
  const { id, products } = await publishDrop(server, staff, [
    { M: 5 },
    { M: 5 },
  ]);
  await ok(staff.delete(`/admin/products/${products[0].id}`));
  expect((await listed(id)).products).toMatchObject([{ name: "Pièce 2" }]);
  expect((await placeOrder(buyer, line(products[0]))).body.code).toBe(
    "sale_over",
  );

  await ok(staff.put(`/admin/drops/${id}/published`, { published: false }));
  expect(await listed(id)).toBeUndefined();
  expect((await buyer.get(`/products/${products[1].id}`)).status).toBe(404);
  expect((await placeOrder(buyer, line(products[1]))).status).toBe(422);
  await ok(staff.delete(`/admin/drops/${id}`));
  expect(
    (await staff.put(`/admin/drops/${id}/published`, { published: true }))
      .status,
  ).toBe(404);
});

test("the editor names what is wrong", async () => {
  const startsAt = server.clock.now();
  expect(
    (
      await staff.post("/admin/drops", {
        title: "A",
        startsAt,
        endsAt: startsAt,
      })
    ).body.fields,
  ).toEqual({
    endsAt: "La fin doit venir après l’ouverture.",
  });
  const { id } = await ok(staff.post("/admin/drops", { title: "A", startsAt }));
  expect(
    (await staff.put(`/admin/drops/${id}/published`, { published: true })).body
      .code,
  ).toBe("drop_empty");
  const sizes = [
    { size: "M", supply: 1 },
    { size: "m ", supply: 1 },
  ];
  expect(
    (await staff.put(`/admin/products/${product.id}`, { ...product, sizes }))
      .body.fields,
  ).toEqual({ "sizes.1.size": "Taille en double." });
});

test("an order as people type it is priced by the server, with Abidjan's fee", async () => {
  const buyer = await server.signUp();
  const send = (changes) =>
    buyer.post("/orders", {
      zone: "abidjan",
      address: { ...TO_COCODY.address, ...changes },
      items: [
        { ...line(product, 1, " m"), unitPrice: 1 },
        line(product, "1", "42,5"),
        line(product),
      ],
    });
  expect(
    await ok(send({ phone: "00225 07 00 00 00 00", commune: "PORT BOUET" })),
  ).toMatchObject({
    status: "pending_payment",
    items: [
      { size: "M", qty: 2, unitPrice: 10_000 },
      { size: "42.5", qty: 1 },
    ],
    address: { phone: "+2250700000000", commune: "Port-Bouët" },
    deliveryFee: 2000,
    total: 32_000,
  });
  expect(
    Object.keys((await send({ commune: "Bouaké", landmark: " " })).body.fields),
  ).toEqual(["address.commune", "address.landmark"]);
  expect((await placeOrder(buyer, line(product, 4))).body.fields).toEqual({
    "items.0.qty": "Le maximum est 3.",
  });
});

test("a new order reads the same when it is placed and when it is fetched, and only to its buyer", async () => {
  const [buyer, other] = [await server.signUp(), await server.signUp()];
  const order = await ok(placeOrder(buyer, line(product)));
  expect((await other.get(`/orders/${order.id}`)).status).toBe(404);
  expect((await other.post(`/orders/${order.id}/cancel`)).status).toBe(404);
  expect(await ok(buyer.get(`/orders/${order.id}`))).toEqual(order);
});

test("fees abroad come from the zone table, and an order keeps its own", async () => {
  const buyer = await server.signUp();
  const address = {
    name: "Awa",
    phone: "06 12 34 56 78",
    country: "fr",
    street: "12 rue Myrha",
    postcode: "75018",
    city: "Paris",
  };
  const send = () =>
    buyer.post("/orders", {
      zone: "international",
      address,
      items: [line(product)],
    });
  expect((await send()).body.fields).toEqual({
    "address.country": "Nous ne livrons pas encore dans ce pays.",
  });

  const zone = await ok(
    staff.post("/admin/delivery-zones", {
      name: "Europe",
      feeXof: "12 000",
      countries: ["fr", "BE"],
    }),
  );
  const order = await ok(send());
  expect(order).toMatchObject({
    deliveryFee: 12_000,
    total: 22_000,
    address: { phone: "+33612345678" },
  });
  expect(
    (
      await staff.post("/admin/delivery-zones", {
        name: "Benelux",
        feeXof: 1,
        countries: ["NL", "BE"],
      })
    ).body.message,
  ).toBe("Belgique : ce pays est déjà dans la zone « Europe ».");
  await ok(
    staff.put(`/admin/delivery-zones/${zone.id}`, { ...zone, feeXof: 15_000 }),
  );
  expect((await buyer.pay(order.id)).amount).toBe(22_000);
  expect((await ok(send())).total).toBe(25_000);
});

test("an order is shipped, then delivered, with one notification at each step", async () => {
  const buyer = await server.signUp();
  const { id } = await ok(placeOrder(buyer, line(product)));
  const step = (name) =>
    staff.post(`/admin/orders/${id}/${name}`, { tracking: "DHL 123" });
  expect((await step("ship")).body.code).toBe("order_pending_payment");
  await buyer.pay(id);
  expect((await step("deliver")).body.code).toBe("order_paid");

  await Promise.all([ok(step("ship")), ok(step("ship"))]);
  expect((await buyer.post(`/orders/${id}/cancel`)).body.message).toContain(
    "déjà été expédiée",
  );
  await Promise.all([ok(step("deliver")), ok(step("deliver"))]);
  expect(await ok(buyer.get(`/orders/${id}`))).toMatchObject({
    status: "delivered",
    tracking: "DHL 123",
  });
  expect(await titlesOf(buyer)).toEqual([
    "Commande livrée",
    "Commande expédiée",
    "Commande confirmée",
  ]);
});

test("when cancelling races shipping, the order is refunded or shipped, never both", async () => {
  for (let round = 0; round < 6; round++) {
    const buyer = await server.signUp({ balance: 12_000 });
    const { id } = await paidOrder(buyer, "balance");
    const [ship, cancel] = await Promise.all([
      staff.post(`/admin/orders/${id}/ship`, { tracking: "Moto" }),
      round % 2
        ? buyer.post(`/orders/${id}/cancel`)
        : staff.post(`/admin/orders/${id}/cancel`),
    ]);
    expect([
      [200, 409, 0],
      [409, 200, 12_000],
    ]).toContainEqual([ship.status, cancel.status, await buyer.balance()]);
  }
});

test("staff page through paid orders, oldest first", async () => {
  const buyer = await server.signUp();
  const placed = [await paidOrder(buyer), await paidOrder(buyer)];
  await ok(placeOrder(buyer, line(product)));
  const ids = [];
  for (let cursor = "0"; cursor;) {
    const page = await ok(staff.get("/admin/orders", { limit: 2, cursor }));
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  }
  expect(ids.slice(-2)).toEqual(placed.map(({ id }) => id));
});

test("a deleted buyer's address stays until the parcel has arrived", async () => {
  const buyer = await server.signUp();
  const { id } = await paidOrder(buyer);
  await ok(buyer.delete("/me", { confirmation: "SUPPRIMER" }));
  await server.advance({ days: 1 });
  expect(
    (await ok(staff.post(`/admin/orders/${id}/ship`, { tracking: "Moto" })))
      .address,
  ).toEqual(TO_COCODY.address);
  await ok(staff.post(`/admin/orders/${id}/deliver`));
  await server.advance({ days: 1 });
  const [{ address, tracking, total }] = (
    await ok(staff.get("/admin/orders", { status: "delivered" }))
  ).items;
  expect([address, tracking, total]).toEqual([{}, null, 12_000]);
});
