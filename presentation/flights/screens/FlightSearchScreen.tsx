import { lightFormat } from "date-fns/lightFormat";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { MAX_DAYS_AHEAD } from "@/contract/api/flights.contract";
import { shiftDay } from "@/contract/rules/nights";
import { serverNow } from "@/core/system/server-time";
import { Button } from "@/presentation/components/Button";
import { DateField } from "@/presentation/components/forms/DateField";
import { Segments } from "@/presentation/components/forms/Segments";
import { IconButton } from "@/presentation/components/IconButton";
import { Screen } from "@/presentation/components/layout/Screen";
import { useIsOnline } from "@/presentation/hooks/useIsOnline";
import { useTexts } from "@/presentation/hooks/useTexts";
import { PartyField } from "../components/PartyField";
import { RouteFields } from "../components/RouteFields";
import { useFlightSearchForm } from "../hooks/useFlightSearchForm";
import { passengerTexts } from "../passengers.texts";
import { flightSearchTexts } from "../search.texts";

const TRIP_KINDS = ["roundTrip", "oneWay"] as const;

export function FlightSearchScreen(): ReactNode {
  const t = useTexts(flightSearchTexts);
  const [kind, setKind] = useState<(typeof TRIP_KINDS)[number]>("roundTrip");
  const form = useFlightSearchForm(kind === "oneWay");
  const { control } = form;
  const departDate = useWatch({ control, name: "departDate" });
  const today = lightFormat(serverNow(), "yyyy-MM-dd");

  const dateField = (
    name: "departDate" | "returnDate",
    min: string,
  ): ReactNode => (
    <View className="min-w-0 flex-1">
      <DateField
        control={control}
        name={name}
        label={t[name]}
        min={min}
        max={shiftDay(today, MAX_DAYS_AHEAD)}
      />
    </View>
  );

  return (
    <Screen
      title={t.title}
      actions={
        <IconButton
          icon="people-outline"
          label={useTexts(passengerTexts).saved}
          onPress={() => router.push("/flights/travellers")}
        />
      }
      footer={
        <Button
          icon="search"
          label={t.search}
          disabled={!useIsOnline()}
          onPress={form.handleSubmit((params) =>
            router.push({ pathname: "/flights/offers", params }),
          )}
        />
      }
    >
      <Segments
        options={TRIP_KINDS.map((value) => ({ value, label: t[value] }))}
        value={kind}
        onChange={setKind}
      />
      <RouteFields form={form} />
      <View className="flex-row gap-3">
        {dateField("departDate", today)}
        {kind === "roundTrip" && dateField("returnDate", departDate || today)}
      </View>
      <PartyField form={form} />
    </Screen>
  );
}
