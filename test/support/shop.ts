import { ok } from "./api-client";
import { uploadPhoto } from "./media";
import type { TestServer, TestUser } from "./test-server";

export const TO_COCODY = {
  zone: "abidjan",
  address: {
    name: "Aya Kouassi",
    phone: "+2250700000000",
    commune: "Cocody",
    quartier: "Angré 7e tranche",
    landmark: "Derrière la pharmacie, portail vert",
  },
};

/** Publishes a drop through the API, with a product at 10,000 XOF for each `{size: supply}`. */
export async function publishDrop(
  server: TestServer,
  staff: TestUser,
  supplies: Record<string, number>[],
  changes = {},
) {
  const { id } = await ok(
    staff.post("/admin/drops", {
      title: "Drop test",
      startsAt: server.clock.now(),
      ...changes,
    }),
  );
  const products = [];
  for (const [index, supply] of supplies.entries()) {
    const form = {
      name: `Pièce ${index + 1}`,
      priceXof: 10_000,
      photos: [await uploadPhoto(server, staff)],
      sizes: Object.entries(supply).map(([size, units]) => ({
        size,
        supply: units,
      })),
    };
    products.push({
      ...form,
      ...(await ok(staff.post(`/admin/drops/${id}/products`, form))),
    });
  }
  await ok(staff.put(`/admin/drops/${id}/published`, { published: true }));
  return { id, products };
}

export const line = (product, qty = 1, size = "M") => ({
  productId: product.id,
  size,
  qty,
});

export const placeOrder = (buyer: TestUser, ...items) =>
  buyer.post("/orders", { ...TO_COCODY, items });
