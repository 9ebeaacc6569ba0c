import { ok } from "../support/api-client";
import { publishHome } from "../support/stays";
import { buyTopUp } from "../support/topups";
import { expect, test } from "./support/fixtures";

const lastCode = (server, to) =>
  server.outbox.list(to)[0].text.match(/\d{6}/)[0];

test("acceptance check 10: account deletion", async ({
  phone,
  newPhone,
  server,
}) => {
  const user = await server.signUp({
    identifier: "+2250710101010",
    balance: 7000,
  });
  await buyTopUp(user);
  const tablet = await newPhone();
  await tablet.open("/", await server.signUp({ identifier: user.identifier }));
  await tablet.sees("Bonjour Aya");

  await phone.open("/", user);
  await phone.tap("Compte");
  await phone.sees("Membre depuis");
  await phone.picture("account");
  await phone.tap("Réglages");
  await phone.sees("Confidentialité");
  await phone.picture("settings");
  await phone.tap("Supprimer mon compte");
  await phone.sees("Nous vous devons de l’argent");
  await phone.sees(/7\s000\sFCFA/);
  await phone.type("Saisissez SUPPRIMER", "SUPPR");
  await phone.tap("Supprimer définitivement");
  await phone.sees("Saisissez SUPPRIMER pour confirmer.");
  await phone.picture("delete");
  await phone.type("Saisissez SUPPRIMER", "SUPPRIMER");
  await phone.tap("Supprimer définitivement");

  await phone.sees("Votre compte a été supprimé");
  await phone.sees("Recevoir un code");
  await tablet.sees("Recevoir un code");
  expect(
    await phone.page.evaluate(() =>
      JSON.stringify([localStorage, sessionStorage]),
    ),
  ).not.toMatch(/account|tokens/);

  await phone.type("Numéro de mobile", user.identifier);
  await phone.tap("Recevoir un code");
  await phone.sees("Saisissez les 6 chiffres");
  await phone.type("Code à 6 chiffres", lastCode(server, user.identifier));
  await expect(phone.field("Prénom et nom")).toHaveValue("");
  await phone.type("Prénom et nom", "Aya Nouvelle");
  await phone.tap("Commencer");
  await phone.sees("Aucune activité pour le moment");
  await phone.doesNotSee(/7\s000/);
});

test("a confirmed future stay blocks deletion, and is one tap away", async ({
  phone,
  server,
}) => {
  const home = await publishHome(server, {
    title: "Case du Phare",
    city: "Sassandra",
    commune: "",
  });
  const guest = await server.signUp();
  const { id } = await home.book(guest, 10, 12);
  await phone.open("/settings/delete", guest);
  await phone.sees(/Un séjour confirmé est à venir \(Case du Phare/);
  await phone.doesNotSee("Supprimer définitivement");
  await phone.picture("delete-blocked");
  await phone.tap("Voir le séjour");
  await phone.tap("Besoin d’aide");
  await expect(phone.page).toHaveURL(new RegExp(`/help/${id}`));
});

test("Settings change the profile, e-mail, notifications and language", async ({
  newPhone,
  server,
}) => {
  const phone = await newPhone({ viewport: { width: 360, height: 640 } });
  const user = await server.signUp();
  const account = () => ok(user.get("/me"));
  await phone.open("/settings", user);

  await phone.tap("Profil");
  await phone.type("Prénom et nom", " Aya  N’Dri Kouassi ");
  await phone.picture("profile");
  await phone.tap("Enregistrer");
  await phone.sees("Aya N’Dri Kouassi");

  await phone.tap("E-mail");
  await phone.type("Adresse e-mail", "Aya.Ndri@Example.com ");
  await phone.tap("Recevoir un code");
  await phone.sees("envoyés à aya.ndri@example.com");
  await phone.picture("email-code");
  await phone.type(
    "Code à 6 chiffres",
    lastCode(server, "aya.ndri@example.com"),
  );
  await expect(phone.control("E-mail aya.ndri@example.com")).toBeVisible();

  await phone.tap("Téléphone");
  await phone.sees("Changer de numéro");
  await phone.picture("phone");
  await phone.tap("Retirer ce numéro");
  await expect(phone.page.getByRole("dialog")).toContainText(
    "qu’avec aya.ndri@example.com",
  );
  await phone.tap("Retirer ce numéro");
  await phone.sees("Ajouter un numéro");
  await phone.tap("Retour");

  await phone.tap("Notifications");
  await phone.tap("Boutique");
  await phone.tap("Messages");
  await expect(phone.control(/^Boutique/)).not.toBeChecked();
  await phone.picture("notifications");
  await phone.tap("Retour");
  await phone.sees("2 sujets en sourdine");

  await phone.tap("Vos données");
  await phone.sees("30 jours au plus");
  await phone.picture("data");
  await phone.tap("Retour");

  await phone.tap("English");
  await phone.sees("Delete my account");
  await expect.poll(account).toMatchObject({
    name: "Aya N’Dri Kouassi",
    phone: null,
    email: "aya.ndri@example.com",
    mutedTopics: ["shop", "messages"],
    language: "en",
  });
});

test("offline, an account cannot be deleted but can be signed out of", async ({
  phone,
  server,
}) => {
  await phone.open("/settings", await server.signUp());
  await phone.sees("Aya Kouassi");
  await phone.cutNetwork();
  await phone.tap("Supprimer mon compte");
  await phone.sees("Pas de connexion");
  await phone.tap("Retour");
  await phone.tap("Se déconnecter");
  await expect(phone.page.getByRole("dialog")).toContainText(
    "seront retirés de ce téléphone",
  );
  await phone.picture("sign-out-offline");
  await phone.tap("Se déconnecter");
  await phone.sees("Recevoir un code");
});
