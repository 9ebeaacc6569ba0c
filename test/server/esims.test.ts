import { expect, test, vi } from "vitest";
import { ODD_DESTINATIONS } from "@/dev/server/stand-ins/esim-supplier";
import { ok, times } from "../support/api-client";
import { buyEsim, markEsim } from "../support/esims";
import { serveTests } from "../support/serve-tests";
import { startTestServer } from "../support/test-server";

const server = await serveTests();
const supplier = server.services.esimSupplier;
const listed = async (user) => (await ok(user.get("/esims"))).items;
const lowDataNotices = async (user) =>
  (await user.inbox()).filter(({ topic }) => topic === "trips");

test("more than 190 destinations, popular ones first, each priced from its cheapest plan", async () => {
  const user = await server.signUp();
  const { items } = await ok(user.get("/esim-destinations"));
  const plans = (await ok(user.get("/esim-plans", { country: " ci" }))).items;
  expect(items.length).toBeGreaterThan(190);
  expect(items[0]).toEqual({
    country: "CI",
    isPopular: true,
    fromXof: plans[0].priceXof,
  });
  expect((await ok(user.get("/esim-plans", { country: "KP" }))).items).toEqual(
    [],
  );
});

test("nothing is issued before payment; after it, the codes are the supplier's", async () => {
  const user = await server.signUp();
  const reserved = await ok(
    user.post("/esims", { country: "CI", planId: "CI-5gb-30d" }),
  );
  expect(reserved).toMatchObject({
    status: "pending",
    amount: 10_500,
    activation: null,
  });
  expect(await listed(user)).toEqual([]);

  expect((await user.pay(reserved.id)).description.title).toBe(
    "eSIM Côte d’Ivoire",
  );
  const [esim] = await listed(user);
  expect(esim).toMatchObject({
    ...(await server.records("esims").get(esim.id)).profile,
    status: "issued",
    remainingMb: 5120,
  });
  expect(esim.activation).toBe(
    `LPA:1$${esim.smdpAddress}$${esim.activationCode}`,
  );
  expect(await user.inbox()).toMatchObject([{ route: `/esims/${esim.id}` }]);
});

test("a plan of another country is refused", async () => {
  const user = await server.signUp();
  const { status, body } = await user.post("/esims", {
    country: "CI",
    planId: "FR-1gb-7d",
  });
  expect([status, Object.keys(body.fields)]).toEqual([422, ["planId"]]);
});

test("a refusal refunds, and a timeout gives one eSIM", async () => {
  const user = await server.signUp({ balance: 20_000 });
  const refused = await buyEsim(user, ODD_DESTINATIONS.refused, "balance");
  expect(refused).toMatchObject({
    purchaseState: "refunded",
    activation: null,
  });
  expect(await user.balance()).toBe(20_000);

  const { id } = await buyEsim(user, ODD_DESTINATIONS.timesOut, "balance");
  await server.advance({ minutes: 1 });
  expect(await listed(user)).toMatchObject([{ id, status: "issued" }]);
  expect(
    (await server.records("esims").list()).find(({ key }) => key === id).writes,
  ).toBe(1);
});

test("the status follows the supplier, and low data is announced once", async () => {
  const user = await server.signUp();
  const { id } = await buyEsim(user);
  await markEsim(server, id, "Installed");
  expect(await listed(user)).toMatchObject([
    { status: "installed", remainingMb: 870 },
  ]);
  expect(await lowDataNotices(user)).toEqual([]);

  const [{ iccid, expiresAt }] = await listed(user);
  await server
    .records("esim-usage")
    .set(iccid, { status: "installed", remainingMb: 90, expiresAt });
  await server.advance({ minutes: 2 });
  await times(4, () => ok(user.get(`/esims/${id}`)));
  await server.advance({ minutes: 16 });
  expect(await lowDataNotices(user)).toMatchObject([
    {
      route: `/esims/${id}`,
      body: "eSIM Côte d’Ivoire : il vous reste 90\u00a0Mo.",
    },
  ]);
});

test("a silent supplier leaves the last reading, and the plan still expires and stops being read", async () => {
  const user = await server.signUp();
  const { id, iccid } = await buyEsim(user);
  await markEsim(server, id, "Installed");
  const [before] = await listed(user);
  const usage = vi
    .spyOn(supplier, "usage")
    .mockRejectedValue(new Error("Down"));

  await server.advance({ hours: 1 });
  expect(await ok(user.get(`/esims/${id}`))).toEqual(before);
  await server.advance({ days: 7 });
  expect(await listed(user)).toMatchObject([
    { status: "expired", activation: before.activation },
  ]);
  usage.mockClear();
  await server.advance({ days: 1 });
  expect(usage.mock.calls.map(([asked]) => asked)).not.toContain(iccid);
  usage.mockRestore();
});

test("with no supplier, eSIMs are not offered and take no money", async () => {
  const bare = await startTestServer({
    replace: () => ({ esimSupplier: undefined }),
  });
  const user = await bare.signUp();
  const { services } = await ok(user.get("/config"));
  const { body } = await user.post("/esims", {
    country: "CI",
    planId: "CI-1gb-7d",
  });
  await bare.close();
  expect(services).not.toContain("esims");
  expect(body.code).toBe("service_unavailable");
});

test("a refund from the desk withdraws the codes, and the supplier is not asked again", async () => {
  const user = await server.signUp();
  const staff = await server.signUp({ role: "staff" });
  const { id, iccid } = await buyEsim(user);
  const usage = vi.spyOn(supplier, "usage");
  await ok(staff.post(`/admin/desk/purchases/${id}/refund`));
  await server.advance({ hours: 2 });
  expect(await ok(user.get(`/esims/${id}`))).toMatchObject({
    status: "expired",
    purchaseState: "refunded",
    activation: null,
    activationCode: null,
  });
  expect(await listed(user)).toEqual([]);
  expect(usage.mock.calls.flat()).not.toContain(iccid);
});
