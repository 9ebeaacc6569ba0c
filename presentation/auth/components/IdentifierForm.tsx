import { getCalendars, getLocales } from "expo-localization";
import { getCountryCallingCode } from "libphonenumber-js/mobile";
import { useMemo, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import type { ServerConfig } from "@/contract/api/system.contract";
import { identifierFormSchema } from "@/core/auth/sign-in-validations";
import { PickerField } from "@/presentation/components/forms/PickerField";
import { Segments } from "@/presentation/components/forms/Segments";
import { TextField } from "@/presentation/components/forms/TextField";
import { WriteButton } from "@/presentation/components/WriteButton";
import { useCountryOptions } from "@/presentation/hooks/useCountryOptions";
import { useSchemaForm } from "@/presentation/hooks/useSchemaForm";
import { useTexts } from "@/presentation/hooks/useTexts";
import { useWrite } from "@/presentation/hooks/useWrite";
import { authTexts } from "../auth.texts";

interface Props {
  methods: ServerConfig["signInMethods"];
  sendCode(identifier: string): Promise<unknown>;
  onSent(identifier: string): void;
}

/** Phones in Abidjan are often set to France, so the time zone is the better clue. */
function likelyCountry(): string {
  const isInEurope = getCalendars()[0].timeZone?.startsWith("Europe/");
  return (isInEurope && getLocales()[0].regionCode) || "CI";
}

export function IdentifierForm({
  methods,
  sendCode,
  onSent,
}: Props): ReactNode {
  const t = useTexts(authTexts);
  const countries = useCountryOptions();
  const callingCodes = useMemo(
    () =>
      countries.map((country) => ({
        ...country,
        detail: `+${getCountryCallingCode(country.value)}`,
      })),
    [countries],
  );
  const { control, handleSubmit, setValue } = useSchemaForm(
    identifierFormSchema,
    {
      method: methods[0],
      country: likelyCountry(),
      phone: "",
      email: "",
    },
  );
  const method = useWatch({ control, name: "method" });
  const send = useWrite(sendCode, {
    onSuccess: (_sent, identifier) => onSent(identifier),
  });
  const submit = handleSubmit(({ identifier }) => send.run(identifier));

  return (
    <>
      {methods.length > 1 && (
        <Segments
          options={methods.map((value) => ({ value, label: t.methods[value] }))}
          value={method}
          onChange={(value) => setValue("method", value)}
        />
      )}
      {method === "phone" && (
        <>
          <PickerField
            control={control}
            name="country"
            label={t.phoneCountry}
            options={callingCodes}
          />
          <TextField
            control={control}
            name="phone"
            label={t.phone}
            inputMode="tel"
            autoComplete="tel"
            onSubmitEditing={() => submit()}
          />
        </>
      )}
      {method === "email" && (
        <TextField
          control={control}
          name="email"
          label={t.email}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={() => submit()}
        />
      )}
      <WriteButton write={send} label={t.sendCode} onPress={submit} />
    </>
  );
}
