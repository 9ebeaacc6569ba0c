import { isBeforeSignIn, ROUTES } from "../support/route-table";
import { expect } from "./support/fixtures";
import type { Phone } from "./support/phone";
import {
  goTo,
  pictureName,
  skeletons,
  SMALL,
  test,
  watchLoading,
} from "./support/tour";

const OUTAGE = { code: "internal", message: "Le service est en panne." };
/** Without these the app shows no screen at all, or believes itself offline. */
const ALWAYS_ANSWERED = /\/(me|config|health)$/;

/** These fill at launch, so only a phone with nothing saved waits for them. */
const SAVED = [
  "receipts/index",
  "receipts/[id]",
  "(tabs)/trips",
  "trips/flight/[id]",
  "trips/stay/[id]",
  "esims/index",
  "esims/[id]",
];

/** Stands between the app and the API, to hold its calls, fail them or let them through. */
async function gateApi({ page }: Phone) {
  let answer = Promise.resolve("fail");
  let release;
  await page.route("**/api/**", async (route) =>
    ALWAYS_ANSWERED.test(route.request().url()) || (await answer) === "pass"
      ? route.continue()
      : route.fulfill({ status: 500, json: OUTAGE }),
  );
  function settle(outcome) {
    release?.(outcome);
    answer = Promise.resolve(outcome);
  }
  return {
    hold: () => void (answer = new Promise((resolve) => (release = resolve))),
    fail: () => settle("fail"),
    pass: () => settle("pass"),
  };
}

test("every screen that waits for data shows loading, offline, then an error that can be tried again", async ({
  newPhone,
  account: { user, records },
}) => {
  test.setTimeout(600_000);
  const phone = await newPhone({ viewport: SMALL });
  const untilLoaded = watchLoading(phone);
  const api = await gateApi(phone);
  const waited = [];
  // These two download the code of every other screen.
  await phone.open("/settings", user);
  await phone.sees("Langue");
  await goTo(phone, "/admin");
  await untilLoaded();

  const fetched = Object.keys(ROUTES).filter(
    (file) => !isBeforeSignIn(file) && !SAVED.includes(file),
  );
  for (const file of [...fetched, ...SAVED]) {
    const [url, shows] = ROUTES[file](records);
    const picture = (state) =>
      phone.picture(`states/${pictureName(file)}-${state}`);
    await test.step(file, async () => {
      api.hold();
      if (SAVED.includes(file)) {
        await phone.open("/api/v1/health");
        await phone.page.evaluate(() => localStorage.clear());
        await phone.open(url);
        await skeletons(phone).waitFor();
      } else await goTo(phone, url);
      if (await skeletons(phone).count()) {
        waited.push(file);
        await picture("loading");

        await phone.page.context().setOffline(true);
        await phone.sees("Hors ligne");
        await expect
          .soft(phone.text("Pas de connexion").first(), file)
          .toBeVisible({ timeout: 3000 });
        await picture("offline");

        await phone.page.context().setOffline(false);
        await phone.doesNotSee("Hors ligne");
        api.fail();
        await expect(phone.text(OUTAGE.message).first(), file).toBeVisible();
        await untilLoaded();
        await picture("error");

        api.pass();
        await phone.tap("Réessayer");
      }
      api.pass();
      await untilLoaded();
      await expect
        .soft(phone.text(OUTAGE.message), file)
        .toHaveCount(0, { timeout: 3000 });
      if (shows)
        await expect
          .soft(phone.text(shows).first(), file)
          .toBeVisible({ timeout: 3000 });
    });
  }

  expect(waited).toEqual(
    expect.arrayContaining([
      "(tabs)/index",
      "(tabs)/wallet",
      "topups",
      "checkout/[purpose]/[id]",
      "receipts/[id]",
      "receipts/index",
      "inbox",
    ]),
  );
  expect(waited.length).toBeGreaterThan(40);
});
