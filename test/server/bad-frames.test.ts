import { once } from "node:events";
import { expect, test } from "vitest";
import { chatEvents } from "@/contract/api/chat.contract";
import { CLOSE_UNAUTHORIZED, MAX_FRAME_BYTES } from "@/contract/socket";
import { joinChat, openInquiry } from "../support/chat";
import { loggedErrors } from "../support/logged-errors";
import { serveTests } from "../support/serve-tests";
import { openSocket } from "../support/socket-client";
import { declaredFields, wrongValues } from "../support/wrong-values";

const LONGEST = MAX_FRAME_BYTES - 200;
const server = await serveTests();
const { id, guest } = await openInquiry(server);
const message = {
  type: chatEvents.send.type,
  conversationId: id,
  text: "Bonjour",
};

test.each(declaredFields(chatEvents.send.payload).flat())(
  "a message with a wrong %s is cleaned, or refused by that name",
  async (field: string) => {
    const chat = await joinChat(server, guest, id);
    for (const value of wrongValues(field, message[field], LONGEST)) {
      const {
        type,
        code,
        fields = {},
      } = await chat.ask({ ...message, [field]: value });
      if (type !== "ack" && code !== "not_found")
        expect
          .soft(Object.keys(fields), JSON.stringify(value)?.slice(0, 60))
          .toEqual([field]);
    }
    expect(await loggedErrors(server)).toEqual([]);
  },
);

test("a frame of no known type is refused, and the socket goes on", async () => {
  const chat = await joinChat(server, guest, id);
  const frames = [
    ...["{", "null", "[]", "", Buffer.from([0xff, 0])],
    ...[...wrongValues("type", "ping", LONGEST), chatEvents.created.type].map(
      (type) => JSON.stringify({ type }),
    ),
  ];
  for (const frame of frames) {
    chat.socket.send(frame);
    await once(chat.socket, "message");
  }
  expect(chat.received("error").map(({ code }) => code)).toEqual(
    frames.map(() => "unknown_event"),
  );
  expect((await chat.say("Toujours là")).type).toBe("ack");
  expect(await loggedErrors(server)).toEqual([]);
});

test("a wrong token closes the socket", async () => {
  const { accessToken } = await guest.freshTokens();
  for (const token of wrongValues("accessToken", accessToken, LONGEST)) {
    const { closed } = await openSocket(server.url, token);
    expect(await closed).toBe(CLOSE_UNAUTHORIZED);
  }
  expect(await loggedErrors(server)).toEqual([]);
});

test("another user who has a thread's ids can neither write in it nor have a message repeated", async () => {
  await (await joinChat(server, guest, id)).say("Le code est 4471", "first");
  const other = await joinChat(server, await server.signUp(), id);
  expect(await other.say("Bonjour", "first")).toMatchObject({
    type: "error",
    code: "not_found",
  });
});
