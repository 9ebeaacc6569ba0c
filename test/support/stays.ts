import { randomUUID } from "node:crypto";
import { API_BASE } from "@/contract/endpoint";
import { dayInAbidjan, shiftDay } from "@/contract/rules/nights";
import { ok } from "./api-client";
import { uploadPhoto } from "./media";
import type { TestServer, TestUser } from "./test-server";

export const inDays = (server: TestServer, days: number) =>
  shiftDay(dayInAbidjan(server.clock.now()), days);

export const LISTING = {
  title: "Villa des Manguiers",
  city: "Abidjan",
  commune: "Cocody",
  address: "Riviera 3, rue des Manguiers, portail vert",
  pin: "5.35123, -3.96789",
  arrivalNotes: "La clé est chez le gardien.",
  rules: "Pas de fête.",
  capacity: 4,
  nightlyXof: 20_000,
};

export const submitHome = async (
  server: TestServer,
  host: TestUser,
  changes = {},
  id = randomUUID(),
) =>
  ok(
    host.put(`/host/properties/${id}`, {
      ...LISTING,
      media: [await uploadPhoto(server, host)],
      ...changes,
    }),
  );

/** A verified home with a host of its own. Days are counted from the day on which it was listed. */
export async function publishHome(server: TestServer, changes = {}) {
  const [host, staff] = await Promise.all([
    server.signUp({ name: "Koffi Yao" }),
    server.signUp({ role: "staff" }),
  ]);
  const { id, city } = await submitHome(server, host, changes);
  const today = inDays(server, 0);
  await ok(staff.post(`/admin/properties/${id}/verify`, { visitedOn: today }));

  const day = (days: number) => shiftDay(today, days);
  const dates = (from: number, to: number) => ({
    checkIn: day(from),
    checkOut: day(to),
  });
  const reserve = (guest: TestUser, from: number, to: number, more = {}) =>
    guest.post("/stay-bookings", {
      propertyId: id,
      ...dates(from, to),
      guests: 2,
      rulesAccepted: true,
      ...more,
    });
  const path = `/host/properties/${id}`;

  return {
    id,
    host,
    staff,
    path,
    day,
    dates,
    reserve,
    async book(guest: TestUser, from: number, to: number, method = "wave") {
      const booking = await ok(reserve(guest, from, to));
      await guest.pay(booking.id, method);
      return ok(guest.get(`/stay-bookings/${booking.id}`));
    },
    isFound: async (guest: TestUser, from: number, to: number) =>
      (
        await ok(guest.get("/stays", { city, ...dates(from, to), limit: 50 }))
      ).items.some((home) => home.id === id),
    change: (first: number, last: number, change: object) =>
      host.patch(`${path}/calendar`, {
        first: day(first),
        last: day(last),
        ...change,
      }),
    takenNights: async () =>
      (await ok(host.get(`${path}/calendar`))).days
        .filter((night) => !night.available)
        .map(({ date }) => date),
    async importFile(name: string, body: string) {
      const response = await fetch(
        `${server.url}${API_BASE}${path}/sync/files/${encodeURIComponent(name)}`,
        {
          method: "PUT",
          headers: {
            "content-type": "text/calendar",
            authorization: `Bearer ${(await host.freshTokens()).accessToken}`,
          },
          body,
        },
      );
      return { status: response.status, body: await response.json() };
    },
  };
}

export const icsWith = (...events: string[][]) =>
  [
    "BEGIN:VCALENDAR",
    "VERSION:2.0",
    ...events.flatMap((lines) => ["BEGIN:VEVENT", ...lines, "END:VEVENT"]),
    "END:VCALENDAR",
    "",
  ].join("\r\n");

export const icsOf = (...stays: { checkIn: string; checkOut: string }[]) =>
  icsWith(
    ...stays.map(({ checkIn, checkOut }) => [
      `DTSTART;VALUE=DATE:${checkIn.replaceAll("-", "")}`,
      `DTEND;VALUE=DATE:${checkOut.replaceAll("-", "")}`,
      "SUMMARY:Réservée - Hortense Dupuis",
    ]),
  );

export async function lastCodeSentTo(
  server: TestServer,
  { identifier }: { identifier: string },
) {
  const sent = await fetch(
    `${server.url}/dev/messages?to=${encodeURIComponent(identifier)}`,
  );
  return (await sent.json()).items[0].text.match(/\d{6}/)[0];
}

export async function setPayoutNumber(
  server: TestServer,
  host: TestUser,
  phone = "0700000001",
  method = "wave",
) {
  await ok(host.post("/host/payout-account/code", { method, phone }));
  return ok(
    host.put("/host/payout-account", {
      method,
      phone,
      code: await lastCodeSentTo(server, host),
    }),
  );
}
