import { useState, type ReactNode } from "react";
import { useFormState } from "react-hook-form";
import { Pressable, View } from "react-native";
import { useFlightRouteStore } from "@/core/flights/flight-route.store";
import { AppText } from "@/presentation/components/AppText";
import { Card } from "@/presentation/components/Card";
import { IconButton } from "@/presentation/components/IconButton";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import type { FlightSearchForm } from "../hooks/useFlightSearchForm";
import { flightSearchTexts } from "../search.texts";
import { AirportSheet } from "./AirportSheet";

type End = "from" | "to";

export function RouteFields({ form }: { form: FlightSearchForm }): ReactNode {
  const t = useTexts(flightSearchTexts);
  const language = useLanguage();
  const route = useFlightRouteStore();
  const { errors } = useFormState({ control: form.control });
  const [choosing, setChoosing] = useState<End>();

  function renderEnd(end: End): ReactNode {
    const airport = route[end];
    const error = errors[end]?.message;
    return (
      <Pressable
        role="button"
        onPress={() => setChoosing(end)}
        className="py-3 pl-4 pr-16 active:bg-line"
      >
        <AppText variant="caption">{t[end]}</AppText>
        <AppText
          variant={airport ? "section" : "cardTitle"}
          color={airport ? "main" : "muted"}
        >
          {airport?.city[language] ?? t.airportHint}
        </AppText>
        {airport && (
          <AppText variant="caption">{`${airport.code} · ${airport.name}`}</AppText>
        )}
        {error ? (
          <AppText role="alert" variant="caption" color="failure">
            {error}
          </AppText>
        ) : null}
      </Pressable>
    );
  }

  return (
    <Card className="py-1">
      {renderEnd("from")}
      <View
        className="z-10 -my-[22px] flex-row items-center pl-4 pr-3"
        pointerEvents="box-none"
      >
        <View className="h-px flex-1 bg-line" />
        <View className="rounded-full bg-page">
          <IconButton
            icon="swap-vertical"
            color="accent"
            label={t.swap}
            onPress={() =>
              useFlightRouteStore.setState({ from: route.to, to: route.from })
            }
          />
        </View>
      </View>
      {renderEnd("to")}
      {choosing && (
        <AirportSheet
          title={t[choosing]}
          onChoose={(airport) =>
            useFlightRouteStore.setState({ [choosing]: airport })
          }
          onClose={() => setChoosing(undefined)}
        />
      )}
    </Card>
  );
}
