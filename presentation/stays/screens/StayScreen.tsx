import { useMemo, useState, type ReactNode } from "react";
import type { Stay } from "@/contract/api/stays.contract";
import { formatDay } from "@/contract/rules/dates";
import { formatXof } from "@/contract/rules/money";
import { countNights } from "@/contract/rules/nights";
import { quoteStay } from "@/contract/rules/stay-price";
import { stayWords } from "@/contract/rules/stay-words";
import { useSessionStore } from "@/core/auth/session.store";
import { availabilityOf, findObstacle } from "@/core/stays/availability";
import { readTripPlan, type TripParams } from "@/core/stays/search-criteria";
import { stayQuery } from "@/core/stays/stays.actions";
import { MessageButton } from "@/presentation/chat/components/MessageButton";
import { AppText } from "@/presentation/components/AppText";
import { Avatar } from "@/presentation/components/Avatar";
import { Button } from "@/presentation/components/Button";
import { Notice } from "@/presentation/components/feedback/Notice";
import { IconDisc } from "@/presentation/components/Icon";
import { QueryScreen } from "@/presentation/components/layout/QueryScreen";
import { Screen } from "@/presentation/components/layout/Screen";
import { Section } from "@/presentation/components/layout/Section";
import { RowCard } from "@/presentation/components/RowCard";
import { useRead } from "@/presentation/hooks/useRead";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { PlaceMap } from "@/presentation/maps/PlaceMap";
import { ReportButton } from "@/presentation/moderation/components/ReportButton";
import { AmenityList } from "../components/AmenityList";
import { BookingBar } from "../components/BookingBar";
import { CancellationTerms } from "../components/CancellationTerms";
import { DatesSheet } from "../components/DatesSheet";
import { HouseRules } from "../components/HouseRules";
import { ListingHeading } from "../components/ListingHeading";
import { ListingMedia } from "../components/ListingMedia";
import { PriceCard } from "../components/PriceCard";
import { TripPlanRow } from "../components/TripPlanRow";
import { useToday } from "../hooks/useToday";
import { listingTexts, searchTexts } from "../stays.texts";

function StayOffer({
  stay,
  params,
}: {
  stay: Stay;
  params: TripParams;
}): ReactNode {
  const t = useTexts(listingTexts);
  const { perNight } = useTexts(searchTexts);
  const words = useTexts(stayWords);
  const language = useLanguage();
  const today = useToday();
  const isOwn = useSessionStore(
    ({ session }) => session?.userId === stay.hostId,
  );
  const [wanted, setPlan] = useState(() => readTripPlan(params, today));
  const [isChoosingDates, setIsChoosingDates] = useState(false);

  const plan = { ...wanted, guests: Math.min(wanted.guests, stay.capacity) };
  const availability = useMemo(() => availabilityOf(stay), [stay]);
  const obstacle = findObstacle(plan, availability, today);
  const price = quoteStay(plan, availability.priceOf);
  const chooseDates = (): void => setIsChoosingDates(true);

  return (
    <Screen
      title={t.title}
      footer={
        obstacle ? (
          <>
            <Notice tone="waiting" text={obstacle[language]} />
            <Button label={t.chooseDates} onPress={chooseDates} />
          </>
        ) : (
          // Rules that change on screen must be accepted again.
          <BookingBar
            key={stay.rules}
            stay={stay}
            plan={plan}
            total={price.total}
          />
        )
      }
    >
      <ListingMedia property={stay}>
        <ListingHeading
          home={stay}
          detail={t.upTo(words.guestCount(stay.capacity))}
        />
        <AppText variant="cardTitle" color="accent" className="-mt-2">
          {perNight(
            formatXof(Math.round(price.subtotal / countNights(plan)), language),
          )}
        </AppText>
        <TripPlanRow
          plan={plan}
          maxGuests={stay.capacity}
          onChange={setPlan}
          onPressDates={chooseDates}
        />
      </ListingMedia>
      {stay.visitedOn && (
        <RowCard
          leading={<IconDisc name="shield-checkmark" color="success" />}
          title={t.visitedOn(formatDay(stay.visitedOn, language))}
          detail={t.visitedDetail}
        />
      )}
      {stay.description ? <AppText>{stay.description}</AppText> : null}
      <RowCard
        leading={<Avatar name={stay.hostName} />}
        title={stay.hostName}
        detail={t.yourHost}
      />
      {!isOwn && <MessageButton to="host" about={{ propertyId: stay.id }} />}
      <AmenityList amenities={stay.amenities} />
      <Section title={t.location}>
        <PlaceMap name={stay.title} pin={stay} />
        <AppText variant="caption">{t.addressLater}</AppText>
      </Section>
      <Section title={t.rules}>
        <HouseRules rules={stay.rules} />
      </Section>
      {!obstacle && (
        <Section title={t.yourStay}>
          <PriceCard dates={plan} price={price} />
          <CancellationTerms checkIn={plan.checkIn} />
        </Section>
      )}
      {!isOwn && <ReportButton targetType="property" targetId={stay.id} />}
      {isChoosingDates && (
        <DatesSheet
          dates={plan}
          availability={availability}
          onChange={(dates) => setPlan({ ...plan, ...dates })}
          onClose={() => setIsChoosingDates(false)}
        />
      )}
    </Screen>
  );
}

export function StayScreen({
  id,
  ...params
}: TripParams & { id: string }): ReactNode {
  return (
    <QueryScreen
      title={useTexts(listingTexts).title}
      query={useRead(stayQuery(id))}
    >
      {(stay) => <StayOffer stay={stay} params={params} />}
    </QueryScreen>
  );
}
