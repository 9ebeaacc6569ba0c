import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import type { PassengerType } from "@/contract/api/flights.contract";
import {
  PASSPORT_SEXES,
  type Identity,
  type Traveller,
} from "@/contract/api/travellers.contract";
import { localDay, type Journey } from "@/contract/rules/itinerary";
import { dayInAbidjan } from "@/contract/rules/nights";
import { passengerTypeOn, ticketName } from "@/contract/rules/passengers";
import { passportValidity, printedName } from "@/contract/rules/passport";
import { serverNow } from "@/core/system/server-time";
import { AppText } from "@/presentation/components/AppText";
import { Card } from "@/presentation/components/Card";
import { Notice } from "@/presentation/components/feedback/Notice";
import { ChipsField } from "@/presentation/components/forms/ChipsField";
import { ChoiceRow } from "@/presentation/components/forms/ChoiceRow";
import { DateField } from "@/presentation/components/forms/DateField";
import { PickerField } from "@/presentation/components/forms/PickerField";
import type { PickerOption } from "@/presentation/components/forms/PickerSheet";
import { TextField } from "@/presentation/components/forms/TextField";
import { useTexts } from "@/presentation/hooks/useTexts";
import type { PassengerForm } from "../hooks/usePassengerForm";
import { passengerTexts } from "../passengers.texts";
import { TravellerChips } from "./TravellerChips";

// A keyboard must neither correct a name nor learn a passport number.
const AS_TYPED = {
  autoCorrect: false,
  autoComplete: "off",
  spellCheck: false,
} as const;

interface Props {
  form: PassengerForm;
  index: number;
  type: PassengerType;
  lastJourney: Journey;
  travellers: Traveller[];
  countries: PickerOption[];
}

interface Binding {
  control: PassengerForm["control"];
  name: `passengers.${number}.${keyof Identity}`;
  label: string;
}

export function PassengerFields({
  form,
  index,
  type,
  lastJourney,
  travellers,
  countries,
}: Props): ReactNode {
  const t = useTexts(passengerTexts);
  const { control, setValue } = form;
  const entry = useWatch({ control, name: `passengers.${index}` });
  const saved = travellers.find(({ id }) => id === entry.travellerId);
  const [surname, givenNames] = [
    printedName(entry.surname),
    printedName(entry.givenNames ?? ""),
  ];
  const hasSingleName = entry.givenNames === null;
  const validity = passportValidity(
    entry.passportExpiry,
    localDay(lastJourney.arriveAt),
  );

  const bind = (field: keyof Identity): Binding => ({
    control,
    name: `passengers.${index}.${field}`,
    label: t[field],
  });
  // Another name is another person, who must not travel on the saved passport.
  const forgetSaved = (): void =>
    setValue(`passengers.${index}.travellerId`, null);
  const nameField = (field: "surname" | "givenNames"): ReactNode => (
    <TextField
      {...bind(field)}
      {...AS_TYPED}
      autoCapitalize="words"
      placeholder={t.asInPassport}
      onChangeText={forgetSaved}
    />
  );
  const toggleSingleName = (): void => {
    const name = `passengers.${index}.givenNames` as const;
    setValue(name, hasSingleName ? "" : null);
    form.clearErrors(name);
    forgetSaved();
  };

  return (
    <>
      <TravellerChips
        form={form}
        index={index}
        travellers={travellers.filter(
          ({ birthDate }) =>
            passengerTypeOn(birthDate, localDay(lastJourney.departAt)) === type,
        )}
      />
      {nameField("surname")}
      {!hasSingleName && nameField("givenNames")}
      {!givenNames && (
        <ChoiceRow
          role="checkbox"
          label={t.singleName}
          checked={hasSingleName}
          onPress={toggleSingleName}
        />
      )}
      {surname || givenNames ? (
        <Card className="gap-0.5 px-4 py-3">
          <AppText variant="caption">{t.onTicket}</AppText>
          <AppText variant="strong">
            {ticketName({ surname, givenNames })}
          </AppText>
          <AppText variant="caption">{t.checkPrinted}</AppText>
        </Card>
      ) : null}
      <ChipsField
        fill
        {...bind("sex")}
        options={PASSPORT_SEXES.map((value) => ({
          value,
          label: t.sexes[value],
        }))}
      />
      <DateField {...bind("birthDate")} max={dayInAbidjan(serverNow())} />
      <PickerField {...bind("nationality")} options={countries} />
      <TextField
        {...bind("passportNumber")}
        {...AS_TYPED}
        autoCapitalize="characters"
        placeholder={saved && `•••••••${saved.passportEnding}`}
        hint={saved && t.savedNumber}
      />
      <DateField {...bind("passportExpiry")} />
      {validity === "short" && <Notice tone="waiting" text={t.shortValidity} />}
      {!saved && (
        <ChoiceRow
          role="checkbox"
          label={t.remember}
          detail={t.rememberDetail}
          checked={Boolean(entry.remember)}
          onPress={() =>
            setValue(`passengers.${index}.remember`, !entry.remember)
          }
        />
      )}
    </>
  );
}
