import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { expect, onTestFinished, test } from "vitest";
import { createSmtpMailer } from "@/server/adapters/smtp-mailer";

test("a refusal that quotes the message reaches the log without it", async () => {
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ["STARTTLS"],
    onData: async (stream, _session, answer) =>
      answer(
        Object.assign(new Error(await text(stream)), { responseCode: 554 }),
      ),
  });
  const listener = smtp.listen(0, "127.0.0.1");
  await once(listener, "listening");
  onTestFinished(() => smtp.close());

  const mailer = createSmtpMailer(
    `smtp://127.0.0.1:${listener.address().port}`,
    "bonjour@somogo.test",
  );
  await expect(
    mailer.send({ to: "awa@somogo.test", subject: "Code", text: "481516" }),
  ).rejects.toThrow(new Error("SMTP answered 554 to DATA (EMESSAGE)"));
});
