import { ok } from "../support/api-client";
import { expect, test } from "./support/fixtures";

async function chooseAirtime(phone, amount) {
  await phone.tap("Recharges & factures");
  await phone.type("Numéro à recharger", "07 00 00 00 00");
  await expect(phone.control("Orange")).toBeChecked();
  await phone.type("Montant", amount);
  await phone.picture("airtime");
  await phone.tap("Continuer");
}

test("acceptance check 6: failed payment", async ({ phone, server }) => {
  const user = await server.signUp();
  await phone.open("/", user);
  await chooseAirtime(phone, "1 000");
  await phone.pay("Orange Money", "Refuser");
  await phone.sees("Le paiement a été refusé");
  await phone.picture("payment-failed");
  expect((await ok(user.get("/topups"))).items).toMatchObject([
    { status: "failed", amount: 1000, receiptNo: null },
  ]);
  expect((await ok(user.get("/receipts"))).items).toEqual([]);

  await phone.tap("Réessayer");
  await phone.pay("Carte bancaire");
  await phone.sees("Paiement réussi");
  await phone.tap("Retour à l’accueil");
  await phone.picture("home");
  await phone.tap("Notifications (2)");
  await phone.picture("inbox");
  await phone.tap("Paiement échoué");
  await phone.sees("Paiement refusé");
});

test("acceptance check 7: electricity top-up", async ({ newPhone, server }) => {
  const phone = await newPhone({
    permissions: ["clipboard-read", "clipboard-write"],
  });
  const user = await server.signUp();
  await phone.open("/", user);
  await phone.tap("Recharges & factures");
  await phone.tap("Électricité");
  await phone.type("Numéro du compteur", "4200 0000 010");
  await phone.sees("Titulaire :");
  await phone.tap("5 000");
  await phone.picture("electricity");
  await phone.tap("Continuer");
  await phone.pay("Wave");
  await phone.sees("Paiement réussi");
  await phone.picture("payment-succeeded");
  await phone.tap("Voir le reçu");
  await phone.picture("receipt");

  const [{ token, receiptNo }] = (await ok(user.get("/topups"))).items;
  await phone.sees(token.match(/\d{4}/g).join(" "));
  await phone.sees("Vous aimez Somogo ?");
  await phone.tap("Plus tard");
  await phone.tap("Copier");
  expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toBe(
    token,
  );
  await phone.tap("Partager le reçu");
  expect(await phone.printedHtml()).toContain(receiptNo);
});

test("acceptance check 12: insufficient balance", async ({ phone, server }) => {
  await phone.open("/", await server.signUp());
  await chooseAirtime(phone, "27000");
  await expect(phone.control("Solde Somogo")).toBeDisabled();
  await phone.sees("41,16 €");
  await phone.picture("payment");
});

test("the balance is loaded, then pays for data and a bill", async ({
  phone,
  server,
}) => {
  await phone.open("/wallet", await server.signUp());
  await phone.sees("Aucun mouvement");
  await phone.tap("Recharger");
  await phone.tap("50 000");
  await phone.picture("load");
  await phone.tap("Continuer");
  await phone.pay("Wave");
  await phone.tap("Retour à l’accueil");

  await phone.tap("Recharges & factures");
  await phone.type("Numéro à recharger", "+225 05 00 00 00 00");
  await phone.tap("Internet");
  await phone.tap("1,5 Go");
  await phone.picture("data");
  await phone.tap("Continuer");
  await phone.pay("Solde");
  await phone.sees("Paiement réussi");
  await phone.tap("Retour à l’accueil");
  await phone.sees("49 000 FCFA");

  await phone.tap("Recharges & factures");
  await phone.tap("Autres factures");
  await phone.tap("SODECI");
  await phone.type("Référence client", "ab 12345");
  await phone.sees("À régler : 16 700 FCFA");
  await phone.picture("bill");
  await phone.tap("Continuer");
  await phone.pay("Solde");
  await phone.tap("Retour à l’accueil");
  await phone.tap("Portefeuille");
  await phone.sees("−16 700 FCFA");
  await phone.sees("32 300 FCFA");
  await phone.picture("wallet");
});

test("a payment resumes after the app is killed", async ({ phone, server }) => {
  await phone.open("/", await server.signUp());
  await chooseAirtime(phone, "1077");
  await phone.pay("Wave");
  await phone.open("/");
  await phone.sees("En attente de votre paiement");
  await phone.picture("payment-pending");
  await phone.tap("Annuler cet achat");
  await phone.sees("Opérations récentes");
});

test("a call with no answer after 15 seconds shows as in progress, and is charged once", async ({
  phone,
  server,
}) => {
  const user = await server.signUp({ balance: 5000 });
  await phone.open("/", user);
  let keys = [];
  await phone.page.route("**/api/v1/topups", (route) => {
    keys = [...keys, route.request().headers()["idempotency-key"]];
    return keys.length === 1 ? route.fetch() : route.continue();
  });
  await chooseAirtime(phone, "1000");
  await phone.sees("Opération en cours, nous vous préviendrons");
  await phone.pay("Solde");
  await phone.sees("Paiement réussi");
  expect(keys).toEqual([expect.any(String), keys[0]]);
  expect(await user.balance()).toBe(4000);
});

test("a receipt that was never opened is readable offline, days later", async ({
  phone,
  server,
}) => {
  const user = await server.signUp();
  const { id } = await ok(
    user.post("/topups", {
      kind: "electricity",
      target: "04123456784",
      amount: 5000,
    }),
  );
  const { codes } = await user.pay(id);
  await phone.open("/", user);
  await expect
    .poll(() => phone.page.evaluate(() => Object.keys(localStorage).join()))
    .toContain("/receipts");

  await phone.cutNetwork();
  await phone.page.clock.setSystemTime(Date.now() + 3 * 86_400_000);
  await phone.open("/receipts");
  await phone.sees("Hors ligne");
  await phone.tap("Électricité CIE");
  await phone.sees("Code 3 sur 3");
  await phone.sees(codes[2].match(/\d{4}/g).join(" "));
  await expect(phone.control("Refaire cette opération")).toBeDisabled();
  await phone.picture("receipt-offline");

  await phone.restoreNetwork();
  await phone.doesNotSee("Hors ligne");
  await expect(phone.control("Refaire cette opération")).toBeEnabled();
});

test("a live notification shows in the app and opens its screen", async ({
  phone,
  server,
}) => {
  const user = await server.signUp();
  const connected = phone.page
    .waitForEvent("websocket")
    .then((socket) => socket.waitForEvent("framereceived"));
  await phone.open("/", user);
  await connected;
  const { receiptNo } = await user.pay(
    (await ok(user.post("/wallet/loads", { amount: 2500 }))).id,
  );
  await phone.tap("Solde rechargé");
  await phone.sees(receiptNo);
});
