import { ok } from "./api-client";
import type { TestServer, TestUser } from "./test-server";
import { buyTopUp } from "./topups";
import { chatWith } from "./whatsapp-chat";

export const METER = "42000000010";

/** A saved relative, with their side of WhatsApp and SMS. */
export async function saveRelative(
  server: TestServer,
  payer: TestUser,
  fields = {},
  chat = chatWith(server),
) {
  const { id } = await ok(
    payer.post("/relatives", {
      name: "Maman",
      phone: chat.phone,
      meter: METER,
      ...fields,
    }),
  );
  const invite = async () =>
    (await ok(payer.post(`/relatives/${id}/invitation`))).code;
  return { ...chat, id, invite, join: async () => chat.say(await invite()) };
}

export function sendTo(
  payer: TestUser,
  target: string,
  amount: number,
  fields = {},
) {
  const kind = target.startsWith("+") ? "airtime" : "electricity";
  return buyTopUp(payer, { kind, target, amount, ...fields });
}

export const familyOf = (user: TestUser) => ok(user.get("/family"));
export const spaced = (token: string) => token.match(/\d{4}/g).join(" ");
