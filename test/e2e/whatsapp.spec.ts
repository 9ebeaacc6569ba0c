import { ok } from "../support/api-client";
import { chatWith, linkIn } from "../support/whatsapp-chat";
import { expect, test } from "./support/fixtures";

test("acceptance check 11: WhatsApp top-up", async ({
  phone,
  newPhone,
  server,
}) => {
  const user = await server.signUp();
  const chat = chatWith(server);
  await phone.open("/settings/whatsapp", user);
  await phone.sees("Rechargez en un message");
  await phone.picture("whatsapp");
  await phone.tap("Lier mon WhatsApp");
  const code = await phone.text(/^SMG-/).textContent();
  await phone.picture("whatsapp-code");
  await chat.say(code);
  await phone.sees("WhatsApp lié");
  await phone.picture("whatsapp-linked");

  const browser = await newPhone({ javaScriptEnabled: false });
  await browser.page.goto(linkIn(await chat.say("recharge 0700000000 500")));
  await browser.sees("+225 07 00 00 00 00");
  await browser.picture("whatsapp-page");
  await browser.tap("Orange Money");
  await browser.tap("Payer");
  await browser.sees("Recharge envoyée");
  await browser.picture("whatsapp-page-paid");

  const { items } = await ok(user.get("/topups"));
  expect(items).toMatchObject([
    {
      channel: "whatsapp",
      status: "success",
      target: "+2250700000000",
      amount: 500,
    },
  ]);
  await expect.poll(() => chat.received()[0]).toContain(items[0].receiptNo);

  await phone.tap("Délier");
  await phone.sees("Vos reçus restent");
  await phone.tap("Délier");
  await phone.sees("Lier mon WhatsApp");
  expect(linkIn(await chat.say("recharge 0700000000 500"))).toBeUndefined();
});

test("the development page's chat box buys a bundle", async ({
  phone,
  server,
}) => {
  const chat = chatWith(server);
  await chat.linkTo(await server.signUp());
  await phone.open("/dev");
  const form = phone.page.locator("form", { hasText: "Send on WhatsApp" });
  await form.getByLabel("From").fill(chat.phone);
  await form.getByLabel("Message").fill("internet 05 00 00 00 00");
  await phone.tap("Send on WhatsApp");
  await phone.tap("1,5 Go");
  await phone.picture("whatsapp-dev");
  await phone.tap("Payer");
  await phone.tap("Wave");
  await phone.tap("Payer");
  await phone.sees("Recharge envoyée");
  await phone.sees("Forfait internet MTN");
});
