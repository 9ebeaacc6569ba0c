import { ok } from "../support/api-client";
import { historyOf, joinChat, openInquiry } from "../support/chat";
import { expect, test } from "./support/fixtures";

async function write(phone, text) {
  await phone.type("Votre message", text);
  await phone.tap("Envoyer");
}

/** Stands between the app and the server's socket, so that a test can lose frames or cut the line. */
async function interceptSocket({ page }) {
  const line = { isUp: true, losesAnswers: false, cut: async () => {} };
  await page.routeWebSocket(/socket$/, (app) => {
    if (!line.isUp) return app.close();
    const server = app.connectToServer();
    server.onMessage((frame) => line.losesAnswers || app.send(frame));
    line.cut = () => app.close();
  });
  return line;
}

test("acceptance check 5: blocking", async ({ newPhone, server }) => {
  const { id, guest, host, propertyId } = await openInquiry(server);
  const [guestPhone, hostPhone] = [
    await newPhone(),
    await newPhone({ viewport: { width: 360, height: 640 } }),
  ];
  await hostPhone.open("/messages", host);
  await hostPhone.sees("Aucun message");
  await guestPhone.open(`/stays/${propertyId}`, guest);
  await guestPhone.tap("Écrire à l’hôte");
  await guestPhone.sees("Écrivez à Koffi Brou");
  await guestPhone.picture("chat-1-empty");
  await write(guestPhone, "Bonjour, peut-on arriver après minuit ?");

  await expect(
    hostPhone.page.getByRole("tab", { name: "1 Messages" }),
  ).toBeVisible();
  await hostPhone.picture("chat-2-list");
  await hostPhone.page.getByRole("alert").getByText("Aya Kouassi").click();
  await write(hostPhone, "Oui, le gardien vous ouvrira.\nBon vol !");
  await guestPhone.sees("le gardien vous ouvrira");
  await guestPhone.tap("Options de la conversation");
  await guestPhone.picture("chat-3-menu");
  await guestPhone.tap("Bloquer");
  await guestPhone.sees("Vous avez bloqué Koffi Brou");

  await write(hostPhone, "Vous êtes toujours là ?");
  await expect(hostPhone.control(/toujours là.*Envoyé/)).toBeVisible();
  await hostPhone.type(
    "Votre message",
    "Un brouillon assez long pour tenir sur plusieurs lignes",
  );
  await hostPhone.picture("chat-4-thread");
  await guestPhone.open("/messages");
  await guestPhone.sees("Aucun message");

  await guestPhone.open("/settings/blocked");
  await guestPhone.sees("Koffi Brou");
  await guestPhone.picture("chat-5-blocked");
  await guestPhone.tap("Débloquer");
  await guestPhone.sees("Vous n’avez bloqué personne");
  await guestPhone.open(`/messages/${id}`);
  await guestPhone.sees("le gardien vous ouvrira");
  await guestPhone.doesNotSee("toujours là");
});

test("messages survive a lost ack, a dead socket and a restart, and missed ones are fetched", async ({
  phone,
  server,
}) => {
  const { id, guest, host } = await openInquiry(server);
  const line = await interceptSocket(phone);
  await phone.open(`/messages/${id}`, guest);
  await write(phone, "Premier");
  await phone.sees("Envoyé");
  line.losesAnswers = true;
  await write(phone, "Deuxième");
  await phone.sees("Envoi…");
  await expect.poll(() => historyOf(host, id)).toHaveLength(2);

  line.isUp = false;
  await line.cut();
  await write(phone, "Troisième");
  await phone.type("Votre message", "Brouillon");
  await phone.open(`/messages/${id}`);
  await phone.sees("Troisième");
  await expect(phone.field("Votre message")).toHaveValue("Brouillon");
  await phone.cutNetwork();
  await phone.sees("Pas encore envoyé");
  await expect(phone.control(/^Envoyer$/)).toBeDisabled();
  await phone.picture("chat-6-offline");

  await (await joinChat(server, host, id)).say("Manqué");
  Object.assign(line, { isUp: true, losesAnswers: false });
  await phone.restoreNetwork();
  await phone.sees("Manqué");
  await expect
    .poll(() => historyOf(host, id))
    .toEqual(["Premier", "Deuxième", "Manqué", "Troisième"]);
  await expect(phone.text(/^(Premier|Deuxième|Troisième)$/)).toHaveCount(3);
});

test("an overlong text is kept, and a refused message can be sent again", async ({
  phone,
  server,
}) => {
  const { id, guest, host } = await openInquiry(server);
  const staff = await server.signUp({ role: "staff" });
  await phone.open(`/messages/${id}`, guest);
  await phone.type("Votre message", "a ".repeat(1200));
  await phone.sees("Message trop long");
  await expect(phone.control(/^Envoyer$/)).toBeDisabled();

  const report = await ok(
    staff.post("/reports", { targetType: "user", targetId: host.id }),
  );
  await ok(
    staff.post(`/admin/reports/${report.id}/resolve`, {
      resolution: "suspended",
    }),
  );
  await write(phone, "Allô");
  await phone.sees(
    "Non envoyé. Cette personne ne peut plus recevoir de messages.",
  );
  await phone.picture("chat-7-failed");
  await ok(staff.post(`/admin/users/${host.id}/reinstate`));
  await phone.tap("Réessayer");
  await expect(phone.control(/Allô.*Envoyé/)).toBeVisible();
  expect(await historyOf(guest, id)).toEqual(["Allô"]);
});

test("200 messages show once and in order on a screen whose socket keeps being cut", async ({
  phone,
  server,
}) => {
  const { id, guest, host } = await openInquiry(server);
  const line = await interceptSocket(phone);
  const { say } = await joinChat(server, host, id);
  const texts = Array.from({ length: 200 }, (_, index) => `Numéro ${index}.`);
  await phone.open(`/messages/${id}`, guest);
  for (const [index, text] of texts.entries()) {
    await say(text);
    if (index % 40 === 0) await phone.sees(text);
    if (index % 40 === 5) await line.cut();
  }
  await phone.sees(texts.at(-1));

  const seen = [];
  await phone.text(texts.at(-1)).hover();
  await expect
    .poll(
      async () => {
        const drawn = await phone.page
          .getByRole("main")
          .getByText(/^Numéro/)
          .allTextContents();
        seen.push(...drawn.filter((text) => !seen.includes(text)));
        await phone.page.mouse.wheel(0, -600);
        return seen;
      },
      { intervals: [100], timeout: 60_000 },
    )
    .toEqual(texts.toReversed());
});
