import { ok } from "./api-client";
import type { TestServer, TestUser } from "./test-server";

/** Buys a destination's cheapest plan. */
export async function buyEsim(user: TestUser, country = "CI", method?: string) {
  const [plan] = (await ok(user.get("/esim-plans", { country }))).items;
  const { id } = await ok(user.post("/esims", { country, planId: plan.id }));
  await user.pay(id, method);
  return ok(user.get(`/esims/${id}`));
}

/** Presses one of the eSIM's buttons on /dev, and lets the server read the change. */
export async function markEsim(server: TestServer, id: string, stage: string) {
  await fetch(`${server.url}/dev/esims/${id}`, {
    method: "POST",
    body: new URLSearchParams({ stage }),
    redirect: "manual",
  });
  await server.advance({});
}
