import type { FlightBooking } from "@/contract/api/flights.contract";
import type { StayBooking } from "@/contract/api/stays.contract";
import type { Language } from "@/contract/language";
import { html, type Markup } from "@/contract/rules/html";
import { countNights } from "@/contract/rules/nights";
import { stayWords } from "@/contract/rules/stay-words";
import { formatPlace } from "@/contract/rules/towns";
import { factsTable, printedPage } from "@/core/documents/printed-page";
import { serverNow } from "@/core/system/server-time";
import { STAYS_COUNTRY } from "@/core/trips/trips";
import { countryName } from "@/helpers/countries";
import { formatDay, formatInstant } from "@/contract/rules/dates";
import { flightTexts } from "../flights/flights.texts";
import { bookingSections } from "../flights/ticket-document";
import { tripTexts } from "./trips.texts";

/** Fits a family's trip on one page. */
const TIGHTER = html`<style>
  body {
    font-size: 13px;
  }
  th,
  td {
    padding: 4px 0;
  }
  h2 {
    margin-top: 16px;
  }
</style>`;

export function visaDocument(
  flight: FlightBooking,
  stays: StayBooking[],
  language: Language,
): string {
  const t = tripTexts[language];
  const { nightCount, guestCount } = stayWords[language];

  function lodging(stay: StayBooking): Markup {
    const address = [
      stay.arrival?.address,
      formatPlace(stay),
      countryName(STAYS_COUNTRY, language),
    ];
    const dates = [stay.checkIn, stay.checkOut]
      .map((day) => formatDay(day, language))
      .join(" – ");
    const { receiptNo } = stay;
    return html`<section>
      <h2>${t.lodging}</h2>
      ${factsTable([
        { label: t.home, value: stay.title },
        { label: t.address, value: address.filter(Boolean).join(", ") },
        { label: t.host, value: stay.hostName },
        {
          label: t.dates,
          value: `${dates} · ${nightCount(countNights(stay))} · ${guestCount(stay.guests)}`,
        },
        { label: t.bookedBy, value: stay.guestName },
        ...(receiptNo ? [{ label: t.receipt, value: receiptNo }] : []),
      ])}
    </section>`;
  }

  const today = formatInstant(serverNow().toISOString(), language, "date");
  return printedPage(
    language,
    t.visaTitle,
    html`${TIGHTER}
      <p>
        ${t.visaIntro}<br /><small
          >${t.madeOn(today)} ${flightTexts[language].localTimes}</small
        >
      </p>
      ${bookingSections(flight, language)} ${stays.map(lodging)}`,
  );
}
