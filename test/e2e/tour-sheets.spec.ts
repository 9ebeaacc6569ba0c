import { ROUTES } from "../support/route-table";
import { reserveTopUp } from "../support/topups";
import { expect } from "./support/fixtures";
import { fieldsWithoutRoom, flawsOn } from "./support/flaws";
import { goTo, pictureName, SMALL, test } from "./support/tour";

/** A route, and the taps that open one of its sheets. */
const SHEETS = [
  ["(tabs)/account", "Se déconnecter"],
  ["family/index", "Ajouter un proche"],
  ["family/[id]", "Adresse de livraison"],
  ["family/requests/[id]", "Refuser"],
  ["shop/product/[id]", /^M$/, "Ajouter au panier"],
  ["stays/index", "Filtres"],
  ["stays/[id]", /3 nuits/],
  ["flights/index", "Passagers et cabine"],
  ["flights/passengers", "Détail des vols"],
  ["trips/stay/[id]", "Annuler le séjour"],
  ["messages/[id]", "Options"],
  ["settings/profile", "Pays"],
  ["settings/whatsapp", "Lier"],
  ["host/payouts", "Numéro de versement"],
  ["host/properties/[id]/calendar", "Prix habituel"],
  ["host/properties/[id]/sync", "Importer un calendrier"],
  ["(admin)/admin/drops/index", "Nouveau drop"],
  ["(admin)/admin/drops/[id]", /FCFA/],
  ["(admin)/admin/orders", /SMG-/],
  ["(admin)/admin/zones", "Union européenne"],
  ["(admin)/admin/properties/[id]", "Suspendre"],
];

test("sheets are sound on a small phone", async ({
  newPhone,
  account: { user, records },
}) => {
  const phone = await newPhone({ viewport: SMALL });
  await phone.open("/", user);
  await phone.sees("Bonjour");
  for (const [file, ...taps] of SHEETS) {
    await goTo(phone, ROUTES[file](records)[0]);
    for (const name of taps) await phone.tap(name);
    await phone.page.getByRole("dialog").waitFor();
    expect.soft(await flawsOn(phone.page), file).toEqual([]);
    await phone.picture(`sheets/${pictureName(file)}`);
    expect.soft(await fieldsWithoutRoom(phone.page), file).toEqual([]);
    await phone.tap(/^Fermer$/);
  }
});

test("Payment shows the proposed method without scrolling, and each outcome is sound", async ({
  server,
  newPhone,
}) => {
  const user = await server.signUp({ balance: 20_000 });
  const phone = await newPhone({ viewport: SMALL });
  await phone.open(`/checkout/topup/${await reserveTopUp(user)}`, user);
  await expect(
    phone.page.getByRole("radio", { name: /^Solde/, checked: true }),
  ).toBeInViewport({ ratio: 1 });

  const outcomes = [
    ["pending", "En attente de votre paiement", 2000, user.startPayment],
    ["delivered", "Paiement réussi", 3000, user.pay],
    ["refunded", "Remboursé", 1044, (id) => user.pay(id, "balance")],
    [
      "abandoned",
      "Achat annulé",
      4000,
      (id) => user.post(`/purchases/${id}/abandon`),
    ],
  ];
  for (const [name, heading, amount, settle] of outcomes) {
    const id = await reserveTopUp(user, { amount });
    await settle(id);
    await phone.open(`/checkout/topup/${id}`);
    await phone.sees(heading);
    expect.soft(await flawsOn(phone.page), name).toEqual([]);
    await phone.picture(`sheets/payment-${name}`);
  }
});

test("Back asks before dropping typed text, and not once it is saved", async ({
  server,
  phone,
}) => {
  await phone.open("/settings", await server.signUp());
  await phone.tap("Profil");
  await phone.type("Prénom et nom", "Aya Brou");
  await phone.tap(/^Retour$/);
  await phone.tap("Reprendre la saisie");
  await expect(phone.field("Prénom et nom")).toHaveValue("Aya Brou");
  await phone.tap(/^Retour$/);
  await phone.tap(/^Abandonner$/);
  await phone.sees("Aya Kouassi");

  await phone.tap("Profil");
  await phone.type("Prénom et nom", "Aya Brou");
  await phone.tap("Enregistrer");
  await phone.sees("Langue");
  await phone.sees("Aya Brou");
});
