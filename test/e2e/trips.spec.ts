import { ok } from "../support/api-client";
import { buyEsim } from "../support/esims";
import { flightsOn } from "../support/flights";
import { LISTING, publishHome } from "../support/stays";
import { printedText } from "./support/documents";
import { expect, test } from "./support/fixtures";

test("from a booked flight, a stay takes at most 6 taps and an eSIM 3", async ({
  phone,
  server,
}) => {
  const flights = flightsOn(server);
  const user = await server.signUp();
  await phone.open("/trips", user);
  await phone.sees("Aucun voyage pour l’instant");
  await phone.picture("trips-empty");
  const { id } = await flights.book(user, { children: 1 }, [
    flights.adult,
    flights.child,
  ]);

  await phone.open(`/trips/flight/${id}`);
  await phone.tap("Trouver un logement");
  await phone.tap(/FCFA/);
  await phone.tap("J’accepte le règlement");
  await phone.tap("Réserver");
  await phone.pay();
  await phone.sees("Paiement réussi");
  expect(phone.taps).toBeLessThanOrEqual(6);
  expect((await ok(user.get("/stay-bookings"))).items).toMatchObject([
    {
      city: "Abidjan",
      checkIn: flights.search.departDate,
      checkOut: flights.search.returnDate,
      guests: 2,
    },
  ]);

  await phone.open("/trips");
  await phone.sees("Dossier visa");
  await phone.doesNotSee("Trouver un logement");
  await phone.picture("trips-with-offer");
  phone.taps = 0;
  await phone.tap("Ajouter une eSIM");
  await phone.tap(/compatible, continuer/);
  await phone.pay();
  await phone.sees("Paiement réussi");
  expect(phone.taps).toBeLessThanOrEqual(3);
  const [esim] = (await ok(user.get("/esims"))).items;
  expect(esim.country).toBe("CI");
  expect(esim.days).toBeGreaterThanOrEqual(11);
});

test("a whole trip that was never opened shows offline days later, with its ticket and visa PDF", async ({
  newPhone,
  server,
}) => {
  const phone = await newPhone({ viewport: { width: 360, height: 844 } });
  const { book, day, adult, child, infant } = flightsOn(server);
  const user = await server.signUp();
  const home = await publishHome(server, { title: "Villa <b>Kôrô</b> & fils" });
  const stay = await home.book(user, 30, 40);
  await home.book(user, 70, 72);
  const { pnr, ticketNumbers } = await book(user, { children: 1, infants: 1 }, [
    adult,
    child,
    infant,
  ]);
  await book(user, { departDate: day(20) }, [{ ...adult, surname: "Refus" }]);
  const esim = await buyEsim(user);
  await phone.open("/", user);
  for (const saved of [
    `"pnr":"${pnr}"`,
    LISTING.address,
    `"iccid":"${esim.iccid}"`,
  ])
    await expect
      .poll(() => phone.page.evaluate(() => Object.values(localStorage).join()))
      .toContain(saved);

  await phone.cutNetwork();
  await phone.page.clock.setSystemTime(Date.now() + 3 * 86_400_000);
  await phone.open("/");
  await phone.tap("Voyages");
  await phone.sees("Hors ligne");
  await expect(
    phone.page.getByRole("list").first().getByRole("listitem"),
  ).toHaveText([
    /eSIM Côte d’Ivoire/,
    /Aller.*14:00/,
    /Séjour.*Kôrô/,
    /Retour.*22:50/,
  ]);
  await phone.picture("trips-offline");

  await phone.tap("Dossier visa");
  const printed = await printedText(phone, "visa");
  const names = ["NGUESSAN / MARIE HELENE", "KONE / AICHA", "NGUESSAN / ZOE"];
  for (const shown of [
    pnr,
    ...names,
    "AF703",
    stay.title,
    LISTING.address,
    "Koffi Yao",
    stay.receiptNo,
  ])
    expect(printed).toContain(shown);

  await phone.text("Passés ou annulés").scrollIntoViewIfNeeded();
  await phone.sees("Remboursé");
  await phone.picture("trips-earlier");
  await phone.tap(`Air France · ${pnr}`);
  await phone.sees(ticketNumbers[2]);
  await phone.picture("ticket-offline");
});
