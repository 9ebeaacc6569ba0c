import jsQR from "jsqr";
import sharp from "sharp";
import { ODD_DESTINATIONS } from "@/dev/server/stand-ins/esim-supplier";
import { ok } from "../support/api-client";
import { buyEsim, markEsim } from "../support/esims";
import { expect, test } from "./support/fixtures";

async function scanScreen({ page }) {
  const { data, info } = await sharp(await page.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height, {
    inversionAttempts: "dontInvert",
  })?.data;
}

async function expectCodes(phone, { activation, activationCode }) {
  await phone.sees(activationCode);
  await expect.poll(() => scanScreen(phone)).toBe(activation);
}

async function untilSaved({ page }, { activationCode }) {
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain(activationCode);
  await page.waitForLoadState("networkidle");
}

test("acceptance check 8: an eSIM bought in five taps shows offline", async ({
  newPhone,
  server,
}) => {
  const phone = await newPhone({
    permissions: ["clipboard-read", "clipboard-write"],
  });
  const user = await server.signUp();
  await phone.open("/", user);
  await phone.tap("eSIM");
  await phone.sees("Destinations populaires");
  await phone.picture("esim-store");
  await phone.type("Où partez-vous ?", "senegl");
  await phone.doesNotSee("Côte d’Ivoire");
  await phone.tap("Sénégal");
  await phone.tap("5 Go");
  await phone.sees("*#06#");
  await phone.picture("esim-plans");
  await phone.tap("Téléphone compatible");
  await phone.pay();
  expect(phone.taps).toBe(5);
  await phone.sees("Paiement réussi");
  const [esim] = (await ok(user.get("/esims"))).items;
  expect(esim).toMatchObject({ country: "SN", dataGb: 5, days: 30 });
  await untilSaved(phone, esim);
  await phone.tap("Retour à l’accueil");

  await phone.page.context().setOffline(true);
  await phone.tap("Compte");
  await phone.tap("Mes eSIM");
  await phone.sees("Hors ligne");
  await expectCodes(phone, esim);
  await phone.picture("esim-offline");
  await phone.tap("Copier : Code d’activation");
  expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toBe(
    esim.activationCode,
  );
});

test("a never-opened eSIM survives a failed refetch, then a reload 30 days on with no API", async ({
  phone,
  server,
}) => {
  const user = await server.signUp();
  const esim = await buyEsim(user);
  await phone.open("/", user);
  await untilSaved(phone, esim);

  await phone.page.route("**/api/v1/esims*", (route) =>
    route.fulfill({ status: 500, json: { code: "fault", message: "Panne" } }),
  );
  await Promise.all([
    phone.page.waitForResponse(/api\/v1\/esims/),
    phone.open("/"),
  ]);

  await phone.cutNetwork();
  await phone.page.clock.setSystemTime(Date.now() + 30 * 86_400_000);
  await phone.open("/esims");
  await phone.sees("Hors ligne");
  await expectCodes(phone, esim);
});

test("a trip's link chooses a plan that lasts, and pays in two taps", async ({
  newPhone,
  server,
}) => {
  const phone = await newPhone({ viewport: { width: 360, height: 640 } });
  await phone.open("/esims/store/CI?days=12", await server.signUp());
  await expect(phone.control(/^3\sGo · 15 jours/)).toBeChecked();
  await phone.picture("esim-plans-small");
  await phone.tap("Téléphone compatible");
  await phone.pay();
  expect(phone.taps).toBe(2);
  await phone.tap(/^(Voir|Installer).*eSIM/);
  await phone.sees("À installer");
  await phone.picture("esim-small");
});

test("a family's eSIMs each show their own code, usage and status", async ({
  phone,
  server,
}) => {
  const user = await server.signUp();
  await phone.open("/esims", user);
  await phone.sees("Aucune eSIM en cours");
  await phone.picture("esim-empty");

  const [old, inUse] = [await buyEsim(user, "MA"), await buyEsim(user)];
  await buyEsim(user);
  const confirmed = await buyEsim(user, ODD_DESTINATIONS.needsConfirmation);
  await markEsim(server, old.id, "Expired");
  await phone.open("/esims");
  await phone.sees("Un code de confirmation vous sera demandé");
  expect(confirmed.activation).toMatch(/\$\$1$/);
  await expectCodes(phone, confirmed);
  await phone.picture("esim-family");
  await phone.tap("Côte d’Ivoire 1");
  await expectCodes(phone, inUse);
  await phone.control(/^eSIM Maroc.*Expirée/).scrollIntoViewIfNeeded();
  await phone.picture("esim-guide");

  await markEsim(server, inUse.id, "Nearly used up");
  await phone.tap("Bientôt à court de données");
  await expect(phone.page).toHaveURL(new RegExp(inUse.id));
  await phone.sees("82 Mo");
  await phone.sees("Relevé du");
  await phone.picture("esim-low");
});
