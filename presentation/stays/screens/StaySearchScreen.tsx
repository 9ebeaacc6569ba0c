import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { MAX_GUESTS } from "@/contract/api/properties.contract";
import { countNights } from "@/contract/rules/nights";
import { ABIDJAN, ABIDJAN_COMMUNES } from "@/contract/rules/towns";
import {
  countFilters,
  NO_FILTERS,
  readTripPlan,
  type TripParams,
} from "@/core/stays/search-criteria";
import { stayResultsQuery } from "@/core/stays/stays.actions";
import {
  EmptyState,
  type EmptyStateProps,
} from "@/presentation/components/feedback/EmptyState";
import { Loaded } from "@/presentation/components/feedback/Loaded";
import { IconButton } from "@/presentation/components/IconButton";
import { ListScreen } from "@/presentation/components/layout/ListScreen";
import { ScreenFrame } from "@/presentation/components/layout/ScreenFrame";
import { useDeviceServices } from "@/presentation/hooks/useDeviceServices";
import { usePagedRead } from "@/presentation/hooks/useRead";
import { useTexts } from "@/presentation/hooks/useTexts";
import { DatesSheet } from "../components/DatesSheet";
import { DestinationPicker } from "../components/DestinationPicker";
import { ResultsMap } from "../components/ResultsMap";
import { StayCard } from "../components/StayCard";
import { StayFiltersSheet } from "../components/StayFiltersSheet";
import { TripPlanRow } from "../components/TripPlanRow";
import { useDestination } from "../hooks/useDestination";
import { useToday } from "../hooks/useToday";
import { searchTexts } from "../stays.texts";

export function StaySearchScreen({
  city,
  ...params
}: TripParams & { city?: string }): ReactNode {
  const t = useTexts(searchTexts);
  const { MapView } = useDeviceServices();
  const today = useToday();
  const choice = useDestination(city);
  const [plan, setPlan] = useState(() => readTripPlan(params, today));
  const [chosenFilters, setFilters] = useState(NO_FILTERS);
  const [sheet, setSheet] = useState<"dates" | "filters">();
  const [isMap, setIsMap] = useState(false);

  const { destination } = choice;
  const communes = destination.city === ABIDJAN ? ABIDJAN_COMMUNES : [];
  const filters =
    communes.length > 0
      ? chosenFilters
      : { ...chosenFilters, commune: undefined };
  const results = usePagedRead(stayResultsQuery(destination, plan, filters));
  const nights = countNights(plan);
  const open = (id: string): void =>
    router.push({ pathname: `/stays/${id}`, params: { ...plan } });
  const closeSheet = (): void => setSheet(undefined);

  const actions = (
    <>
      <IconButton
        icon="options-outline"
        label={t.filters}
        count={countFilters(filters)}
        onPress={() => setSheet("filters")}
      />
      {MapView && (
        <IconButton
          icon={isMap ? "list" : "map-outline"}
          label={isMap ? t.showList : t.showMap}
          onPress={() => setIsMap(!isMap)}
        />
      )}
    </>
  );
  const planRow = (
    <TripPlanRow
      plan={plan}
      maxGuests={MAX_GUESTS}
      onChange={setPlan}
      onPressDates={() => setSheet("dates")}
    />
  );
  const empty: EmptyStateProps = {
    icon: "bed-outline",
    title: t.empty,
    detail: destination.near ? t.emptyNearby : t.emptyDetail(destination.city),
    action: { label: t.changeDates, onPress: () => setSheet("dates") },
    ...(countFilters(filters) > 0 && {
      detail: t.emptyFiltered,
      action: { label: t.clearFilters, onPress: () => setFilters(NO_FILTERS) },
    }),
  };

  return (
    <>
      {isMap ? (
        <ScreenFrame
          title={destination.city ?? t.nearMe}
          actions={actions}
          onBack={() => setIsMap(false)}
        >
          <View className="flex-1 gap-3 p-4">
            {planRow}
            <Loaded query={results}>
              {(stays) =>
                stays.length === 0 ? (
                  <EmptyState {...empty} />
                ) : (
                  <ResultsMap
                    stays={stays}
                    nights={nights}
                    onOpen={open}
                    onMore={results.hasMore ? results.loadMore : undefined}
                  />
                )
              }
            </Loaded>
          </View>
        </ScreenFrame>
      ) : (
        <ListScreen
          title={t.title}
          actions={actions}
          list={results}
          empty={empty}
          header={
            <View className="gap-3">
              <DestinationPicker choice={choice} />
              {planRow}
            </View>
          }
          renderItem={(stay) => (
            <StayCard
              stay={stay}
              nights={nights}
              onPress={() => open(stay.id)}
            />
          )}
        />
      )}
      {sheet === "dates" && (
        <DatesSheet
          dates={plan}
          onChange={(dates) => setPlan({ ...plan, ...dates })}
          onClose={closeSheet}
        />
      )}
      {sheet === "filters" && (
        <StayFiltersSheet
          filters={filters}
          communes={communes}
          onChange={setFilters}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
