import * as Notifications from "expo-notifications";
import { fireEvent, screen, waitFor } from "expo-router/testing-library";
import { answerApi, dropConnection, user } from "./support/api-stand-in";
import { launchApp } from "./support/launch-app";

const day = new Date(Date.now() + 30 * 86_400_000).toISOString().slice(0, 10);
const times = {
  departAt: `${day}T14:00:00+02:00`,
  arriveAt: `${day}T18:30:00+00:00`,
};
const airport = (code, city, country) => ({
  code,
  name: code,
  city: { fr: city, en: city },
  country,
});
const segment = {
  direction: "outbound",
  flightNo: "AF702",
  airline: "Air France",
  from: "CDG",
  to: "ABJ",
  ...times,
};
const offer = {
  id: "o1",
  segments: [segment],
  airports: {
    CDG: airport("CDG", "Paris", "FR"),
    ABJ: airport("ABJ", "Abidjan", "CI"),
  },
  cabin: "economy",
  bags: { checked: 2, checkedKg: 23, cabinKg: 10 },
  party: { adults: 1, children: 0, infants: 0 },
  total: 425_000,
};
const booking = {
  ...offer,
  id: "f1",
  status: "ticketed",
  state: "delivered",
  pnr: "K7QW2Z",
  ticketNumbers: ["0571234567890"],
  passengers: [{ type: "adult", surname: "KONE", givenNames: "AYA" }],
  segments: [
    { ...segment, live: { ...times, status: "boarding", gate: "K41" } },
  ],
};

test("a tap on a flight's notification opens it from a cold start, and it opens again with no network", async () => {
  const calls = answerApi({
    "GET /me": user,
    "GET /flight-bookings": { items: [booking], nextCursor: null },
    "GET /flight-bookings/f1": booking,
  });
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: {
      request: { content: { data: { route: "/trips/flight/f1" } } },
    },
  });
  const { quit } = await launchApp();
  expect(await screen.findByText("Porte K41")).toBeOnTheScreen();
  expect(screen.getByText(/AF702 · 6\sh\s30/)).toBeOnTheScreen();
  await waitFor(() => expect(calls).toContain("GET /flight-bookings"));
  quit();

  answerApi({}, dropConnection);
  await launchApp("/trips");
  fireEvent.press(await screen.findByText(/K7QW2Z/));
  expect(await screen.findByText(/0571234567890/)).toBeOnTheScreen();
});

test("the passenger form shows the printed name as it is typed", async () => {
  answerApi({ "GET /me": user, "GET /flight-offers/o1": offer });
  await launchApp("/flights/passengers?offerId=o1");
  fireEvent.changeText(await screen.findByLabelText("Nom"), "N’Guessan");
  fireEvent.changeText(screen.getByLabelText("Prénoms"), "Marie-Hélène");
  expect(await screen.findByText("NGUESSAN / MARIE HELENE")).toBeOnTheScreen();
});
