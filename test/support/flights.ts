import { ok } from "./api-client";
import { inDays } from "./stays";
import type { TestServer, TestUser } from "./test-server";

/** Searches, passengers and /dev buttons, with dates counted from the server's clock. */
export function flightsOn(server: TestServer) {
  const day = (days: number) => inDays(server, days);
  const person = (type, givenNames, surname, ageInDays, passportNumber) => ({
    type,
    givenNames,
    surname,
    passportNumber,
    sex: "female",
    nationality: "FR",
    birthDate: day(-ageInDays),
    passportExpiry: day(1500),
  });
  const adult = person(
    "adult",
    "Marie-Hélène",
    "N'Guessan",
    13_000,
    "19AB34567",
  );
  const search = {
    from: "CDG",
    to: "ABJ",
    departDate: day(30),
    returnDate: day(40),
  };

  async function findOffer(user: TestUser, changes = {}) {
    const { items } = await ok(
      user.get("/flight-offers", { ...search, ...changes }),
    );
    return items.find(
      ({ segments }) =>
        segments.map(({ flightNo }) => flightNo).join() === "AF702,AF703",
    );
  }
  const reserve = (user: TestUser, { id, total }, passengers = [adult]) =>
    user.post("/flight-bookings", { offerId: id, total, passengers });

  async function press(path: string, form: Record<string, string>) {
    const { status } = await fetch(`${server.url}/dev/${path}`, {
      method: "POST",
      body: new URLSearchParams(form),
      redirect: "manual",
    });
    if (status !== 303) throw new Error(`/dev answered ${status}`);
    await server.untilIdle();
  }

  return {
    day,
    search,
    findOffer,
    reserve,
    adult,
    child: person("child", "Aïcha", "Koné", 2500, "21CD76543"),
    infant: person("infant", "Zoé", "N’Guessan", 200, "23EF11223"),
    async book(user: TestUser, changes = {}, passengers = [adult]) {
      const { id } = await ok(
        reserve(user, await findOffer(user, changes), passengers),
      );
      await user.pay(id);
      return ok(user.get(`/flight-bookings/${id}`));
    },
    raiseFares: (day: string) => press("flight-fares", { day }),
    setStatus: (id: string, status: string) =>
      press(`flights/${id}`, { status }),
  };
}
