import { once } from "node:events";
import { text } from "node:stream/consumers";
import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";
import { expect, onTestFinished, test } from "vitest";
import { createSmtpMailer } from "@/server/adapters/smtp-mailer";

/** `receive` gets each raw message, and may give a refusal. */
async function mailerTo(receive: (raw: string) => Error | undefined) {
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ["STARTTLS"],
    onData: async (stream, _session, answer) =>
      answer(receive(await text(stream))),
  });
  const listener = smtp.listen(0, "127.0.0.1");
  await once(listener, "listening");
  onTestFinished(() => smtp.close());
  return createSmtpMailer(
    `smtp://127.0.0.1:${listener.address().port}`,
    "bonjour@somogo.test",
  );
}

test("a refusal that quotes the message reaches the log without it", async () => {
  const mailer = await mailerTo((raw) =>
    Object.assign(new Error(raw), { responseCode: 554 }),
  );
  await expect(
    mailer.send({ to: "awa@somogo.test", subject: "Code", text: "481516" }),
  ).rejects.toThrow(new Error("SMTP answered 554 to DATA (EMESSAGE)"));
});

test("markup and header lines stay text", async () => {
  const received: string[] = [];
  const mailer = await mailerTo((raw) => void received.push(raw));
  const words = "Awa\nContent-Type: text/html\n\n<b>Koné</b>\n.\n";
  await mailer.send({ to: "awa@somogo.test", subject: words, text: words });
  const mail = await PostalMime.parse(received[0]);
  expect([mail.text, mail.html]).toEqual([words, undefined]);
  expect(mail.subject).toContain("<b>Koné</b>");
});
