import { expect, test, vi } from "vitest";
import { ok, times } from "../support/api-client";
import { serveTests } from "../support/serve-tests";

const server = await serveTests();
const airtime = { kind: "airtime", target: "+2250700000000", amount: 1000 };
const electricity = {
  kind: "electricity",
  target: "42000000010",
  amount: 5000,
};

async function buy(user, request, method?) {
  const { id } = await ok(user.post("/topups", request));
  await user.pay(id, method);
  return ok(user.get(`/topups/${id}`));
}

test("electricity gives its codes in order, one a line, on a receipt that names the holder", async () => {
  const user = await server.signUp();
  const { holder } = await ok(
    user.get("/bill-account", { kind: "electricity", target: "0412 3456 784" }),
  );
  const topUp = await buy(user, {
    ...electricity,
    target: "04123456784",
    amount: "5 000",
  });
  expect(topUp).toMatchObject({
    status: "success",
    amount: 5000,
    operator: "cie",
    channel: "app",
  });
  expect(topUp.token).toMatch(/^\d{20}\n\d{20}\n\d{20}$/);

  const [receipt] = (await ok(user.get("/receipts"))).items;
  expect(receipt).toMatchObject({
    receiptNo: topUp.receiptNo,
    codes: topUp.token.split("\n"),
    method: "wave",
  });
  expect(receipt.description.lines).toContainEqual({
    label: "Titulaire",
    value: holder,
  });
});

test.each([
  ["+2250700000000", undefined, "orange"],
  ["05 00 00 00 00", undefined, "mtn"],
  ["002250100000000", undefined, "moov"],
  ["+2250700000000", "MTN", "mtn"],
])("%s with operator %s goes to %s", async (target, operator, expected) => {
  const user = await server.signUp();
  expect(
    (await ok(user.post("/topups", { ...airtime, target, operator }))).operator,
  ).toBe(expected);
});

test.each([
  [{ ...airtime, target: "+22548123456" }, "target", /10 chiffres/],
  [{ ...airtime, target: "+2252722400000" }, "target", /ligne fixe/],
  [{ ...airtime, target: "+33758123456" }, "target", /ivoirien/],
  [{ ...airtime, amount: 99 }, "amount", /100/],
  [{ ...airtime, amount: 50_001 }, "amount", /50\s000/],
  [{ ...airtime, amount: 100.5 }, "amount", /entier/],
  [{ ...electricity, amount: 999 }, "amount", /1\s000/],
  [{ ...electricity, amount: 200_001 }, "amount", /200\s000/],
  [{ ...electricity, target: "42000010000" }, "target", /ne connaît pas/],
  [{ ...airtime, kind: "data", bundleId: "mtn-750" }, "bundleId", /Orange/],
  [{ ...electricity, kind: "bill" }, "operator", /SODECI/],
])("%j is refused on its %s", async (request, field, message) => {
  const { status, body } = await (
    await server.signUp()
  ).post("/topups", request);
  expect(status).toBe(422);
  expect(body.fields[field]).toMatch(message);
});

test("a bundle costs the catalogue's price, and a bill shows what is due", async () => {
  const user = await server.signUp();
  const data = { kind: "data", target: airtime.target, bundleId: "orange-750" };
  expect(await buy(user, data)).toMatchObject({
    status: "success",
    amount: 500,
  });
  expect((await user.post("/topups", { ...data, amount: 100 })).status).toBe(
    409,
  );

  const bill = { kind: "bill", operator: "sodeci", target: "ab-12345" };
  const { amountDue } = await ok(user.get("/bill-account", bill));
  expect(await buy(user, { ...bill, amount: amountDue })).toMatchObject({
    status: "success",
    target: "AB12345",
  });
});

test.each([
  ["balance", "refunded"],
  ["wave", "refunded"],
  ["orange_money", "refunding"],
])("a refused top-up paid by %s ends %s", async (method, state) => {
  const user = await server.signUp({ balance: 2000 });
  const { id, receiptNo } = await buy(
    user,
    { ...airtime, amount: 1044 },
    method,
  );
  expect(receiptNo).toBeNull();
  expect(await ok(user.get(`/purchases/${id}`))).toMatchObject({
    state,
    endReason: "undeliverable",
  });
  expect(await user.balance()).toBe(2000);
});

test("a supplier that times out after delivering is asked, not sent to again", async () => {
  const user = await server.signUp();
  const send = vi.spyOn(server.services.topUpSupplier, "send");
  const { id } = await buy(user, { ...airtime, amount: 1055 });
  await server.advance({ minutes: 1 });
  expect((await ok(user.get(`/topups/${id}`))).status).toBe("success");
  expect(send).toHaveBeenCalledTimes(1);
  expect((await user.inbox())[1].body).toContain(
    "Opération en cours, nous vous préviendrons",
  );
});

test("a request that never reached the supplier is refunded, but only once that is sure", async () => {
  const user = await server.signUp();
  vi.spyOn(server.services.topUpSupplier, "send").mockRejectedValue(
    new Error("reset"),
  );
  const { id } = await buy(user, airtime);
  const status = async () => (await ok(user.get(`/topups/${id}`))).status;
  await server.advance({ minutes: 1 });
  expect(await status()).toBe("pending");

  const check = vi
    .spyOn(server.services.topUpSupplier, "check")
    .mockRejectedValue(new Error("down"));
  await server.advance({ hours: 1 });
  expect(await status()).toBe("pending");

  check.mockRestore();
  await server.advance({ minutes: 11 });
  expect(await status()).toBe("refunded");
});

test("a review is asked for after a success, at most once in 90 days", async () => {
  const user = await server.signUp();
  const asks = async ({ id }) =>
    (await ok(user.post(`/topups/${id}/review-prompt`))).ask;
  expect(await asks(await ok(user.post("/topups", airtime)))).toBe(false);
  const topUp = await buy(user, airtime);
  expect((await times(3, () => asks(topUp))).sort()).toEqual([
    false,
    false,
    true,
  ]);
  await server.advance({ days: 89 });
  expect(await asks(await buy(user, airtime))).toBe(false);
  await server.advance({ days: 2 });
  expect(await asks(await buy(user, airtime))).toBe(true);
});

test("a biller can be named as the refusal spells it", async () => {
  const user = await server.signUp();
  const bill = { kind: "bill", target: "123456789", amount: 5000 };
  expect((await user.post("/topups", bill)).body.message).toContain("Canal+");
  expect(
    await ok(user.post("/topups", { ...bill, operator: "Canal+" })),
  ).toMatchObject({ operator: "canal" });
});
