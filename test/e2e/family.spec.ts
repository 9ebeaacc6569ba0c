import { sql } from "@/server/platform/sql";
import { ok } from "../support/api-client";
import {
  sendTo,
  familyOf,
  METER,
  saveRelative,
  spaced,
} from "../support/family";
import { publishDrop } from "../support/shop";
import { publishHome } from "../support/stays";
import { chatWith } from "../support/whatsapp-chat";
import { expect, test } from "./support/fixtures";

test.use({ viewport: { width: 360, height: 640 } });

test("a first top-up takes 5 taps, saves its relative, and repeats in 3", async ({
  phone,
  server,
}) => {
  const payer = await server.signUp();
  await phone.open("/", payer);
  await phone.tap("Recharges & factures");
  await phone.type("Numéro à recharger", "07 12 34 56 78");
  await phone.tap("1 000");
  await phone.tap("Continuer");
  await phone.pay("Wave");
  expect(phone.taps).toBeLessThanOrEqual(5);

  await phone.tap("Voir le reçu");
  await phone.tap("Plus tard");
  await phone.picture("family-receipt");
  await phone.tap("Enregistrer ce proche");
  await phone.type("Nom", "Maman");
  await phone.tap(/^Enregistrer$/);
  await phone.sees("Proche enregistré");
  await phone.tap("Retour");
  await phone.control(/^Maman/).scrollIntoViewIfNeeded();
  await phone.picture("family-home");

  phone.taps = 0;
  await phone.tap("Maman");
  await phone.pay("Orange Money");
  expect(phone.taps).toBeLessThanOrEqual(3);
  await phone.sees("Paiement réussi");
  const sent = { target: "+2250712345678", amount: 1000, status: "success" };
  expect((await ok(payer.get("/topups"))).items).toMatchObject([sent, sent]);
});

test("first electricity takes 5 taps; its meter joins a relative, who gets the next token by SMS", async ({
  phone,
  server,
}) => {
  const payer = await server.signUp();
  const maman = await saveRelative(server, payer, { meter: null });
  await phone.open("/", payer);
  await phone.tap("Recharges & factures");
  await phone.tap("Électricité");
  await phone.type("Numéro du compteur", METER);
  await phone.tap("5 000");
  await phone.tap("Continuer");
  await phone.pay();
  expect(phone.taps).toBeLessThanOrEqual(5);

  await phone.tap("Voir le reçu");
  await phone.tap("Plus tard");
  await phone.tap("Enregistrer ce proche");
  await phone.tap("Maman");
  await phone.picture("family-save");
  await phone.tap(/^Enregistrer$/);
  await phone.sees("Proche enregistré");

  await phone.open("/topups");
  await phone.tap("Électricité");
  await phone.tap("Maman");
  await phone.sees("Maman recevra le code par SMS");
  await phone.sees("Titulaire :");
  await phone.picture("family-form");
  await phone.tap("2 000");
  await phone.tap("Continuer");
  await phone.pay();
  await phone.sees("Paiement réussi");
  const [{ token }] = (await ok(payer.get("/topups"))).items;
  await expect
    .poll(() => maman.received("sms"))
    .toEqual([expect.stringContaining(spaced(token))]);
});

test("a monthly reminder opens the filled-in payment, and one tap stops an automatic one", async ({
  phone,
  server,
}) => {
  const payer = await server.signUp({ balance: 10_000 });
  await saveRelative(server, payer);
  const { id } = await sendTo(payer, METER, 5000);
  await phone.open(`/receipts/${id}`, payer);
  await phone.tap("Plus tard");
  await phone.tap("Chaque mois");
  await phone.type("Jour du mois", "31");
  await phone.picture("family-monthly");
  await phone.tap("Activer");
  await phone.sees("Rappel le");

  await server.db.run(sql`
    update monthly_topups set next_on = current_date - 2, due_at = now() - interval '2 days' where user_id = ${payer.id}`);
  await server.advance({});
  await phone.open("/inbox");
  await phone.tap(/C’est le jour de votre recharge/);
  await phone.sees(METER);
  await phone.pay("Solde");
  await phone.tap("Voir le reçu");
  expect(await payer.balance()).toBe(5000);

  await phone.tap("Arrêter");
  await phone.tap("Chaque mois");
  await phone.tap("Payer avec mon solde");
  await phone.tap("Activer");
  await phone.sees("Paiement automatique le");
  await phone.open("/account");
  await phone.tap("Mes proches");
  await phone.picture("family-list");
  await phone.tap("Arrêter");
  await phone.doesNotSee("Paiement automatique le");
  expect((await familyOf(payer)).monthly).toEqual([]);
});

test("an invited relative asks on WhatsApp; the payer pays one request and declines another", async ({
  phone,
  server,
}) => {
  const payer = await server.signUp();
  const maman = chatWith(server);
  await phone.open("/family", payer);
  await phone.sees("Aucun proche enregistré");
  await phone.picture("family-empty");
  await phone.tap("Ajouter un proche");
  await phone.type("Nom", "Maman");
  await phone.type("Mobile ivoirien", "48 12 34 56");
  await phone.type("Compteur d’électricité", METER);
  await phone.tap("Enregistrer");
  await phone.sees("maintenant 10 chiffres");
  await phone.type("Mobile ivoirien", maman.phone);
  await phone.tap("Enregistrer");
  await phone.tap("Maman");
  await phone.picture("family-relative");
  await phone.tap("Autoriser et inviter");
  const code = await phone.text(/^SMG-/).textContent();
  await phone.picture("family-invite");
  await maman.say(code);
  await phone.sees("Autorisées");

  await maman.say("courant 5000");
  await phone.tap(/Maman demande 5/);
  await phone.sees("En attente de votre réponse");
  await phone.picture("family-request");
  await phone.tap("Payer");
  await phone.pay();
  await phone.tap("Retour à l’accueil");
  const [{ token }] = (await ok(payer.get("/topups"))).items;
  await expect.poll(() => maman.received()[0]).toContain(spaced(token));

  await maman.say("crédit 1000");
  await phone.sees("Maman demande du crédit");
  await phone.picture("family-home-request");
  await phone.tap("Maman demande du crédit");
  await phone.tap("Refuser");
  await phone.sees("Nous dirons à Maman");
  await phone.tap("Refuser");
  await phone.sees("Refusée");
  await expect.poll(() => maman.received()[0]).toContain("ne peut pas payer");

  await phone.open("/family");
  await phone.tap("Maman");
  await phone.tap("Retirer ce proche");
  await phone.sees("seront effacées");
  await phone.tap("Retirer ce proche");
  await phone.sees("Aucun proche enregistré");
});

test("Home draws its relatives from the phone, then asks for everything in one round", async ({
  phone,
  server,
}) => {
  const payer = await server.signUp();
  await sendTo(payer, (await saveRelative(server, payer)).phone, 1000);
  await saveRelative(server, payer, {
    name: "Tantie Marie-Ange de Yopougon",
    meter: null,
  });
  await phone.open("/", payer);
  await phone.sees("Refaire");

  const held = [];
  await phone.page.route("**/api/**", (route) => void held.push(route));
  await phone.open("/");
  await phone.sees("Refaire");
  await phone.page.waitForTimeout(1000);
  const firstRound = held.splice(0);
  expect(firstRound.map((route) => route.request().url()).join()).toContain(
    "/family",
  );
  await Promise.all(firstRound.map((route) => route.continue()));
  await phone.page.waitForTimeout(1000);
  expect(held.map((route) => route.request().url())).toEqual([]);

  await phone.cutNetwork();
  await expect(phone.control(/^Maman/)).toBeDisabled();
  await phone.control(/^Maman/).scrollIntoViewIfNeeded();
  await phone.picture("family-home-offline");
  await phone.open("/family");
  await phone.sees("Tantie Marie-Ange");
  await phone.picture("family-offline");
});

test("an order goes to my stay or to a relative, at the Abidjan fee", async ({
  phone,
  server,
}) => {
  const buyer = await server.signUp();
  const maman = await saveRelative(server, buyer);
  const { staff, book } = await publishHome(server);
  await book(buyer, 10, 13);
  await (
    await publishHome(server, { city: "Sassandra", commune: "" })
  ).book(buyer, 20, 22);
  const { id, products } = await publishDrop(server, staff, [{ M: 5 }]);

  await phone.open(`/family/${maman.id}`, buyer);
  await phone.tap("Adresse de livraison");
  await phone.tap("Commune");
  await phone.tap("Abobo");
  await phone.type("Quartier", "Sogefiha");
  await phone.type("Point de repère", "Face au marché");
  await phone.picture("family-address");
  await phone.tap("Enregistrer");
  await phone.sees("Sogefiha, Abobo, Abidjan");

  async function orderTo(name: RegExp) {
    await phone.open(`/shop/product/${products[0].id}`);
    await phone.tap(/^M$/);
    await phone.tap("Ajouter au panier");
    await phone.tap("Voir le panier");
    await phone.sees("Nous ne livrons pas encore aux adresses barrées");
    const choice = phone.page.getByRole("radio", { name, disabled: false });
    await choice.click();
    await expect(choice).toBeChecked();
    await phone.picture("family-checkout");
    await phone.tap("Commander");
    await phone.pay();
    await phone.sees("Paiement réussi");
    return (await ok(buyer.get("/orders"))).items[0];
  }
  const inAbidjan = { zone: "abidjan", deliveryFee: 2000, total: 12_000 };
  expect(await orderTo(/^Maman/)).toMatchObject({
    ...inAbidjan,
    address: { phone: maman.phone, commune: "Abobo" },
  });
  expect(await orderTo(/^Mon séjour/)).toMatchObject({
    ...inAbidjan,
    address: {
      name: buyer.name,
      commune: "Cocody",
      landmark: expect.stringContaining("rue des Manguiers"),
    },
  });
  await ok(staff.delete(`/admin/drops/${id}`));
});
