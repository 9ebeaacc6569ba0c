import { useEffect, useState } from "react";
import type { DefaultValues, UseFormReturn } from "react-hook-form";
import type { z } from "zod";
import {
  passengerListSchema,
  type FlightOffer,
  type PassengerType,
} from "@/contract/api/flights.contract";
import { problem } from "@/contract/field-messages";
import { dayInAbidjan } from "@/contract/rules/nights";
import { passengerProblems, seatsOf } from "@/contract/rules/passengers";
import { queryClient } from "@/core/api/query-client";
import { accountQuery } from "@/core/auth/auth.actions";
import { serverNow } from "@/core/system/server-time";
import { useRead } from "@/presentation/hooks/useRead";
import { useSchemaForm } from "@/presentation/hooks/useSchemaForm";

type Values = z.input<typeof passengerListSchema>;
type Entry = Values["passengers"][number];
export type PassengerForm = UseFormReturn<
  Values,
  unknown,
  z.output<typeof passengerListSchema>
>;

/** Unsaved query data stays in memory only, and goes after five minutes or on sign-out. */
const DRAFT = "passenger draft";

function blankEntry(
  type: PassengerType,
  nationality: string,
): DefaultValues<Entry> {
  return {
    type,
    surname: "",
    givenNames: "",
    birthDate: "",
    nationality,
    passportNumber: "",
    passportExpiry: "",
    travellerId: null,
    remember: true,
  };
}

/** What was typed is still there after going back to choose another flight. */
export function usePassengerForm(offer: FlightOffer): PassengerForm {
  const { id: userId, country } = useRead(accountQuery).data ?? {};
  const [passengers] = useState(() => {
    const draft = queryClient.getQueryData<Entry[]>([DRAFT, userId]) ?? [];
    return seatsOf(offer.party).map(
      (type, index, seats) =>
        draft.filter((entry) => entry.type === type)[
          index - seats.indexOf(type)
        ] ?? blankEntry(type, country ?? ""),
    );
  });
  const schema = passengerListSchema.superRefine((list, context) => {
    const today = dayInAbidjan(serverNow());
    for (const { index, field, text } of passengerProblems(
      list.passengers,
      offer,
      today,
    ))
      context.addIssue(problem(text, "passengers", index, field));
  });
  const form = useSchemaForm(schema, { passengers });

  const { getValues } = form;
  useEffect(
    () => () => {
      // Removed first, so that its five minutes start again.
      queryClient.removeQueries({ queryKey: [DRAFT] });
      if (userId)
        queryClient.setQueryData([DRAFT, userId], getValues("passengers"));
    },
    [getValues, userId],
  );
  return form;
}
