import { sql } from "@/server/platform/sql";
import { expect, test } from "./support/fixtures";

const lastCode = (server, to) =>
  server.outbox.list(to)[0].text.match(/\d{6}/)[0];

test("acceptance check 1: optional gender", async ({ phone, server }) => {
  await phone.open();
  await phone.tap("Pays du numéro");
  await phone.picture("country-picker");
  await phone.type("Rechercher", "cote d'ivoire");
  await phone.tap(/Côte d’Ivoire/);
  await phone.type("Numéro de mobile", "48 12 34 56");
  await phone.tap("Recevoir un code");
  await phone.sees("ont maintenant 10 chiffres");
  await phone.picture("sign-in");
  await phone.type("Numéro de mobile", "07 48 12 34 56");
  await phone.tap("Recevoir un code");
  await phone.sees("+225 07 48 12 34 56");
  await phone.picture("code");
  await phone.type("Code à 6 chiffres", lastCode(server, "+2250748123456"));
  await phone.type("Prénom et nom", "Aya Kouassi");
  await phone.picture("welcome");
  await phone.tap("Commencer");

  await phone.sees("Aucune activité pour le moment");
  await phone.picture("home-empty");
  expect(
    await server.db.rows(
      sql`select name, country, gender from users where phone = '+2250748123456'`,
    ),
  ).toEqual([{ name: "Aya Kouassi", country: "CI", gender: null }]);
});

test("an English phone signs in by e-mail, and a link waits for it", async ({
  newPhone,
  server,
}) => {
  await server.signUp({ identifier: "kofi@example.com" });
  const phone = await newPhone({ locale: "en-GB" });
  await phone.open("/receipts");
  await phone.tap("E-mail");
  await phone.type("E-mail address", " Kofi@Example.com ");
  await phone.tap("Get a code");
  await phone.sees("sent to kofi@example.com");
  await phone.type("6-digit code", lastCode(server, "kofi@example.com"));
  await phone.sees("No receipts");
  await phone.tap("Back");
  await phone.sees("No activity yet");
  await expect
    .poll(() =>
      server.db.first(
        sql`select language from users where email = 'kofi@example.com'`,
      ),
    )
    .toEqual({ language: "en" });
});

test("signing out leaves nothing of the account on the phone", async ({
  phone,
  server,
}) => {
  const user = await server.signUp({ balance: 5000 });
  await phone.open("/", user);
  await phone.sees("Rechargement du solde");
  await phone.tap("Compte");
  await phone.tap("Se déconnecter");
  await phone.sees("seront retirés de ce téléphone");
  await phone.tap("Se déconnecter");
  await phone.sees("Recevoir un code");
  await expect
    .poll(() =>
      phone.page.evaluate(() => JSON.stringify([localStorage, sessionStorage])),
    )
    .not.toMatch(/account|tokens/);
});
