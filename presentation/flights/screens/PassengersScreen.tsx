import { useState, type ReactNode } from "react";
import { useFormState } from "react-hook-form";
import type { FlightOffer } from "@/contract/api/flights.contract";
import { lastJourney, routeName } from "@/contract/rules/itinerary";
import { formatXof } from "@/contract/rules/money";
import { seatsOf } from "@/contract/rules/passengers";
import { isRefusal } from "@/core/api/api-error";
import {
  flightOfferQuery,
  reserveFlight,
  travellersQuery,
} from "@/core/flights/flights.actions";
import { useReserve } from "@/presentation/checkout/hooks/useReserve";
import { Button } from "@/presentation/components/Button";
import { commonTexts } from "@/presentation/components/common.texts";
import { FactRows } from "@/presentation/components/FactRows";
import { Notice } from "@/presentation/components/feedback/Notice";
import { FormProblems } from "@/presentation/components/forms/FormProblems";
import { QueryScreen } from "@/presentation/components/layout/QueryScreen";
import { Screen } from "@/presentation/components/layout/Screen";
import { goBack } from "@/presentation/components/layout/ScreenFrame";
import { Section } from "@/presentation/components/layout/Section";
import { Sheet } from "@/presentation/components/layout/Sheet";
import { WriteButton } from "@/presentation/components/WriteButton";
import { useCountryOptions } from "@/presentation/hooks/useCountryOptions";
import { usePagedRead, useRead } from "@/presentation/hooks/useRead";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { JourneyDetails } from "../components/JourneyDetails";
import { OfferCard } from "../components/OfferCard";
import { PassengerFields } from "../components/PassengerFields";
import { fareFacts } from "../flight-wording";
import { flightTexts } from "../flights.texts";
import {
  usePassengerForm,
  type PassengerForm,
} from "../hooks/usePassengerForm";
import { passengerTexts } from "../passengers.texts";

interface OfferProps {
  offer: FlightOffer;
  /** The price at which the list showed it. */
  listedTotal: number | undefined;
}

function ReserveButton({
  offer,
  listedTotal = offer.total,
  form,
}: OfferProps & { form: PassengerForm }): ReactNode {
  const t = useTexts(passengerTexts);
  const common = useTexts(commonTexts);
  const language = useLanguage();
  const reserve = useReserve("flight", reserveFlight, form);
  const { errors } = useFormState({ control: form.control });
  const { error } = reserve;
  // The refusal has the new price before the offer has been read again.
  const refusedFor = isRefusal(error, "price_changed")
    ? error.refusal.amount
    : undefined;
  const total = refusedFor ?? offer.total;
  const isNewPrice = total !== listedTotal;

  if (isRefusal(error, "offer_gone")) {
    return (
      <>
        <Notice tone="failure" text={error.message} />
        <Button label={t.otherFlight} onPress={goBack} />
      </>
    );
  }
  return (
    <>
      <FormProblems errors={errors.passengers?.filter?.(Boolean) ?? []} />
      {isNewPrice && (
        <Notice
          tone="waiting"
          text={t.newPrice(
            formatXof(listedTotal, language),
            formatXof(total, language),
          )}
        />
      )}
      <WriteButton
        write={
          refusedFor && isNewPrice ? { ...reserve, notice: undefined } : reserve
        }
        label={
          isNewPrice
            ? t.acceptPrice
            : `${common.continue} · ${formatXof(total, language)}`
        }
        onPress={form.handleSubmit((list) =>
          reserve.run({ ...list, offerId: offer.id, total }),
        )}
      />
    </>
  );
}

function Passengers({ offer, listedTotal }: OfferProps): ReactNode {
  const t = useTexts(flightTexts);
  const { showDetails } = useTexts(passengerTexts);
  const language = useLanguage();
  const [showsDetails, setShowsDetails] = useState(false);
  const form = usePassengerForm(offer);
  const shared = {
    form,
    lastJourney: lastJourney(offer.segments),
    travellers: usePagedRead(travellersQuery).data ?? [],
    countries: useCountryOptions(),
  };

  return (
    <Screen
      title={t.passengers}
      footer={
        <ReserveButton offer={offer} listedTotal={listedTotal} form={form} />
      }
    >
      <Section
        title={routeName(offer, language)}
        action={{ label: showDetails, onPress: () => setShowsDetails(true) }}
      >
        <OfferCard offer={offer} />
      </Section>
      {seatsOf(offer.party).map((type, index) => (
        <Section
          key={index}
          title={`${t.passenger(index + 1)} · ${t.types[type]}`}
        >
          <PassengerFields {...shared} index={index} type={type} />
        </Section>
      ))}
      {showsDetails && (
        <Sheet title={showDetails} onClose={() => setShowsDetails(false)}>
          <JourneyDetails itinerary={offer} />
          <FactRows facts={fareFacts(offer, language)} />
        </Sheet>
      )}
    </Screen>
  );
}

export function PassengersScreen({
  offerId,
  listedTotal,
}: {
  offerId: string;
  listedTotal: number | undefined;
}): ReactNode {
  return (
    <QueryScreen
      title={useTexts(flightTexts).passengers}
      query={useRead(flightOfferQuery(offerId))}
    >
      {(offer) => <Passengers offer={offer} listedTotal={listedTotal} />}
    </QueryScreen>
  );
}
