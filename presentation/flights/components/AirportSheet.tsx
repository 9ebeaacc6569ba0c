import { keepPreviousData } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import type { Airport } from "@/contract/api/flights.contract";
import { airportsQuery } from "@/core/flights/flights.actions";
import { countryName } from "@/helpers/countries";
import { commonTexts } from "@/presentation/components/common.texts";
import { EmptyState } from "@/presentation/components/feedback/EmptyState";
import { Loaded } from "@/presentation/components/feedback/Loaded";
import { SearchBox } from "@/presentation/components/forms/SearchBox";
import { Sheet } from "@/presentation/components/layout/Sheet";
import { Pill } from "@/presentation/components/Pill";
import { RowCard } from "@/presentation/components/RowCard";
import { useDebounced } from "@/presentation/hooks/useDebounced";
import { useRead } from "@/presentation/hooks/useRead";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { flightSearchTexts } from "../search.texts";

interface Props {
  title: string;
  onChoose(airport: Airport): void;
  onClose(): void;
}

export function AirportSheet({ title, onChoose, onClose }: Props): ReactNode {
  const t = useTexts(flightSearchTexts);
  const { noResults } = useTexts(commonTexts);
  const language = useLanguage();
  const [typed, setTyped] = useState("");
  const airports = useRead(airportsQuery(useDebounced(typed.trim(), 150)), {
    placeholderData: keepPreviousData,
  });

  function renderList({ items }: { items: Airport[] }): ReactNode {
    if (items.length === 0)
      return (
        <EmptyState icon="search" title={noResults} detail={t.noAirport} />
      );
    return items.map((airport) => (
      <RowCard
        key={airport.code}
        title={airport.city[language]}
        detail={`${airport.name} · ${countryName(airport.country, language)}`}
        trailing={<Pill label={airport.code} tone="progress" />}
        onPress={() => {
          onChoose(airport);
          onClose();
        }}
      />
    ));
  }

  return (
    <Sheet tall title={title} onClose={onClose}>
      <View className="px-4 pb-3">
        <SearchBox
          autoFocus
          label={t.airportHint}
          maxLength={80}
          value={typed}
          onChangeText={setTyped}
        />
      </View>
      <ScrollView
        contentContainerClassName="gap-2 px-4 pb-4"
        keyboardShouldPersistTaps="handled"
      >
        <Loaded query={airports}>{renderList}</Loaded>
      </ScrollView>
    </Sheet>
  );
}
