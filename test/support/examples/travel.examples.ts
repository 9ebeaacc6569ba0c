import { ok } from "../api-client";
import type { Examples } from "./scene";

export const travelExamples: Examples = {
  "GET /stays": ({ owner, home }) => [
    owner,
    { city: "Abidjan", ...home.dates(20, 23), guests: 2 },
  ],
  "GET /stays nearby, filtered": ({ owner, home }) => [
    owner,
    {
      near: "5.35,-4.0",
      ...home.dates(20, 23),
      minPrice: 10_000,
      maxPrice: 90_000,
      amenities: "wifi",
    },
  ],
  "GET /stays/:id": ({ owner, home }) => [owner, { id: home.id }],
  "POST /stay-bookings": ({ owner, home }) => [
    owner,
    {
      propertyId: home.id,
      ...home.dates(40, 43),
      guests: 2,
      rulesAccepted: true,
    },
  ],
  "GET /stay-bookings": ({ owner }) => [owner],
  "GET /stay-bookings/:id": ({ owner, stay }) => [owner, { id: stay.id }],
  "POST /stay-bookings/:id/cancel": async ({ owner, home, freeNight }) => [
    owner,
    { id: (await home.book(owner, ...freeNight())).id, withoutRefund: false },
  ],
  "GET /airports": ({ owner }) => [owner, { q: "abi" }],
  "GET /flight-offers": ({ owner, flights }) => [
    owner,
    { ...flights.search, adults: 2, children: 1, infants: 1 },
  ],
  "GET /flight-offers/:id": ({ owner, flight }) => [
    owner,
    { id: flight.offerId },
  ],
  "POST /flight-bookings": ({ owner, flights, flight: { offerId, total } }) => [
    owner,
    { offerId, total, passengers: [{ ...flights.adult, remember: true }] },
  ],
  async "POST /flight-bookings for a saved traveller"({
    owner,
    flights,
    flight: { offerId, total },
  }) {
    const [{ id }] = (await ok(owner.get("/travellers"))).items;
    const saved = { ...flights.adult, passportNumber: "", travellerId: id };
    return [owner, { offerId, total, passengers: [saved] }];
  },
  "GET /flight-bookings": ({ owner }) => [owner],
  "GET /flight-bookings/:id": ({ owner, flight }) => [owner, { id: flight.id }],
  "GET /travellers": ({ owner }) => [owner],
  async "DELETE /travellers/:id"(scene) {
    const user = await scene.server.signUp();
    const [, booking] = await travelExamples["POST /flight-bookings"](scene);
    await ok(user.post("/flight-bookings", booking));
    return [user, { id: (await ok(user.get("/travellers"))).items[0].id }];
  },
  "GET /esim-destinations": ({ owner }) => [owner],
  "GET /esim-plans": ({ owner }) => [owner, { country: "CI" }],
  "POST /esims": ({ owner, esim: { country, planId } }) => [
    owner,
    { country, planId },
  ],
  "GET /esims": ({ owner }) => [owner],
  "GET /esims/:id": ({ owner, esim }) => [owner, { id: esim.id }],
};
