import { isBeforeSignIn, ROUTES } from "../support/route-table";
import { expect } from "./support/fixtures";
import { fieldsWithoutRoom, flawsOn } from "./support/flaws";
import {
  goTo,
  LARGE,
  pictureName,
  pictureWhole,
  SMALL,
  test,
  watchLoading,
} from "./support/tour";

const TOURS = [
  { locale: "fr-FR", viewport: SMALL },
  { locale: "en-GB", viewport: LARGE },
  ...(process.env.SCREENSHOTS
    ? [
        { locale: "fr-FR", viewport: LARGE },
        { locale: "en-GB", viewport: SMALL },
      ]
    : []),
];

test.describe.configure({ mode: "parallel", timeout: 600_000 });

for (const device of TOURS) {
  const tour = `${device.locale.slice(0, 2)}-${device.viewport.width}`;

  test(`every screen is sound, ${tour}`, async ({
    server,
    newPhone,
    account: { user, records },
  }) => {
    const phone = await newPhone(device);
    const untilLoaded = watchLoading(phone);
    async function inspect(file: string, shows?: string | RegExp) {
      await phone.page.getByRole("main").waitFor();
      await untilLoaded();
      if (shows)
        await expect
          .soft(phone.text(shows).first(), file)
          .toBeVisible({ timeout: 5000 });
      await expect(phone.page.locator("[aria-modal]"), file).toHaveCount(0);
      expect.soft(await flawsOn(phone.page), file).toEqual([]);
      await pictureWhole(phone, `${tour}/${pictureName(file)}`);
      expect.soft(await fieldsWithoutRoom(phone.page), file).toEqual([]);
    }

    await phone.open("/auth/sign-in");
    await inspect("auth/sign-in");
    await phone.open("/auth/welcome", await server.signUp({ name: "" }));
    await inspect("auth/welcome");

    await phone.open(`/shop/product/${records.product}`, user);
    await phone.tap(/^M$/);
    await phone.tap(/^(Ajouter au panier|Add to cart)/);
    await phone.tap(/^(Fermer|Close)$/);
    for (const file of Object.keys(ROUTES)) {
      if (isBeforeSignIn(file)) continue;
      const [url, shows] = ROUTES[file](records);
      await goTo(phone, url);
      await test.step(file, () => inspect(file, shows));
    }
  });
}

test("the inspection sees each kind of flaw", async ({ page }) => {
  await page.setContent(`
    <html lang="fr"><title>Flaws</title>
    <button style="width: 44px; height: 30px"></button>
    <p dir="auto" style="width: 40px">Yamoussoukro</p>
    <p dir="auto">awaiting_payment</p>
    <input aria-label="Code" style="position: fixed; top: 700px; height: 44px">`);
  expect(await fieldsWithoutRoom(page)).toEqual(["Code"]);
  expect((await flawsOn(page)).map((flaw) => flaw.split(":")[0])).toEqual([
    "button-name",
    "44×30 target",
    "overflow",
    "raw value",
  ]);
});

test("Back after a deep link leads into the app", async ({
  phone,
  account: { user, records },
}) => {
  for (const file of [
    "receipts/[id]",
    "checkout/[purpose]/[id]",
    "messages/[id]",
    "host/bookings/[id]",
    "(admin)/admin/reports/[id]",
  ]) {
    const [url, shows] = ROUTES[file](records);
    await phone.open(url, user);
    await phone.sees(shows);
    await phone.tap(/^Retour$/);
    await phone.sees("Marie-Ange");
    await expect(phone.page).toHaveURL(({ pathname }) => pathname === "/");
  }
});
