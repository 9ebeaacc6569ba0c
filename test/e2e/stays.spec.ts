import { describeDates } from "@/contract/rules/stay-words";
import { ok } from "../support/api-client";
import { inDays, LISTING, publishHome } from "../support/stays";
import { dayCell, tapDays } from "./support/calendar";
import { expect, test } from "./support/fixtures";

/** Far enough ahead that no other spec has booked a sample home. */
const quietDates = (server) => `/stays?checkIn=${inDays(server, 400)}`;

test("acceptance check 3: stay booking", async ({
  phone,
  newPhone,
  server,
}) => {
  const home = await publishHome(server, {
    city: "Assinie",
    commune: "",
    title: "Case du Lagon",
  });
  await phone.open("/", await server.signUp());
  await phone.tap("Séjours");
  await phone.tap("Assinie");
  await phone.tap("Dates");
  await tapDays(phone, home.day(10), home.day(13));
  await phone.sees(/^66\s000\sFCFA$/);
  await phone.tap("Case du Lagon");
  await phone.tap("J’accepte");
  await phone.tap(/^Réserver · 66\s000/);
  await phone.sees(describeDates(home.dates(10, 13), "fr"));
  await phone.sees(/^Gratuite jusqu’au/);
  await phone.picture("stay-payment");
  await phone.pay();
  expect(phone.taps).toBeLessThanOrEqual(10);
  await phone.sees("Paiement réussi");

  const hostPhone = await newPhone({ timezoneId: "Pacific/Kiritimati" });
  await hostPhone.open(`${home.path}/calendar`, home.host);
  for (const day of [10, 11, 12])
    await expect(await dayCell(hostPhone, home.day(day))).toHaveAccessibleName(
      /Réservé/,
    );
  for (const day of [9, 13])
    await expect(await dayCell(hostPhone, home.day(day))).toHaveAccessibleName(
      /20\s000/,
    );
  await tapDays(hostPhone, home.day(11));
  await expect(hostPhone.control("Débloquer")).toHaveCount(0);
  await hostPhone.tap("Voir la réservation");
  await hostPhone.sees(/58\s200/);
  await hostPhone.picture("host-booking");
});

test("a paid stay opens offline, and cancelling it refunds the guest", async ({
  phone,
  server,
}) => {
  const [home, guest] = [
    await publishHome(server, { city: "Daloa" }),
    await server.signUp({ balance: 66_000 }),
  ];
  const { id } = await home.book(guest, 10, 13, "balance");
  await phone.open("/", guest);
  await expect
    .poll(() => phone.page.evaluate(() => JSON.stringify(localStorage)))
    .toContain("portail vert");
  await phone.cutNetwork();
  await phone.open(`/trips/stay/${id}`);
  await phone.sees(LISTING.address);
  await phone.sees(LISTING.arrivalNotes);
  await expect(phone.control("Annuler le séjour")).toBeDisabled();
  await phone.picture("stay-offline");

  await phone.restoreNetwork();
  await phone.open(`/trips/stay/${id}`);
  await phone.tap("Annuler le séjour");
  await phone.picture("stay-cancel");
  await phone.tap("Annuler et rembourser");
  await phone.sees("Le séjour a été remboursé");
  expect(await guest.balance()).toBe(66_000);
});

test("a range cannot cross a taken night, and the rules must be accepted", async ({
  newPhone,
  server,
}) => {
  const phone = await newPhone({
    timezoneId: "Pacific/Pago_Pago",
    viewport: { width: 360, height: 640 },
  });
  const [home, guest] = [
    await publishHome(server, { city: "Daloa" }),
    await server.signUp(),
  ];
  await ok(home.change(125, 125, { available: false }));
  await phone.open(`/stays/${home.id}`, guest);
  await phone.tap("Dates");
  await tapDays(phone, home.day(123), home.day(127));
  await phone.sees(/n’est pas libre/);
  await phone.picture("stay-dates");
  await tapDays(phone, home.day(125));
  await phone.tap("Dates");
  await expect(await dayCell(phone, home.day(123))).toBeInViewport();
  await phone.tap("Fermer");
  await phone.tap(/^Réserver · 44\s000/);
  await phone.sees("Acceptez le règlement intérieur");
  await phone.picture("stay-rules");
  await phone.tap("J’accepte");
  await phone.tap("Réserver");
  await phone.pay();
  await phone.sees("Paiement réussi");
  expect((await ok(guest.get("/stay-bookings"))).items).toMatchObject([
    home.dates(123, 125),
  ]);
});

test("searching by name, with filters, and on the map", async ({
  phone,
  server,
}) => {
  await phone.open(quietDates(server), await server.signUp());
  await phone.sees("Appartement avec terrasse");
  await phone.picture("stays-list");
  await phone.tap("Voir la carte");
  await phone.tap(/Villa d’architecte/);
  await phone.sees("Villa d’architecte à Angré");
  await phone.picture("stays-map");
  await phone.tap("Voir la liste");

  await phone.tap("Filtres");
  await phone.type("Prix maximum par nuit", "40 000");
  await phone.picture("stays-filters");
  await phone.tap("Piscine");
  await phone.tap("Voir les logements");
  await phone.sees("Maison de famille avec piscine");
  await phone.doesNotSee(/Appartement avec terrasse|Villa d’architecte/);

  await phone.type("Ville ou commune", " GRAND bassam");
  await phone.sees("Aucun séjour pour ces dates");
  await phone.picture("stays-empty");
  await phone.tap("Effacer les filtres");
  await phone.sees("Maison à arcades du quartier France");
});

test("near me sorts by distance, and falls back to the city when denied", async ({
  phone,
  newPhone,
  server,
}) => {
  const located = await newPhone({
    permissions: ["geolocation"],
    geolocation: { latitude: 6.82, longitude: -5.27 },
  });
  await located.open("/stays", await server.signUp());
  await located.tap("Près de moi");
  await located.sees(/Yamoussoukro .* à 1,6 km/);

  await phone.open("/stays?city=assinie", await server.signUp());
  await phone.tap("Près de moi");
  await phone.sees("Cherchez par ville");
  await phone.sees("Paillote entre mer et lagune");
});

test("the video and the tour load only on a tap", async ({ phone, server }) => {
  const heavy = [];
  phone.page.on(
    "request",
    (request) =>
      /\.mp4|\/tours\//.test(request.url()) && heavy.push(request.url()),
  );
  await phone.open(quietDates(server), await server.signUp());
  await phone.tap("Appartement avec terrasse");
  await phone.sees(/^Visité le/);
  await phone.picture("stay-detail");
  await phone.text("Quartier").last().scrollIntoViewIfNeeded();
  await phone.picture("stay-detail-more");
  expect(heavy).toEqual([]);

  await phone.tap(/^Vidéo$/);
  await expect
    .poll(() =>
      phone.page
        .locator("video")
        .evaluate((video: HTMLVideoElement) => video.currentTime),
    )
    .toBeGreaterThan(0);
  await phone.picture("stay-video");
  await phone.tap("Fermer");
  await phone.tap("Visite virtuelle");
  await phone.page
    .frameLocator("iframe")
    .getByRole("link", { name: "Vue 2" })
    .click();
  await phone.picture("stay-tour");
});

test("a search that is slow, fails or has no network says so", async ({
  newPhone,
  server,
}) => {
  const phone = await newPhone({ viewport: { width: 360, height: 640 } });
  const held = new Promise((resolve) =>
    phone.page.route("**/api/v1/stays?*", resolve, { times: 1 }),
  );
  await phone.open(quietDates(server), await server.signUp());
  await expect(phone.page.getByRole("progressbar")).toBeVisible();
  await phone.picture("stays-loading");
  await (
    await held
  ).fulfill({
    status: 500,
    json: { code: "server_error", message: "Un problème est survenu." },
  });
  await phone.sees("Chargement impossible");
  await phone.picture("stays-error");
  await phone.tap("Réessayer");
  await phone.sees("Appartement avec terrasse");
  await phone.cutNetwork();
  await phone.tap("Assinie");
  await phone.sees("Pas de connexion");
  await phone.picture("stays-offline");
});
