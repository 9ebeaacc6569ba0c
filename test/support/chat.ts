import { randomUUID } from "node:crypto";
import { on } from "node:events";
import { sql } from "@/server/platform/sql";
import { ok } from "./api-client";
import { openSocket } from "./socket-client";
import type { TestServer, TestUser } from "./test-server";

/** A new guest's thread with a new host, about a home stored directly, as the benchmark needs a thousand. */
export async function openInquiry(
  server: TestServer,
  {
    guestName = "Aya Kouassi",
    hostName = "Koffi Brou",
    title = "Case sur la plage",
  } = {},
) {
  const guest = await server.signUp({ name: guestName });
  const host = await server.signUp({ name: hostName, role: "host" });
  const propertyId = randomUUID();
  await server.db.run(sql`
    insert into properties (id, host_id, status, submission, title, city, city_key, rules, nightly_xof, lowest_xof, highest_xof, created_at)
    values (${propertyId}, ${host.id}, 'verified', nextval('property_submissions'), ${title}, 'Sassandra', 'sassandra',
      'Pas de fête.', 20000, 20000, 20000, ${server.clock.now()})`);
  const { id } = await ok(guest.post("/conversations", { propertyId }));
  return { id, guest, host, propertyId };
}

/** A socket whose `say` sends one message and gives the frame that answers it. */
export async function joinChat(
  { url }: { url: string },
  user: TestUser,
  conversationId: string,
) {
  const client = await openSocket(url, (await user.freshTokens()).accessToken);
  async function ask(question: object) {
    const frames = on(client.socket, "message");
    client.send(question);
    for await (const [data] of frames) {
      const frame = JSON.parse(data);
      if (["ack", "error", "message.blocked"].includes(frame.type))
        return frame;
    }
  }
  return {
    ...client,
    ask,
    heard: () =>
      client.received("message.new").map(({ message }) => message.text),
    say: (text: string, clientId?: string) =>
      ask({ type: "message.send", conversationId, text, clientId }),
  };
}

/** Every page of a thread's texts, oldest first. */
export async function historyOf(user: TestUser, id: string, cursor?: string) {
  const { items, nextCursor } = await ok(
    user.get(`/conversations/${id}/messages`, {
      limit: 50,
      ...(cursor && { cursor }),
    }),
  );
  return [
    ...(nextCursor ? await historyOf(user, id, nextCursor) : []),
    ...items.map(({ text }) => text).reverse(),
  ];
}
