import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { ok } from "../support/api-client";
import { uploadPhoto } from "../support/media";
import { serveTests } from "../support/serve-tests";
import { inDays, LISTING, publishHome, submitHome } from "../support/stays";

const server = await serveTests();
const [guest, staff] = [
  await server.signUp(),
  await server.signUp({ role: "staff" }),
];
const search = (query) =>
  guest.get("/stays", {
    checkIn: inDays(server, 10),
    checkOut: inDays(server, 13),
    ...query,
  });
const found = async (query) =>
  (await ok(search(query))).items.map(({ id }) => id);
const verify = (id, by = staff, more = {}) =>
  by.post(`/admin/properties/${id}/verify`, {
    visitedOn: inDays(server, -1),
    ...more,
  });

async function allPages(query) {
  const ids = [];
  for (let cursor; cursor !== null;) {
    const page = await ok(
      search({ ...query, limit: 2, ...(cursor && { cursor }) }),
    );
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  }
  return ids;
}

test("a home is in search only while it is verified, and its host hears each verdict", async () => {
  const host = await server.signUp();
  const { id, status } = await submitHome(server, host, {
    city: "san pedro",
    commune: "",
  });
  expect([status, (await ok(host.get("/me"))).role]).toEqual([
    "pending",
    "host",
  ]);
  expect(await found({ city: "San-Pédro" })).toEqual([]);
  expect((await guest.get(`/stays/${id}`)).status).toBe(404);
  expect((await ok(staff.get("/admin/properties"))).items).toMatchObject([
    { id, address: LISTING.address, hostContact: host.identifier },
  ]);

  await ok(
    staff.post(`/admin/properties/${id}/reject`, { reason: "Photos floues" }),
  );
  expect((await ok(host.get("/host/properties"))).items).toMatchObject([
    { status: "rejected", statusReason: "Photos floues" },
  ]);
  await submitHome(server, host, { city: "San Pedro" }, id);
  await ok(verify(id));
  for (const city of ["San-Pédro", "  SAN  PEDRO ", "sanpedro"])
    expect(await found({ city })).toEqual([id]);

  await ok(
    staff.post(`/admin/properties/${id}/suspend`, { reason: "Plaintes" }),
  );
  expect(await found({ city: "San-Pédro" })).toEqual([]);
  expect((await host.inbox()).map(({ title }) => title)).toEqual([
    "Logement suspendu",
    "Logement vérifié",
    "Logement refusé",
  ]);
});

test("staff verify neither their own home, nor a future visit, nor a listing that has changed", async () => {
  const owner = await server.signUp({ role: "staff" });
  const { id, submission } = await submitHome(server, owner);
  expect((await ok(owner.get("/me"))).role).toBe("staff");
  expect((await verify(id, owner)).status).toBe(403);
  expect(
    (await verify(id, staff, { visitedOn: inDays(server, 2) })).status,
  ).toBe(422);
  await submitHome(server, owner, { title: "Autre chose" }, id);
  expect((await verify(id, staff, { submission })).body.code).toBe(
    "property_changed",
  );
});

test("a draft is kept as typed, with its photos, and is its host's alone", async () => {
  const [host, id] = [await server.signUp(), randomUUID()];
  const draft = {
    title: "À finir",
    nightlyXof: "20 0",
    pin: "5.3",
    media: [await uploadPhoto(server, host)],
  };
  await ok(host.put(`/host/properties/${id}/draft`, draft));
  await server.advance({ days: 2 });
  expect(await ok(host.get(`/host/properties/${id}`))).toMatchObject({
    status: "draft",
    draft,
  });
  expect((await fetch(server.url + draft.media[0].url)).status).toBe(200);
  expect(
    (await guest.put(`/host/properties/${id}/draft`, { title: "Volé" })).status,
  ).toBe(404);
  expect((await ok(guest.get("/me"))).role).toBe("customer");
  expect((await verify(id)).status).toBe(404);
  await ok(host.delete(`/host/properties/${id}/draft`));
  expect((await ok(host.get("/host/properties"))).items).toEqual([]);
});

test("a draft leaves a verified home as it is, and submitting it sets pending", async () => {
  const { id, host, path } = await publishHome(server);
  await ok(host.put(`${path}/draft`, { title: "Palais" }));
  await server.advance({ days: 2 });
  const { title, media } = await ok(guest.get(`/stays/${id}`));
  expect([title, (await fetch(server.url + media[0].url)).status]).toEqual([
    LISTING.title,
    200,
  ]);
  expect(await submitHome(server, host, { title: "Palais" }, id)).toMatchObject(
    { status: "pending", draft: null },
  );
  expect((await guest.get(`/stays/${id}`)).status).toBe(404);
});

test("a bad listing names each field", async () => {
  const { body } = await guest.put(`/host/properties/${randomUUID()}`, {
    ...LISTING,
    title: " ",
    city: "?",
    media: [],
    pin: "48.85, 2.35",
    nightlyXof: "20,5",
    tourUrl: "http://tour.example",
  });
  expect(Object.keys(body.fields).sort()).toEqual([
    "city",
    "media",
    "nightlyXof",
    "pin",
    "title",
    "tourUrl",
  ]);
});

test("search filters by guests, commune, amenities and the price of those very nights", async () => {
  const place = { city: "Abidjan", commune: "port bouet" };
  const small = await publishHome(server, {
    ...place,
    capacity: 2,
    nightlyXof: "10 000",
    amenities: ["wifi"],
  });
  const large = await publishHome(server, {
    ...place,
    capacity: 6,
    nightlyXof: 50_000,
    amenities: ["pool", "wifi"],
  });
  const there = { city: "abidjan", commune: "Port-Bouët" };
  expect(await found({ city: "PORT BOUET" })).toEqual([small.id, large.id]);
  expect(await found({ ...there, guests: 3 })).toEqual([large.id]);
  expect(await found({ ...there, amenities: "wifi, Pool" })).toEqual([
    large.id,
  ]);
  expect(await found({ ...there, maxPrice: "30 000" })).toEqual([small.id]);

  await ok(large.change(10, 11, { priceXof: 20_000 }));
  await ok(small.change(12, 13, { priceXof: 100_000 }));
  expect(
    (await ok(search({ ...there, maxPrice: 30_000 }))).items,
  ).toMatchObject([{ id: large.id, total: 99_000 }]);
  expect(
    (await ok(search({ ...there, minPrice: 30_001 }))).items,
  ).toMatchObject([{ id: small.id, total: 132_000 }]);
  expect((await ok(small.reserve(guest, 10, 13))).total).toBe(132_000);
});

test("pages give each home once, by price or by distance, even when they tie", async () => {
  const ids = [];
  for (const [nightlyXof, pin] of [
    [9000, "7.60, -7.55"],
    [8000, "7.41, -7.55"],
    [8000, "7.41, -7.55"],
    [8000, "7.41, -7.55"],
    [7000, "7.45, -7.55"],
  ])
    ids.push(
      (await publishHome(server, { city: "Man", commune: "", nightlyXof, pin }))
        .id,
    );
  expect(await allPages({ city: "Man" })).toEqual(
    [4, 1, 2, 3, 0].map((index) => ids[index]),
  );
  expect(await allPages({ near: "7.413,-7.554" })).toEqual(
    [1, 2, 3, 4, 0].map((index) => ids[index]),
  );
  expect(
    (await ok(search({ near: "7.413,-7.554" }))).items.at(-1).distanceKm,
  ).toBeCloseTo(20.8, 0);
  expect(await found({ near: "48.85,2.35" })).toEqual([]);
});

test("a bad search says what is wrong", async () => {
  const refused = async (query) =>
    Object.keys((await search({ city: "Man", ...query })).body.fields);
  expect(await refused({ checkIn: inDays(server, -1) })).toEqual(["checkIn"]);
  expect(await refused({ checkIn: "2027-02-31" })).toEqual(["checkIn"]);
  expect(await refused({ checkOut: inDays(server, 10) })).toEqual(["checkOut"]);
  expect(await refused({ minPrice: 9000, maxPrice: 8000 })).toEqual([
    "maxPrice",
  ]);
  expect(
    (await search({ city: "Man", checkOut: inDays(server, 101) })).body.message,
  ).toContain("90 nuits");
  expect((await search({})).body.fields).toHaveProperty("city");
});
