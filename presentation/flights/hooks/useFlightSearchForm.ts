import { useEffect } from "react";
import type { UseFormReturn } from "react-hook-form";
import { z } from "zod";
import {
  flightSearchSchema,
  type FlightSearch,
} from "@/contract/api/flights.contract";
import { useFlightRouteStore } from "@/core/flights/flight-route.store";
import type { FlightSearchValues } from "@/core/flights/flights.actions";
import { useSchemaForm } from "@/presentation/hooks/useSchemaForm";

export type FlightSearchForm = UseFormReturn<
  FlightSearchValues,
  unknown,
  FlightSearch
>;

// The return date stays in the form, in case the user switches back.
const oneWaySchema = z
  .custom<FlightSearchValues>()
  .transform(({ returnDate: _, ...oneWay }) => oneWay)
  .pipe(flightSearchSchema);

/** The two airports live in their store, and the form follows it. */
export function useFlightSearchForm(isOneWay: boolean): FlightSearchForm {
  const { from, to } = useFlightRouteStore();
  const form = useSchemaForm<FlightSearchValues, FlightSearch>(
    isOneWay ? oneWaySchema : flightSearchSchema,
    {
      departDate: "",
      returnDate: "",
      adults: 1,
      children: 0,
      infants: 0,
      cabin: "economy",
    },
  );
  const { setValue, clearErrors } = form;
  useEffect(() => {
    setValue("from", from?.code ?? "");
    setValue("to", to?.code ?? "");
    clearErrors(["from", "to"]);
  }, [from, to, setValue, clearErrors]);
  return form;
}
