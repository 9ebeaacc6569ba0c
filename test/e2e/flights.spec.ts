import { formatXof } from "@/contract/rules/money";
import { ok } from "../support/api-client";
import { flightsOn } from "../support/flights";
import { printedText } from "./support/documents";
import { expect, test } from "./support/fixtures";

const AIR_FRANCE = /^Air France 14:00.*22:50/;

async function pickDate(phone, label, day, index = 0) {
  await phone.field(label).nth(index).fill(day);
  phone.taps += 1;
}

async function fillSearch(
  phone,
  { departDate, returnDate },
  origin = "Paris Charles de Gaulle",
) {
  await phone.tap("Vols");
  await phone.tap("Départ");
  await phone.type("Ville, aéroport ou code", "par");
  await phone.doesNotSee("Bruxelles");
  await phone.picture("airports");
  await phone.tap(origin);
  await pickDate(phone, "Date d’aller", departDate);
  await pickDate(phone, "Date de retour", returnDate);
}

async function fillPassenger(phone, person, index = 0) {
  await phone.field("Nom").nth(index).fill(person.surname);
  await phone.field("Prénoms").nth(index).fill(person.givenNames);
  await phone.control("Féminin").nth(index).click();
  phone.taps += 1;
  await pickDate(phone, "Date de naissance", person.birthDate, index);
  await phone
    .field("Numéro de passeport")
    .nth(index)
    .fill(person.passportNumber);
  await pickDate(
    phone,
    "Expiration du passeport",
    person.passportExpiry,
    index,
  );
}

const offersRoute = (search) =>
  `/flights/offers?${new URLSearchParams(search)}`;

test("a first return flight takes at most 14 taps from Home", async ({
  phone,
  server,
}) => {
  const { search, adult } = flightsOn(server);
  await phone.open("/", await server.signUp());
  await fillSearch(phone, search);
  await phone.tap("Destination");
  await phone.tap("Dakar");
  await phone.tap("Rechercher des vols");
  await phone.tap("Air France");
  await fillPassenger(phone, adult);
  await phone.tap("Continuer");
  await phone.pay();
  await phone.sees("Paiement réussi");
  expect(phone.taps).toBeLessThanOrEqual(14);
});

test("a family books a return flight and shares its PDF, and no passport number stays on the phone", async ({
  newPhone,
  server,
}) => {
  const phone = await newPhone({ viewport: { width: 360, height: 640 } });
  const { search, day, adult, child, infant } = flightsOn(server);
  const user = await server.signUp();
  const addresses = [];
  phone.page.on("request", (request) =>
    addresses.push(request.url(), phone.page.url()),
  );
  await phone.open("/", user);
  await fillSearch(phone, search);
  await phone.tap("Passagers et cabine");
  await phone.tap("Enfants : un de plus");
  await phone.tap("Bébés : un de plus");
  await expect(phone.control("Bébés : un de plus")).toBeDisabled();
  await phone.picture("party");
  await phone.tap("Valider");
  await phone.picture("flight-search");
  await phone.tap("Rechercher des vols");
  await phone.sees("Air France");
  await phone.picture("offers");
  await phone.tap(AIR_FRANCE);
  await phone.sees("Passager 1 · Adulte");
  await phone.picture("passengers");

  await fillPassenger(phone, { ...adult, passportExpiry: day(100) });
  await phone.sees("NGUESSAN / MARIE HELENE");
  await phone.sees("moins de six mois");
  await phone.text("NGUESSAN / MARIE HELENE").scrollIntoViewIfNeeded();
  await phone.picture("passengers-name");
  await fillPassenger(phone, child, 1);
  await fillPassenger(phone, { ...infant, passportExpiry: day(-1) }, 2);
  await phone.tap("Continuer");
  await phone.sees("Ce passeport est expiré");
  await phone.picture("passengers-refused");
  await pickDate(phone, "Expiration du passeport", infant.passportExpiry, 2);
  await phone.tap("Continuer");
  await phone.sees("Vol Paris – Abidjan");
  await phone.picture("flight-payment");
  await phone.pay();
  await phone.sees("Paiement réussi");
  await phone.tap(/^Voir/);

  const [{ pnr, ticketNumbers, total }] = (
    await ok(user.get("/flight-bookings"))
  ).items;
  for (const shown of [pnr, ...ticketNumbers, "KONE / AICHA"])
    await phone.sees(shown);
  await phone.picture("ticket");
  await phone.text("Ajouter une eSIM").scrollIntoViewIfNeeded();
  await phone.picture("ticket-end");
  await phone.tap("Partager le billet");
  const printed = await printedText(phone, "ticket");
  for (const shown of [
    pnr,
    ...ticketNumbers,
    "NGUESSAN / ZOE",
    "14:00",
    formatXof(total, "fr"),
  ])
    expect(printed).toContain(shown);
  expect(printed).not.toContain("\u202f");

  const stored = await phone.page.evaluate(() =>
    JSON.stringify([localStorage, sessionStorage]),
  );
  expect(stored).toContain(pnr);
  for (const { passportNumber } of [adult, child, infant])
    expect(stored + addresses).not.toContain(passportNumber);
});

test("one-way offers sort, filter and keep their local times on a phone in another zone", async ({
  newPhone,
  server,
}) => {
  const phone = await newPhone({ timezoneId: "America/Los_Angeles" });
  await phone.open("/", await server.signUp());
  await fillSearch(phone, flightsOn(server).search);
  await phone.tap("Aller simple");
  await phone.tap("Rechercher des vols");
  const first = phone.control(/FCFA/).first();
  await expect(first).toContainText("1 escale");
  await expect(
    phone.control(/^Air France 14:00 CDG 6\sh\s30 Direct \d\d:30 ABJ 2 ×/),
  ).toBeAttached();
  await phone.tap("Plus rapides");
  const top = async (name) => (await phone.control(name).boundingBox()).y;
  await expect
    .poll(
      async () => (await top(/^Air Côte/)) < (await top(/^Air France 14:00/)),
    )
    .toBe(true);
  expect(await top(/^Air France 14:00/)).toBeLessThan(await top(/^Brussels/));
  await phone.tap("Directs");
  await phone.doesNotSee("1 escale");
});

test("a search with no airport, or with no flight, says what to do", async ({
  phone,
  server,
}) => {
  await phone.open(
    offersRoute({ ...flightsOn(server).search, from: "OSL" }),
    await server.signUp(),
  );
  await phone.sees("Aucun vol pour cette recherche");
  await phone.picture("offers-empty");
  await phone.tap("Modifier la recherche");
  await phone.tap("Rechercher des vols");
  await phone.sees("Choisissez un aéroport.");
  await phone.sees("Ce champ est obligatoire.");
  await phone.picture("flight-search-refused");
});

test("a saved traveller fills the form, each new price is accepted, and the traveller can be removed", async ({
  phone,
  server,
}) => {
  const flights = flightsOn(server);
  const user = await server.signUp();
  const search = { ...flights.search, departDate: flights.day(33) };
  const { total } = await flights.book(user, search, [
    { ...flights.adult, remember: true },
  ]);
  await phone.open(offersRoute(search), user);
  await phone.tap("Royal Air Maroc");
  await phone.tap("Détail des vols");
  await phone.sees(/Escale de .* Casablanca/);
  await phone.picture("offer-details");
  await phone.tap("Fermer");
  await phone.tap("MARIE HELENE NGUESSAN");
  await phone.tap(/^Retour$/);
  await phone.tap(AIR_FRANCE);
  await expect(phone.field("Date de naissance")).toHaveValue(
    flights.adult.birthDate,
  );

  await flights.raiseFares(search.departDate);
  await phone.tap("Continuer");
  await phone.sees("Le prix a changé");
  await phone.picture("new-price");
  await phone.tap("Accepter le nouveau prix");
  await phone.sees(`Payer ${formatXof(total + 15_000, "fr")}`);
  await flights.raiseFares(search.departDate);
  await phone.tap(/^Payer/);
  await phone.sees("Vérifiez-le avant de payer");
  await phone.sees(`Payer ${formatXof(total + 30_000, "fr")}`);
  await phone.pay();
  await phone.sees("Paiement réussi");

  await phone.open("/account");
  await phone.tap("Voyageurs enregistrés");
  await phone.sees("•••67");
  await phone.picture("travellers");
  await phone.tap("Retirer MARIE");
  await phone.tap(/^Retirer$/);
  await phone.sees("Aucun voyageur enregistré");
});

test("acceptance check 9: notification routing", async ({
  phone,
  newPhone,
  server,
}) => {
  const user = await server.signUp();
  const { id, pnr } = await flightsOn(server).book(user);
  const connected = phone.page
    .waitForEvent("websocket")
    .then((socket) => socket.waitForEvent("framereceived"));
  await phone.open("/", user);
  await connected;

  const desk = await newPhone();
  await desk.open("/dev");
  await desk.page
    .locator("form", { hasText: pnr })
    .getByRole("button", { name: "delayed" })
    .click();
  await phone.tap("Vol AF702 retardé");
  await expect(phone.page).toHaveURL(`${server.url}/trips/flight/${id}`);
  for (const shown of [pnr, "Retardé", "14:45", "Prévu à 14:00"])
    await phone.sees(shown);
  await phone.picture("ticket-delayed");
});

test("someone with a single name searches all of Paris's airports, and books from Orly", async ({
  phone,
  server,
}) => {
  const { search, adult } = flightsOn(server);
  const user = await server.signUp();
  await phone.open("/", user);
  await fillSearch(phone, search, "Paris CDG, ORY, BVA");
  await phone.picture("city-search");
  await phone.tap("Rechercher des vols");
  await phone.sees("Air France");
  await phone.picture("city-offers");
  await phone.tap("Corsair");
  await fillPassenger(phone, { ...adult, givenNames: "" });
  await phone.tap("Continuer");
  await phone.sees("Ce champ est obligatoire");
  await phone.picture("no-given-names");
  await phone.tap("Un seul nom sur le passeport");
  await phone.picture("single-name");
  await phone.tap("Continuer");
  await phone.pay();
  await phone.sees("Paiement réussi");
  const [booking] = (await ok(user.get("/flight-bookings"))).items;
  expect(booking.segments[0].from).toBe("ORY");
  expect(booking.passengers).toMatchObject([{ givenNames: null }]);
});
