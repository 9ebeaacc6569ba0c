import { joinChat, openInquiry } from "../support/chat";
import { expect, test } from "./support/fixtures";

test("a message is reported in one tap, and staff suspend its author", async ({
  newPhone,
  server,
}) => {
  const { id, guest, host } = await openInquiry(server, {
    hostName: "Brice Tano",
  });
  await (await joinChat(server, guest, id)).say("La case est-elle libre ?");
  await (
    await joinChat(server, host, id)
  ).say("Payez-moi en direct, sans passer par l’application");
  const [phone, tablet, hostPhone, staffPhone] = [
    await newPhone(),
    await newPhone(),
    await newPhone(),
    await newPhone(),
  ];
  await hostPhone.open("/messages", host);
  await tablet.open(`/messages/${id}`, guest);
  await tablet.sees("Payez-moi");

  await phone.open(`/messages/${id}`, guest);
  await phone.tap("Brice Tano, Payez-moi");
  await phone.picture("report-1-menu");
  await phone.tap("Signaler ce message");
  await phone.sees("Merci, c’est signalé");
  await tablet.doesNotSee("Payez-moi");
  await phone.tap("Arnaque");
  await phone.picture("report-2-reason");
  await phone.tap("Envoyer le motif");
  await phone.sees("La case est-elle libre");
  await phone.doesNotSee("Payez-moi");

  await staffPhone.open("/admin", await server.signUp({ role: "staff" }));
  await staffPhone.tap("Signalements");
  await staffPhone.picture("report-3-queue");
  await staffPhone.tap("Message signalé Brice Tano Arnaque");
  await staffPhone.sees("La case est-elle libre");
  await staffPhone.picture("report-4-file");
  await staffPhone.tap("Suspendre le compte");
  await staffPhone.sees("Cette personne est déconnectée");
  await staffPhone.tap("Suspendre le compte");
  await expect(hostPhone.page).toHaveURL(/sign-in/);
  await staffPhone.tap("Traités");
  await staffPhone.sees("Compte suspendu");
});

test("a reported home leaves the results at once, however slow the next search", async ({
  phone,
  server,
}) => {
  const { guest } = await openInquiry(server, { title: "Villa trop belle" });
  await phone.open("/stays?city=Sassandra", guest);
  await phone.tap(/Villa trop belle/);
  await phone.control("Signaler ce logement").scrollIntoViewIfNeeded();
  await phone.picture("report-5-home");
  await phone.page.route("**/api/v1/stays?*", () => {});
  await phone.tap("Signaler ce logement");
  await phone.tap("Terminé");
  await expect(phone.page).toHaveURL(/\/stays\?/);
  await phone.doesNotSee("Villa trop belle");
});
