import { expect, onTestFinished, test, vi } from "vitest";
import { forkServer } from "../bench/support/server-process";
import { historyOf, joinChat, openInquiry } from "../support/chat";
import { serveTests } from "../support/serve-tests";

const server = await serveTests();
const until = (check) => vi.waitFor(check, { timeout: 20_000, interval: 1 });

test(
  "200 messages cross two processes once and in order while both sockets keep being cut",
  { timeout: 120_000 },
  async () => {
    const secondProcess = await forkServer(server.databaseUrl);
    onTestFinished(secondProcess.stop);
    const { id, guest, host } = await openInquiry(server);
    const texts = Array.from({ length: 200 }, (_, index) => `Message ${index}`);
    const listeners = [await joinChat(secondProcess, host, id)];
    let [acknowledged, resent, caughtUp] = [0, 0, []];

    for (let round = 1; acknowledged < texts.length; round++) {
      // The sender changes process too, so a resend can race its original.
      const sender = await joinChat(
        round % 3 ? server : secondProcess,
        guest,
        id,
      );
      const batch = texts.slice(acknowledged, acknowledged + 25);
      for (const text of batch)
        sender.send({
          type: "message.send",
          conversationId: id,
          text,
          clientId: text,
        });
      await until(() =>
        expect(sender.received("ack").length).toBeGreaterThanOrEqual(
          Math.min(batch.length, 1 + (round % 7)),
        ),
      );
      sender.socket.terminate();
      acknowledged += sender.received("ack").length;
      resent += batch.length - sender.received("ack").length;

      if (round % 4 === 0 && acknowledged < 150) {
        listeners.at(-1).socket.terminate();
        listeners.push(await joinChat(secondProcess, host, id));
        caughtUp = await historyOf(host, id);
        expect(caughtUp).toEqual(texts.slice(0, caughtUp.length));
      }
    }

    await until(() =>
      expect(
        [...new Set([...caughtUp, ...listeners.at(-1).heard()])].sort(),
      ).toEqual(texts.toSorted()),
    );
    const heard = listeners.flatMap((listener) =>
      listener.received("message.new").map(({ message }) => message),
    );
    const heardInOrder = heard
      .toSorted((a, b) => a.seq - b.seq)
      .map(({ text }) => text);
    expect(heardInOrder).toEqual(
      texts.filter((text) => heardInOrder.includes(text)),
    );
    expect(await historyOf(host, id)).toEqual(texts);
    expect(resent).toBeGreaterThan(0);
  },
);
