import { parsePhoneNumberFromString } from "libphonenumber-js/mobile";
import type { ReactNode } from "react";
import {
  GENDERS,
  profileSchema,
  type User,
} from "@/contract/api/users.contract";
import { updateAccount } from "@/core/auth/auth.actions";
import { ChipsField } from "@/presentation/components/forms/ChipsField";
import { PickerField } from "@/presentation/components/forms/PickerField";
import { TextField } from "@/presentation/components/forms/TextField";
import { AskBeforeLeaving } from "@/presentation/components/layout/AskBeforeLeaving";
import { WriteButton } from "@/presentation/components/WriteButton";
import { useCountryOptions } from "@/presentation/hooks/useCountryOptions";
import { useSchemaForm } from "@/presentation/hooks/useSchemaForm";
import { useTexts } from "@/presentation/hooks/useTexts";
import { useWrite } from "@/presentation/hooks/useWrite";
import { authTexts } from "../auth.texts";

interface Props {
  user: User;
  submitLabel: string;
  onSaved?(): void;
}

export function ProfileForm({ user, submitLabel, onSaved }: Props): ReactNode {
  const t = useTexts(authTexts);
  const countries = useCountryOptions();
  const form = useSchemaForm(profileSchema, {
    name: user.name,
    country:
      user.country ||
      (parsePhoneNumberFromString(user.phone ?? "")?.country ?? ""),
    gender: user.gender,
  });
  const save = useWrite(updateAccount, { form, onSuccess: onSaved });

  return (
    <>
      <TextField
        control={form.control}
        name="name"
        label={t.name}
        autoComplete="name"
        autoCapitalize="words"
      />
      <PickerField
        control={form.control}
        name="country"
        label={t.country}
        options={countries}
      />
      <ChipsField
        control={form.control}
        name="gender"
        label={t.gender}
        optional
        options={GENDERS.map((value) => ({ value, label: t.genders[value] }))}
      />
      <WriteButton
        write={save}
        label={submitLabel}
        onPress={form.handleSubmit(save.run)}
      />
      {/* A newcomer has nowhere to go back to. */}
      {user.name !== "" && (
        <AskBeforeLeaving isDirty={form.formState.isDirty} write={save} />
      )}
    </>
  );
}
