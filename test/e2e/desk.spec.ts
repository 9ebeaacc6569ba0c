import { sql } from "@/server/platform/sql";
import { ok } from "../support/api-client";
import { deleteAccount } from "../support/desk";
import { buyTopUp } from "../support/topups";
import { expect, test } from "./support/fixtures";

const newStaff = (server, name = "Mariam Traoré") =>
  server.signUp({ role: "staff", name });

test('"Need help?" reaches the desk, which refunds by hand and answers', async ({
  phone,
  newPhone,
  server,
}) => {
  const user = await server.signUp({ name: "Fanta Bamba" });
  const { id } = await buyTopUp(user, { amount: 5000 }, "orange_money");
  // Keeps the review prompt from covering the receipt.
  await server.db.run(
    sql`update users set last_review_prompt_at = now() where id = ${user.id}`,
  );
  await phone.open(`/receipts/${id}`, user);
  await phone.tap("Besoin d’aide");
  await phone.type(
    "Votre message",
    "J’ai payé et ma mère n’a <b>rien</b> reçu.",
  );
  await phone.picture("help-form");
  await phone.tap("Envoyer à l’équipe");
  await phone.sees("Message reçu");
  await phone.open("/");

  const desk = await newPhone({ viewport: { width: 360, height: 640 } });
  await desk.open("/admin", await newStaff(server));
  await desk.tap("Guichet");
  await desk.sees("À traiter");
  await desk.picture("desk");
  await desk.tap("Demandes d’aide");
  await desk.sees("<b>rien</b>");
  await desk.picture("desk-questions");
  await desk.tap(/Fanta Bamba/);
  await desk.sees("Téléphone du client");
  await desk.picture("desk-file");
  await desk.tap("Revérifier");
  await desk.sees("confirme avoir encaissé");
  await desk.picture("desk-payments");
  await desk.tap("Rembourser 5 000");
  await expect(desk.page.getByRole("dialog")).toContainText("n’est pas repris");
  await desk.tap("Rembourser 5 000");
  await desk.tap("Je m’en charge");
  await desk.type("Référence de l’envoi", "MP0001.1402.C77");
  await desk.picture("desk-transfer");

  const colleague = await newPhone();
  await colleague.open(
    `/admin/desk/purchases/${id}`,
    await newStaff(server, "Ali Cissé"),
  );
  await colleague.sees("Mariam Traoré s’en charge");
  await colleague.doesNotSee("Je m’en charge");

  await desk.tap("C’est envoyé");
  await desk.sees("Envoi enregistré · Mariam Traoré");
  await desk.type(
    "Votre réponse",
    "Désolés. Les 5 000 FCFA sont sur votre compte Orange Money.",
  );
  await desk.tap("Répondre");

  await phone.tap("Réponse de l’équipe Somogo");
  await phone.sees("Votre message");
  await phone.sees("sont sur votre compte Orange Money");
  await phone.sees("Remboursé");
  await phone.picture("help-answered");
});

test("staff find a stuck purchase by phone and settle it on the supplier's word", async ({
  phone,
  server,
}) => {
  const user = await server.signUp({
    identifier: "+33699887766",
    name: "Serge Yapi",
  });
  const { id } = await ok(
    user.post("/topups", {
      kind: "electricity",
      target: "42000000010",
      amount: 10_000,
    }),
  );
  await server.records("topups").set(id, { status: "pending" });
  await user.pay(id);
  await server.db.run(sql`
    update purchases set created_at = created_at - interval '1 hour', paid_at = paid_at - interval '1 hour',
      sent_at = sent_at - interval '1 hour'
    where id = ${id}`);

  await phone.open("/admin/desk", await newStaff(server));
  await phone.tap("Payés, non livrés");
  await phone.sees("Fournisseur muet");
  await phone.tap("Retour");
  await phone.type("Téléphone, e-mail, reçu, référence", "06 99 88 77 00");
  await phone.sees("Aucun achat trouvé");
  await phone.picture("desk-no-match");
  await phone.type("Téléphone, e-mail, reçu, référence", "06 99 88 77 66");
  await phone.tap(/Serge Yapi/);
  await phone.tap("J’ai joint le fournisseur");
  await phone.tap("Livré");
  await phone.type("Référence du fournisseur", "CIE-48213");
  await phone.tap("Clore le dossier");
  await phone.sees("Saisissez le code de recharge");
  await phone.picture("desk-verdict");
  await phone.type(
    "Codes de recharge, dans l’ordre",
    "1111 2222 3333 4444 5555",
  );
  await phone.tap("Clore le dossier");
  await phone.sees("Réussi");
  expect((await ok(user.get(`/topups/${id}`))).token).toBe(
    "11112222333344445555",
  );
});

test("a deleted account's balance is sent from the desk, and the books are checked", async ({
  phone,
  server,
}) => {
  await ok(
    deleteAccount(
      await server.signUp({ name: "Prisca Gnahoré", balance: 12_500 }),
    ),
  );
  const staff = await newStaff(server);
  await phone.open("/admin/desk", staff);
  await phone.tap("Comptes supprimés");
  const card = phone.page
    .locator("div")
    .filter({ hasText: "Prisca Gnahoré", has: phone.control("Je m’en charge") })
    .last();
  await card.getByRole("button").click();
  await phone.tap("Wave");
  await phone.type("Référence de l’envoi", "T_4QX7");
  await phone.picture("desk-debt");
  await phone.tap("C’est envoyé");
  await phone.doesNotSee("Prisca Gnahoré");
  await phone.picture("desk-empty");
  await phone.tap("Retour");
  await phone.tap("Contrôle des comptes");
  const miscount = (amount) =>
    server.db.run(
      sql`update users set balance_xof = ${amount} where id = ${staff.id}`,
    );
  await miscount(250);
  await phone.tap("Contrôler maintenant");
  await phone.sees("1 écart à expliquer");
  await phone.picture("desk-difference");
  await miscount(0);
  await phone.tap("Contrôler maintenant");
  await phone.sees("Les comptes sont justes");
});
