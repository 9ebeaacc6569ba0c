import type {
  BookedSegment,
  FlightBooking,
} from "@/contract/api/flights.contract";
import type { Language } from "@/contract/language";
import { html, type Markup } from "@/contract/rules/html";
import {
  cityOf,
  journeysOf,
  localClock,
  localDay,
} from "@/contract/rules/itinerary";
import { formatXof } from "@/contract/rules/money";
import { ticketName } from "@/contract/rules/passengers";
import { factsTable, printedPage } from "@/core/documents/printed-page";
import { formatDay } from "@/contract/rules/dates";
import { fareFacts, formatSpan, stopsOf } from "./flight-wording";
import { flightTexts } from "./flights.texts";

/** The reference, the passengers and the flights at their latest known times. */
export function bookingSections(
  booking: FlightBooking,
  language: Language,
): Markup {
  const t = flightTexts[language];
  const end = (code: string, time: string): Markup =>
    html`<td width="36%">
      <b>${localClock(time)}</b> · ${formatDay(localDay(time), language)}<br />
      ${cityOf(booking, code, language)} (${code})<br />
      <small>${booking.airports[code]?.name}</small>
    </td>`;
  const row = ({ flightNo, airline, from, to, live }: BookedSegment): Markup =>
    html`<tr>
      <td>
        <b
          >${flightNo}${live.status === "cancelled" && ` · ${t.statuses.cancelled}`}</b
        ><br />
        <small>${airline}</small>
      </td>
      ${end(from, live.departAt)}${end(to, live.arriveAt)}
    </tr>`;

  return html`<small>${t.reference}</small>
    <div class="code">${booking.pnr}</div>
    <table>
      <tr>
        <th colspan="2" width="64%">${t.passengers}</th>
        <th>${t.ticketNumber}</th>
      </tr>
      ${booking.passengers.map(
        (passenger, index) =>
          html`<tr>
            <td><b>${ticketName(passenger)}</b></td>
            <td>${t.types[passenger.type]}</td>
            <td>${booking.ticketNumbers[index]}</td>
          </tr>`,
      )}
    </table>
    ${journeysOf(booking.segments).map(
      (journey) =>
        html`<section>
          <h2>
            ${t[journey.direction]}
            <small
              >${formatSpan(journey.departAt, journey.arriveAt)} ·
              ${stopsOf(journey, language)}</small
            >
          </h2>
          <table>
            <tr>
              <th>${t.flight}</th>
              <th>${t.departure}</th>
              <th>${t.arrival}</th>
            </tr>
            ${journey.segments.map(row)}
          </table>
        </section>`,
    )}`;
}

export function ticketDocument(
  booking: FlightBooking,
  language: Language,
): string {
  const t = flightTexts[language];
  const total = { label: t.total, value: formatXof(booking.total, language) };
  return printedPage(
    language,
    t.eTicket,
    html`${bookingSections(booking, language)}<br />
      ${factsTable([...fareFacts(booking, language), total])}
      <p><small>${t.localTimes} ${t.atTheAirport}</small></p>`,
  );
}
