import AxeBuilder from "@axe-core/playwright";
import { addSeconds } from "date-fns/addSeconds";
import { ok } from "../support/api-client";
import { plainPicture } from "../support/media";
import { line, placeOrder, publishDrop } from "../support/shop";
import { expect, test } from "./support/fixtures";

const SMALL_PHONE = { viewport: { width: 360, height: 640 } };
const size = (phone, name) =>
  phone.page.getByRole("radio", { name, exact: true });

const confirm = (phone, hasText, name) =>
  phone.page
    .getByRole("dialog")
    .filter({ hasText })
    .getByRole("button", { name })
    .click();

async function inspect(phone, name) {
  await phone.picture(`shop-${name}`);
  const { violations } = await new AxeBuilder({ page: phone.page })
    .withTags(["wcag2a"])
    .analyze();
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual(
    [],
  );
}

async function addToCart(phone, sizeName = "M") {
  await phone.tap(new RegExp(`^${sizeName}$`));
  await phone.tap("Ajouter au panier");
}

async function returningBuyer(server) {
  const [buyer, staff] = [
    await server.signUp(),
    await server.signUp({ role: "staff" }),
  ];
  const { id, products } = await publishDrop(server, staff, [{ M: 1 }]);
  await buyer.pay((await ok(placeOrder(buyer, line(products[0])))).id);
  await ok(staff.delete(`/admin/drops/${id}`));
  return { buyer, staff };
}

test("acceptance check 2: Abidjan checkout", async ({ phone, server }) => {
  const user = await server.signUp();
  await phone.open("/", user);
  await phone.tap("Boutique");
  await phone.sees(/Fin dans \d+\sj/);
  await inspect(phone, "list");
  await phone.tap(/Hoodie Babi/);
  await expect(size(phone, "S")).toBeDisabled();
  await phone.tap(/^M$/);
  await phone.sees("Dernière pièce");
  await expect(phone.control("Quantité : un de plus")).toBeDisabled();
  await phone.sees("1 / 2");
  await inspect(phone, "product");
  await phone.tap("Image suivante");
  await phone.sees("2 / 2");
  await phone.tap("Ajouter au panier");
  await phone.picture("shop-added");
  await phone.tap("Voir le panier");

  await phone.tap("Commander");
  await phone.sees("Choisissez une commune");
  await inspect(phone, "cart-errors");
  await phone.tap("Commune");
  await phone.tap("Cocody");
  await phone.type("Quartier", "Angré 7e tranche");
  await phone.type("Point de repère", "Derrière la pharmacie");
  await phone.sees(/^2\s000\sFCFA$/);
  await phone.tap("Commander · 27 000");
  await phone.sees(/1[45] min \d\d s/);
  await phone.picture("shop-payment");
  await phone.pay("Wave");
  await phone.sees("Paiement réussi");
  expect((await ok(user.get("/orders"))).items).toMatchObject([
    { status: "paid", deliveryFee: 2000, total: 27_000 },
  ]);

  await phone.tap("Retour à l’accueil");
  await phone.tap("Boutique");
  await phone.tap(/FCFA Hoodie Babi/);
  await phone.sees("Épuisé en S, M");
  await expect(size(phone, "M")).toBeDisabled();
  await phone.tap(/^Panier$/);
  await phone.sees("Votre panier est vide");
  await phone.picture("shop-cart-empty");
});

test("a returning buyer pays in 7 taps, keeps the cart through a refusal, and cancels for a refund", async ({
  newPhone,
  server,
}) => {
  const phone = await newPhone(SMALL_PHONE);
  const { buyer } = await returningBuyer(server);
  await phone.open("/", buyer);
  await phone.tap("Boutique");
  await phone.tap(/T-shirt Lagune/);
  await phone.picture("shop-product-small");
  await addToCart(phone);
  await phone.tap("Voir le panier");
  await phone.sees("Angré 7e tranche");
  await phone.picture("shop-cart-small");
  await phone.tap("Commander");
  await phone.tap(/^Payer\s\d/);
  expect(phone.taps).toBe(7);
  await phone.page.getByRole("button", { name: "Refuser" }).click();
  await phone.sees("Le paiement a été refusé");

  await phone.open("/shop/cart");
  await phone.tap("Commander · 17 000");
  await phone.pay("Carte bancaire");
  await phone.tap("Voir la commande");
  await phone.sees("En préparation");
  await inspect(phone, "order-small");
  await phone.tap("Annuler la commande");
  await confirm(phone, "seront remboursés", "Annuler la commande");
  await phone.sees("Remboursement effectué");
  await phone.picture("shop-cancelled-small");
  await phone.open("/orders");
  await phone.sees("Annulée");
  await phone.picture("shop-orders-small");
});

test("a line that sells out in the cart is named, and the rest is bought", async ({
  phone,
  server,
}) => {
  const { buyer, staff } = await returningBuyer(server);
  const { id, products } = await publishDrop(
    server,
    staff,
    [
      { M: 1, L: 1 },
      { M: 9, L: 9 },
    ],
    { endsAt: addSeconds(server.clock.now(), 3600) },
  );
  await phone.open("/shop", buyer);
  await phone.tap(/Pièce 1/);
  await addToCart(phone);
  await phone.tap("Continuer mes achats");
  await phone.tap(/Pièce 2/);
  await phone.tap("Quantité : un de plus");
  await addToCart(phone);
  await phone.sees("limite de 3 articles");
  const fresh = phone.page.waitForResponse("**/drops");
  await phone.tap("Voir le panier");
  await fresh;

  await ok(placeOrder(await server.signUp(), line(products[0])));
  await phone.tap("Commander · 32 000");
  await phone.sees("la taille M est épuisée");
  await phone.sees(/^Épuisé$/);
  await phone.picture("shop-cart-sold-out");
  await phone.tap("Commander · 22 000");
  await phone.sees("2 × Pièce 2 (M)");

  // Paid while the app is closed: the cart still empties.
  await phone.open("/shop");
  await phone.sees("À payer");
  await phone.sees("Pièce 2");
  await phone.cutNetwork();
  await phone.picture("shop-offline");
  await phone.tap("Panier (2)");
  await expect(phone.control(/^Commander/)).toBeDisabled();
  await buyer.pay((await ok(buyer.get("/orders"))).items[0].id);
  await phone.restoreNetwork();
  await phone.open("/shop/cart");
  await phone.sees("Votre panier est vide");
  await ok(staff.delete(`/admin/drops/${id}`));
});

test("a drop opens on screen on the server's time, and reminds", async ({
  phone,
  server,
}) => {
  const staff = await server.signUp({ role: "staff" });
  const opensIn = (seconds) => ({
    title: "Minuit",
    startsAt: addSeconds(server.clock.now(), seconds),
  });
  const { id, products } = await publishDrop(
    server,
    staff,
    [{ M: 1 }],
    opensIn(600),
  );
  await phone.page.clock.setSystemTime(addSeconds(new Date(), 7200));
  await phone.open(`/shop/product/${products[0].id}`, await server.signUp());
  await phone.sees(/Ouverture dans 00:09:/);
  await phone.tap("Me prévenir");
  await phone.sees("Rappel activé");

  await ok(staff.put(`/admin/drops/${id}`, opensIn(12)));
  await phone.page.reload();
  await phone.sees(/Ouverture dans 00:00:/);
  await phone.picture("shop-upcoming");
  await expect(phone.control("Ajouter au panier")).toBeEnabled();
  await phone.sees("Le drop est ouvert");
  await ok(staff.delete(`/admin/drops/${id}`));
});

test("staff publish a drop with a photo, a customer buys from abroad, and staff ship it", async ({
  phone,
  newPhone,
  server,
}) => {
  const admin = await newPhone(SMALL_PHONE);
  await admin.open("/admin", await server.signUp({ role: "staff" }));
  await admin.tap("Zones de livraison");
  await admin.tap("Nouvelle zone");
  await admin.type("Nom", "Maghreb");
  await admin.type("Frais de livraison", "9 500");
  await admin.tap("Ajouter un pays");
  await admin.type("Rechercher", "maroc");
  await admin.tap(/Maroc/);
  await admin.picture("shop-admin-zone");
  await admin.tap("Enregistrer");
  await admin.sees(/^9\s500\sFCFA$/);
  await admin.picture("shop-admin-zones");
  await admin.tap("Retour");

  await admin.tap("Drops");
  await admin.picture("shop-admin-drops");
  await admin.tap("Nouveau drop");
  await admin.type("Titre", "Saison des pluies");
  await inspect(admin, "admin-drop-sheet");
  await admin.tap("Fermer");
  await admin.tap("Reprendre la saisie");
  await admin.tap("Enregistrer");
  await admin.tap("Ajouter un article");
  await admin.page.route(
    "**/media/photos",
    (route) => route.fulfill({ status: 504 }),
    { times: 1 },
  );
  const chooser = admin.page.waitForEvent("filechooser");
  await admin.tap("Ajouter des photos");
  await (
    await chooser
  ).setFiles({
    name: "veste.png",
    mimeType: "image/png",
    buffer: await plainPicture(1500, 2000).png().toBuffer(),
  });
  await admin.sees("L’envoi a échoué");
  await inspect(admin, "admin-upload");
  await admin.tap("Photo 1 : renvoyer");
  await admin.sees(/^Couverture$/);
  await admin.type("Nom", "Coupe-vent Orage");
  await admin.type("Prix", "30 000");
  await admin.tap("Retirer la taille S");
  await admin.type("Quantité M", "4");
  await admin.type("Quantité L", "2");
  await admin.picture("shop-admin-product");
  await admin.tap("Enregistrer");
  await admin.sees("0 sur 6");
  await admin.tap("Publier");
  await admin.sees("Retirer de la boutique");
  await inspect(admin, "admin-drop");

  await phone.open("/shop", await server.signUp());
  const tile = phone.control(/Coupe-vent Orage/);
  await expect(tile.locator("img")).toHaveJSProperty("naturalWidth", 360);
  await tile.click();
  await addToCart(phone, "L");
  await phone.tap("Voir le panier");
  await phone.tap("International");
  await phone.tap("Pays");
  await phone.type("Rechercher", "maroc");
  await phone.tap(/Maroc/);
  await phone.type("Adresse", "8 rue d’Agadir");
  await phone.page.reload();
  await phone.type("Ville", "Casablanca");
  await phone.type("Téléphone du destinataire", "06 50 12 34 56");
  await phone.picture("shop-cart-abroad");
  await phone.tap("Commander · 39 500");
  await phone.pay("Carte bancaire");
  await phone.tap("Voir la commande");

  await admin.open("/admin/orders");
  await admin.sees("Casablanca");
  await admin.picture("shop-admin-orders");
  await admin.tap("1 × Coupe-vent Orage (L)");
  await admin.sees("8 rue d’Agadir");
  await admin.type("Suivi du colis", "DHL 4471 2290");
  await admin.picture("shop-admin-ship");
  await admin.tap("Marquer comme expédiée");
  await phone.sees("Commande expédiée");
  await phone.sees(/^DHL 4471 2290$/);
  await phone.picture("shop-order-shipped");
  await admin.tap("En route");
  await admin.tap("1 × Coupe-vent Orage (L)");
  await admin.picture("shop-admin-deliver");
  await admin.tap("Marquer comme livrée");
  await confirm(admin, "Le client sera prévenu", "Marquer comme livrée");
  await phone.sees("Commande livrée");
  await phone.open("/admin/drops");
  await phone.page.waitForURL(`${server.url}/`);
});
