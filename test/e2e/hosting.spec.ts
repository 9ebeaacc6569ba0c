import { SAMPLE_CALENDAR_URL } from "@/dev/server/stand-ins/calendar-site";
import { sql } from "@/server/platform/sql";
import { ok } from "../support/api-client";
import { plainPicture } from "../support/media";
import {
  icsOf,
  lastCodeSentTo,
  publishHome,
  submitHome,
} from "../support/stays";
import { dayCell, tapDays } from "./support/calendar";
import { expect, test } from "./support/fixtures";

const SMALL = { viewport: { width: 360, height: 640 } };

async function chooseFile(phone, button, name, mimeType, buffer) {
  const [chooser] = await Promise.all([
    phone.page.waitForEvent("filechooser"),
    phone.tap(button),
  ]);
  await chooser.setFiles({ name, mimeType, buffer });
}

async function givePayoutNumber(phone, server, host, number) {
  await phone.tap(/^(Ajouter mon numéro|Numéro de versement\s?Wave)/);
  await phone.type("Numéro du portefeuille", number);
  await phone.tap("Recevoir le code");
  const code = phone.page.locator("[autocomplete=one-time-code]");
  await code.waitFor();
  await code.fill(await lastCodeSentTo(server, host));
  await phone.sees(`Wave +225 ${number}`);
}

test("acceptance check 4: pending property hidden, then from the visit to the payout", async ({
  phone,
  newPhone,
  server,
}) => {
  const host = await server.signUp({ name: "Koffi Yao" });
  await phone.open("/host", host);
  await phone.picture("host-empty");
  await phone.tap("Ajouter un logement");
  await phone.tap("Envoyer pour vérification");
  await phone.sees("Ajoutez au moins une photo");
  const uploaded = phone.page.waitForResponse("**/media/photos");
  await chooseFile(
    phone,
    /^Ajouter des photos/,
    "salon.jpg",
    "image/jpeg",
    await plainPicture(900, 600).jpeg().toBuffer(),
  );
  await uploaded;
  await phone.type("Titre", "Cour des Tisserands");
  await phone.type("Prix par nuit", "20 000");
  await phone.picture("host-form");
  await phone.type("Ville", "korhogo");
  await phone.type("Adresse", "Quartier Soba, face au marché");
  await phone.page.getByTestId("drawn-map").click();
  await expect(phone.field("Position GPS")).toHaveValue(
    /^5\.3\d+, -[34]\.\d+$/,
  );
  await phone.picture("host-form-map");
  await phone.type("Position GPS", "9,458 ; -5,630");
  await phone.type("Règlement intérieur", "Pas de fête.");
  await phone.tap("Envoyer pour vérification");
  await phone.sees("En attente de vérification");
  await phone.picture("host-property");
  await phone.tap("Retour");
  await phone.sees("Cour des Tisserands");
  expect((await ok(host.get("/host/properties"))).items).toMatchObject([
    { status: "pending", draft: null },
  ]);

  const guest = await newPhone();
  await guest.open("/stays?city=Korhogo", await server.signUp());
  await guest.sees("Aucun séjour pour ces dates");

  const staff = await newPhone(SMALL);
  await staff.open("/admin/properties", await server.signUp({ role: "staff" }));
  await staff.sees("Cour des Tisserands");
  await staff.picture("admin-properties");
  await staff.tap("Cour des Tisserands");
  await staff.tap("Valider");
  await staff.picture("admin-verify");
  await staff.tap("Publier");
  await staff.sees("L’hôte a été prévenu");

  await guest.open("/stays?city=Korhogo");
  await guest.tap("Cour des Tisserands");
  await guest.tap("J’accepte");
  await guest.tap(/^Réserver · 66\s000/);
  await guest.pay();
  expect(guest.taps).toBe(4);
  await guest.sees("Paiement réussi");

  await phone.open("/host/payouts");
  await phone.sees("Programmé");
  await phone.sees("Vos versements attendent");
  await phone.picture("host-payouts");
  await givePayoutNumber(phone, server, host, "07 00 00 00 13");
  // Other specs share this server's clock, so the payout is brought forward instead.
  await server.db.run(
    sql`update payouts set check_at = ${server.clock.now()} where host_id = ${host.id}`,
  );
  await server.advance({});
  await phone.sees("Votre portefeuille l’a refusé");
  await phone.picture("host-payout-failed");
  await givePayoutNumber(phone, server, host, "07 00 00 00 14");
  await phone.tap("Réessayer");
  await phone.sees(/^Envoyé$/);
  expect((await ok(host.get("/host/payouts"))).items).toMatchObject([
    { amount: 58_200, status: "sent" },
  ]);
});

test("a draft outlives a restart, and is on the dashboard after leaving the form", async ({
  phone,
  server,
}) => {
  await phone.open("/host/properties/new", await server.signUp());
  await phone.type("Titre", "Studio à finir");
  await phone.open("/host");
  await phone.tap("Ajouter un logement");
  await expect(phone.field("Titre")).toHaveValue("Studio à finir");
  await phone.type("Prix par nuit", "15 0");
  await phone.page.getByTestId("drawn-map").click();
  await phone.tap("Retour");
  await phone.sees("Brouillon");
  await phone.tap("Studio à finir");
  await phone.tap("Modifier l’annonce");
  await expect(phone.field("Prix par nuit")).toHaveValue("15 0");
  await expect(phone.field("Position GPS")).toHaveValue(/^5\./);
  await phone.tap("Retour");
  await phone.tap("Supprimer le brouillon");
  await phone.tap("Supprimer le brouillon");
  await phone.sees("Accueillez vos premiers voyageurs");
});

test("a rejected host reads the reason and submits again", async ({
  phone,
  newPhone,
  server,
}) => {
  const host = await server.signUp();
  const { id } = await submitHome(server, host);
  const staff = await newPhone();
  await staff.open(
    `/admin/properties/${id}`,
    await server.signUp({ role: "staff" }),
  );
  await staff.tap("Refuser");
  await staff.type("Motif", "Il manque la salle d’eau.");
  await staff.tap("Refuser");
  await staff.sees("L’hôte a été prévenu");

  await phone.open("/host", host);
  await phone.sees(/Il manque la salle d’eau/);
  await phone.picture("host-dashboard");
  await phone.tap("Villa des Manguiers");
  await phone.tap("Modifier l’annonce");
  await phone.tap("Envoyer pour vérification");
  await phone.sees("En attente de vérification");
});

test("a host in Paris blocks, prices and imports nights", async ({
  newPhone,
  server,
}) => {
  const [phone, home] = [
    await newPhone(SMALL),
    await publishHome(server, { city: "Daloa" }),
  ];
  await home.book(await server.signUp(), 10, 13);
  await phone.open(`${home.path}/calendar`, home.host);
  await tapDays(phone, home.day(4), home.day(2));
  await phone.picture("host-calendar-range");
  await phone.tap("Bloquer");
  await phone.sees("Touchez une nuit");
  await tapDays(phone, home.day(3));
  await phone.tap("Débloquer");
  await phone.sees("Touchez une nuit");
  expect(await home.takenNights()).toEqual([2, 4, 10, 11, 12].map(home.day));

  await tapDays(phone, home.day(7), home.day(8));
  await phone.tap(/^Prix$/);
  await phone.type("Prix par nuit", "27 500");
  await phone.tap("Enregistrer");
  await expect(await dayCell(phone, home.day(8))).toHaveAccessibleName(
    /27\s500/,
  );

  await phone.tap("Synchronisation");
  await phone.tap("Importer un calendrier");
  await phone.type("Lien iCal", SAMPLE_CALENDAR_URL);
  await phone.picture("host-import");
  await phone.tap("Importer ce lien");
  await phone.sees(/^Conflit/);
  await phone.tap("Importer un calendrier");
  await chooseFile(
    phone,
    "Choisir un fichier",
    "export.ics",
    "text/calendar",
    Buffer.from(icsOf(home.dates(5, 7))),
  );
  await phone.sees(/Fichier · 2\snuits/);
  await phone.text(/Fichier ·/).scrollIntoViewIfNeeded();
  await phone.picture("host-sync");
  await phone.open(`${home.path}/calendar`);
  await expect(await dayCell(phone, home.day(5))).toHaveAccessibleName(
    /Importé/,
  );
  await phone.picture("host-calendar");
});
