import { router } from "expo-router";
import { useMemo, useState, type ReactNode } from "react";
import { View } from "react-native";
import {
  CABIN_NAMES,
  flightSearchSchema,
  type FlightSearch,
} from "@/contract/api/flights.contract";
import { routeName } from "@/contract/rules/itinerary";
import { seatsOf } from "@/contract/rules/passengers";
import {
  arrangeOffers,
  OFFER_ORDERS,
  type OfferOrder,
} from "@/core/flights/arrange-offers";
import {
  flightOffersQuery,
  type FlightSearchValues,
} from "@/core/flights/flights.actions";
import { formatDay } from "@/contract/rules/dates";
import { AppText } from "@/presentation/components/AppText";
import { Chip, Chips } from "@/presentation/components/forms/Chips";
import { ListScreen } from "@/presentation/components/layout/ListScreen";
import { useRead } from "@/presentation/hooks/useRead";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { OfferCard } from "../components/OfferCard";
import { flightTexts } from "../flights.texts";
import { flightSearchTexts } from "../search.texts";

function SearchSummary({ search }: { search: FlightSearch }): ReactNode {
  const t = useTexts(flightTexts);
  const language = useLanguage();
  const days = [search.departDate, search.returnDate].flatMap((day) =>
    day ? formatDay(day, language, "weekday") : [],
  );
  return (
    <View>
      <AppText variant="strong">{days.join(" – ")}</AppText>
      <AppText variant="caption">
        {`${t.passengerCount(seatsOf(search).length)} · ${CABIN_NAMES[search.cabin][language]} · ${useTexts(flightSearchTexts).localTimes}`}
      </AppText>
    </View>
  );
}

export function FlightOffersScreen({
  search,
}: {
  search: FlightSearchValues;
}): ReactNode {
  const t = useTexts(flightSearchTexts);
  const language = useLanguage();
  const [order, setOrder] = useState<OfferOrder>("price");
  const [directOnly, setDirectOnly] = useState(false);
  const { data, error, refetch } = useRead(flightOffersQuery(search));
  const offers = useMemo(
    () => data && arrangeOffers(data.items, order, directOnly),
    [data, order, directOnly],
  );
  const anyOffer = data?.items[0];
  const validSearch = flightSearchSchema.safeParse(search).data;

  return (
    <ListScreen
      title={anyOffer ? routeName(anyOffer, language) : t.title}
      list={{ data: offers, error, refetch }}
      header={
        <>
          {validSearch && <SearchSummary search={validSearch} />}
          {anyOffer && (
            <View className="flex-row flex-wrap justify-between gap-2">
              <Chips
                fill
                label={t.sort}
                options={OFFER_ORDERS.map((value) => ({
                  value,
                  label: t.orders[value],
                }))}
                value={order}
                onChange={setOrder}
              />
              <Chip
                label={t.directOnly}
                selected={directOnly}
                onPress={() => setDirectOnly(!directOnly)}
              />
            </View>
          )}
        </>
      }
      empty={
        anyOffer
          ? {
              icon: "airplane",
              title: t.noDirect,
              action: { label: t.showAll, onPress: () => setDirectOnly(false) },
            }
          : {
              icon: "airplane",
              title: t.noFlight,
              detail: t.noFlightDetail,
              action: {
                label: t.changeSearch,
                onPress: () => router.dismissTo("/flights"),
              },
            }
      }
      renderItem={(offer) => (
        <OfferCard
          offer={offer}
          onPress={() =>
            router.push({
              pathname: "/flights/passengers",
              params: { offerId: offer.id, total: offer.total },
            })
          }
        />
      )}
    />
  );
}
