import { ok } from "./api-client";
import type { TestUser } from "./test-server";

const AIRTIME = { kind: "airtime", target: "+2250700000000", amount: 1000 };

export const reserveTopUp = async (user: TestUser, changes = {}) =>
  (await ok(user.post("/topups", { ...AIRTIME, ...changes }))).id;

/** Gives the purchase. */
export const buyTopUp = async (user: TestUser, changes = {}, method?: string) =>
  user.pay(await reserveTopUp(user, changes), method);
