import { router } from "expo-router";
import type { ReactNode } from "react";
import type { FlightBooking } from "@/contract/api/flights.contract";
import { dayInAbidjan, MAX_NIGHTS, shiftDay } from "@/contract/rules/nights";
import { describeDates, stayWords } from "@/contract/rules/stay-words";
import { serverNow } from "@/core/system/server-time";
import { STAYS_COUNTRY, visitOf, type Trip } from "@/core/trips/trips";
import { AppText } from "@/presentation/components/AppText";
import { Menu, MenuRow } from "@/presentation/components/MenuRow";
import { SharePdfButton } from "@/presentation/components/SharePdfButton";
import { useIsOffered } from "@/presentation/hooks/useIsOffered";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { tripTexts } from "../trips.texts";
import { visaDocument } from "../visa-document";

interface Props {
  trip: Trip;
  flight: FlightBooking;
}

/** What an upcoming flight still lacks, and its visa file once it has a stay. */
export function TripOffers({
  trip: { stays, esims },
  flight,
}: Props): ReactNode {
  const t = useTexts(tripTexts);
  const language = useLanguage();
  const [sellsStays, sellsEsims] = [
    useIsOffered("stays"),
    useIsOffered("esims"),
  ];

  const { airport, isAbroad, days, ...visit } = visitOf(flight);
  const today = dayInAbidjan(serverNow());
  const checkIn = visit.checkIn > today ? visit.checkIn : today;
  const longest = shiftDay(checkIn, MAX_NIGHTS);
  const checkOut = visit.checkOut < longest ? visit.checkOut : longest;
  const guests = flight.passengers.length;

  const needsStay =
    sellsStays &&
    airport?.country === STAYS_COUNTRY &&
    stays.length === 0 &&
    checkIn < checkOut;
  const needsEsim = sellsEsims && isAbroad && esims.length === 0;
  const suitsVisa =
    isAbroad &&
    flight.segments.some(({ direction }) => direction === "return") &&
    flight.segments.every(({ live }) => live.status !== "cancelled");

  return (
    <>
      {(needsStay || needsEsim) && (
        <Menu>
          {needsStay && (
            <MenuRow
              icon="bed"
              label={t.findStay}
              detail={`${describeDates({ checkIn, checkOut }, language)} · ${stayWords[language].guestCount(guests)}`}
              onPress={() =>
                router.push({
                  pathname: "/stays",
                  params: { city: airport.city.fr, checkIn, checkOut, guests },
                })
              }
            />
          )}
          {needsEsim && (
            <MenuRow
              icon="cellular"
              label={t.addEsim}
              detail={t.dataFor(days)}
              onPress={() =>
                router.push(`/esims/store/${airport?.country}?days=${days}`)
              }
            />
          )}
        </Menu>
      )}
      {suitsVisa && needsStay && (
        <AppText variant="caption">{t.visaHint}</AppText>
      )}
      {suitsVisa && stays.length > 0 && (
        <SharePdfButton
          variant="secondary"
          icon="document-text"
          label={t.visa}
          fileName={`Somogo-visa-${flight.pnr}`}
          renderHtml={() => visaDocument(flight, stays, language)}
        />
      )}
    </>
  );
}
