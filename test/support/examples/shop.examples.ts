import { addDays } from "date-fns/addDays";
import { ok } from "../api-client";
import { uploadPhoto } from "../media";
import { line, placeOrder, TO_COCODY } from "../shop";
import type { TestUser } from "../test-server";
import type { Examples, Scene } from "./scene";

const TO_PARIS = {
  zone: "international",
  address: {
    name: "Aya Kouassi",
    phone: "06 12 34 56 78",
    country: "FR",
    street: "12 rue Myrha",
    postcode: "75018",
    city: "Paris",
  },
};

async function paidOrder({ server, product }: Scene) {
  const buyer = await server.signUp();
  const { id } = await ok(placeOrder(buyer, line(product)));
  await buyer.pay(id);
  return { buyer, id };
}

/** A country is in one zone at most, so its earlier zone goes. */
async function zoneForm(staff: TestUser, country: string) {
  for (const { id, countries } of (await ok(staff.get("/delivery-zones")))
    .items)
    if (countries.includes(country))
      await ok(staff.delete(`/admin/delivery-zones/${id}`));
  return { name: `Zone ${country}`, feeXof: 9000, countries: [country] };
}

const newZone = async (staff: TestUser, country: string) =>
  ok(staff.post("/admin/delivery-zones", await zoneForm(staff, country)));

const dropForm = ({ server: { clock } }: Scene) => ({
  title: "Harmattan",
  startsAt: clock.now().toISOString(),
  endsAt: addDays(clock.now(), 7).toISOString(),
});

const newDrop = (scene: Scene) =>
  ok(scene.staff.post("/admin/drops", dropForm(scene)));

export const shopExamples: Examples = {
  "GET /drops": ({ owner }) => [owner],
  "GET /products/:id": ({ owner, product }) => [owner, { id: product.id }],
  "PUT /drops/:id/reminder": ({ owner, drop }) => [
    owner,
    { id: drop.id, wanted: true },
  ],
  "GET /shopper": ({ owner }) => [owner],
  "POST /orders": ({ owner, product }) => [
    owner,
    { ...TO_COCODY, items: [line(product)] },
  ],
  async "POST /orders to go abroad"({ owner, staff, product }) {
    await newZone(staff, "FR");
    return [owner, { ...TO_PARIS, items: [line(product)] }];
  },
  "GET /orders": ({ owner }) => [owner],
  "GET /orders/:id": ({ owner, order }) => [owner, { id: order.id }],
  async "POST /orders/:id/cancel"(scene) {
    const { buyer, id } = await paidOrder(scene);
    return [buyer, { id }];
  },
  "GET /admin/orders": ({ staff }) => [staff, { status: "paid" }],
  "GET /admin/orders delivered": ({ staff }) => [
    staff,
    { status: "delivered" },
  ],
  "POST /admin/orders/:id/ship": async (scene) => [
    scene.staff,
    { id: (await paidOrder(scene)).id, tracking: "Moto 12" },
  ],
  async "POST /admin/orders/:id/deliver"(scene) {
    const { id } = await paidOrder(scene);
    await ok(
      scene.staff.post(`/admin/orders/${id}/ship`, { tracking: "Moto 12" }),
    );
    return [scene.staff, { id }];
  },
  "POST /admin/orders/:id/cancel": async (scene) => [
    scene.staff,
    { id: (await paidOrder(scene)).id },
  ],
  "GET /delivery-zones": ({ owner }) => [owner],
  "POST /admin/delivery-zones": async ({ staff }) => [
    staff,
    await zoneForm(staff, "BE"),
  ],
  "PUT /admin/delivery-zones/:id": async ({ staff }) => [
    staff,
    await newZone(staff, "CH"),
  ],
  "DELETE /admin/delivery-zones/:id": async ({ staff }) => [
    staff,
    { id: (await newZone(staff, "DE")).id },
  ],
  "GET /admin/drops": ({ staff }) => [staff],
  "GET /admin/drops/:id": ({ staff, drop }) => [staff, { id: drop.id }],
  "POST /admin/drops": (scene) => [scene.staff, dropForm(scene)],
  "PUT /admin/drops/:id": (scene) => [
    scene.staff,
    { id: scene.spareDrop.id, ...dropForm(scene) },
  ],
  "PUT /admin/drops/:id/published": ({ staff, spareDrop }) => [
    staff,
    { id: spareDrop.id, published: true },
  ],
  "DELETE /admin/drops/:id": async (scene) => [
    scene.staff,
    await newDrop(scene),
  ],
  async "POST /admin/drops/:id/products"(scene) {
    const { server, staff, product } = scene;
    return [
      staff,
      {
        ...product,
        ...(await newDrop(scene)),
        photos: [await uploadPhoto(server, staff)],
      },
    ];
  },
  "PUT /admin/products/:id": ({ staff, spareDrop }) => [
    staff,
    spareDrop.products[0],
  ],
  async "DELETE /admin/products/:id"(scene) {
    const [staff, form] =
      await shopExamples["POST /admin/drops/:id/products"](scene);
    return [
      staff,
      await ok(staff.post(`/admin/drops/${form.id}/products`, form)),
    ];
  },
};
