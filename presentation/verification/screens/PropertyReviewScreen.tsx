import type { ReactNode } from "react";
import { formatIdentifier } from "@/contract/api/auth.contract";
import { formatXof } from "@/contract/rules/money";
import { formatPin } from "@/contract/rules/pin";
import { stayWords } from "@/contract/rules/stay-words";
import { reviewedPropertyQuery } from "@/core/hosting/verification.actions";
import { AppText } from "@/presentation/components/AppText";
import { Card } from "@/presentation/components/Card";
import { CopyRow } from "@/presentation/components/CopyRow";
import { QueryScreen } from "@/presentation/components/layout/QueryScreen";
import { Screen } from "@/presentation/components/layout/Screen";
import { Section } from "@/presentation/components/layout/Section";
import { useRead } from "@/presentation/hooks/useRead";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { PropertyStanding } from "@/presentation/hosting/components/PropertyRow";
import { PlaceMap } from "@/presentation/maps/PlaceMap";
import { bookingTexts } from "@/presentation/stays/bookings.texts";
import { AmenityList } from "@/presentation/stays/components/AmenityList";
import { HouseRules } from "@/presentation/stays/components/HouseRules";
import { ListingHeading } from "@/presentation/stays/components/ListingHeading";
import { ListingMedia } from "@/presentation/stays/components/ListingMedia";
import { listingTexts, searchTexts } from "@/presentation/stays/stays.texts";
import { VerdictBar } from "../components/VerdictBar";
import { verificationTexts } from "../verification.texts";

export function PropertyReviewScreen({ id }: { id: string }): ReactNode {
  const t = useTexts(verificationTexts);
  const { address, coordinates } = useTexts(bookingTexts);
  const { rules } = useTexts(listingTexts);
  const { perNight } = useTexts(searchTexts);
  const { guestCount } = useTexts(stayWords);
  const language = useLanguage();

  return (
    <QueryScreen title={t.title} query={useRead(reviewedPropertyQuery(id))}>
      {(property) => (
        <Screen title={t.title} footer={<VerdictBar property={property} />}>
          <ListingMedia property={property}>
            <PropertyStanding property={property} />
            <ListingHeading
              home={property}
              detail={`${guestCount(property.capacity)} · ${perNight(formatXof(property.nightlyXof, language))}`}
            />
          </ListingMedia>
          <Card>
            <AppText variant="strong">{property.hostName}</AppText>
            {property.hostContact ? (
              <CopyRow
                label={t.contact}
                value={formatIdentifier(property.hostContact)}
              />
            ) : null}
            <CopyRow label={address} value={property.address} />
            <CopyRow label={coordinates} value={formatPin(property)} />
          </Card>
          <PlaceMap name={property.title} pin={property} />
          {property.description ? (
            <AppText>{property.description}</AppText>
          ) : null}
          <AmenityList amenities={property.amenities} />
          <Section title={rules}>
            <HouseRules rules={property.rules} />
          </Section>
          {property.arrivalNotes ? (
            <Section title={t.arrivalNotes}>
              <AppText>{property.arrivalNotes}</AppText>
            </Section>
          ) : null}
        </Screen>
      )}
    </QueryScreen>
  );
}
