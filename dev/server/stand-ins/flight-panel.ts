import express from "express";
import {
  FLIGHT_STATUSES,
  type BookedSegment,
  type FlightBooking,
  type FlightStatus,
  type LiveFlight,
} from "@/contract/api/flights.contract";
import { html, type Markup } from "@/contract/rules/html";
import { clockAt } from "@/server/features/flights/airport-directory";
import { followJob } from "@/server/features/flights/flights.jobs";
import { findFlightBooking } from "@/server/features/flights/flights.queries";
import { enqueue } from "@/server/platform/jobs";
import type { Platform } from "@/server/platform/platform.interface";
import { found } from "@/server/platform/refusal";
import { sql } from "@/server/platform/sql";
import type { DevPanel } from "../dev-page";
import {
  REFUSED_SURNAME,
  TIMEOUT_SURNAME,
  type FlightBooks,
} from "./flight-supplier";

const FARE_RISE = 15_000;
const DELAY_MINUTES = 45;

type Ticketed = Pick<FlightBooking, "id" | "pnr" | "segments">;

function changed(segment: BookedSegment, status: FlightStatus): LiveFlight {
  const { departAt, arriveAt } =
    status === "scheduled" ? segment : segment.live;
  const delayMs = status === "delayed" ? DELAY_MINUTES * 60_000 : 0;
  return {
    status,
    departAt: clockAt(Date.parse(departAt) + delayMs, segment.from),
    arriveAt: clockAt(Date.parse(arriveAt) + delayMs, segment.to),
    gate: status === "boarding" ? "K41" : null,
  };
}

function statusForm({ id, pnr, segments }: Ticketed): Markup {
  return html`<form class="card" method="post" action="/dev/flights/${id}">
    <label>
      <strong>${pnr}</strong>
      <select name="segment">
        ${segments.map(({ flightNo, from, to, live }, index) => html`<option value="${index}">${flightNo} ${from}–${to}, ${live.status}</option>`)}
      </select>
    </label>
    <div style="display:grid;grid-template-columns:1fr 1fr;column-gap:12px">
      ${FLIGHT_STATUSES.map((status) => html`<button class="secondary" name="status" value="${status}">${status}</button>`)}
    </div>
    <button name="status" value="voided">Void and refund the booking</button>
  </form>`;
}

export function flightPanel(
  { db }: Platform,
  { news, surcharges }: FlightBooks,
): DevPanel {
  const routes = express.Router();
  routes.post(
    "/flight-fares",
    express.urlencoded(),
    async ({ body }, response) => {
      const surcharge = (await surcharges.get(body.day)) ?? 0;
      await surcharges.set(body.day, surcharge + FARE_RISE);
      response.redirect(303, "/dev");
    },
  );
  routes.post(
    "/flights/:id",
    express.urlencoded(),
    async ({ params: { id }, body }, response) => {
      const latest = found(await news.get(id));
      const { segments } = found(await findFlightBooking(db, id));
      const index = Number(body.segment ?? 0);
      if (body.status === "voided") latest.isVoided = true;
      else {
        const status = found(
          FLIGHT_STATUSES.find((one) => one === body.status),
        );
        latest.flights[index] = changed(found(segments[index]), status);
      }
      await news.set(id, latest);
      await db.transaction((tx) => enqueue(tx, followJob, { id }));
      response.redirect(303, "/dev");
    },
  );

  return {
    title: "Flights",
    routes,
    async render() {
      const bookings = await db.rows<Ticketed>(sql`
        select id, pnr, segments from flight_bookings join purchases using (id)
        where state = 'delivered' and follow_at is not null order by seq desc limit 5`);
      return html`<p>
          Ticketing is refused for a passenger whose surname is
          ${REFUSED_SURNAME}. For ${TIMEOUT_SURNAME} it times out, although the
          tickets are issued. To see a price change, raise the fares after
          searching or before paying.
        </p>
        <form method="post" action="/dev/flight-fares">
          <label
            >Day of departure <input type="date" name="day" required
          /></label>
          <button>Raise its fares by ${FARE_RISE} XOF</button>
        </form>
        ${bookings.map(statusForm)}`;
    },
  };
}
