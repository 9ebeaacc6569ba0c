import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import {
  calendarLinkForm,
  sourceKey,
  type CalendarSource,
} from "@/contract/api/calendars.contract";
import {
  importCalendarFile,
  importCalendarLink,
} from "@/core/hosting/calendar.actions";
import { Notice } from "@/presentation/components/feedback/Notice";
import { Chips } from "@/presentation/components/forms/Chips";
import { TextField } from "@/presentation/components/forms/TextField";
import { Sheet } from "@/presentation/components/layout/Sheet";
import { WriteButton } from "@/presentation/components/WriteButton";
import { useSchemaForm } from "@/presentation/hooks/useSchemaForm";
import { useTexts } from "@/presentation/hooks/useTexts";
import { useWrite } from "@/presentation/hooks/useWrite";
import { syncTexts } from "../calendar.texts";

const USUAL_SITES = ["Airbnb", "Booking.com", "Abritel"];

interface Props {
  id: string;
  sources: CalendarSource[];
  onClose(): void;
}

export function ImportCalendarSheet({
  id,
  sources,
  onClose,
}: Props): ReactNode {
  const t = useTexts(syncTexts);
  const isImported = (name: string): boolean =>
    sources.some((source) => sourceKey(source.name) === sourceKey(name));
  const form = useSchemaForm(calendarLinkForm, {
    name: USUAL_SITES.find((site) => !isImported(site)) ?? "",
    url: "",
  });
  const name = useWatch({ control: form.control, name: "name" });
  const link = useWrite(importCalendarLink, { form, onSuccess: onClose });
  const file = useWrite(importCalendarFile, {
    form,
    onSuccess: (isSent) => isSent && onClose(),
  });

  return (
    <Sheet title={t.add} onClose={onClose}>
      <TextField control={form.control} name="name" label={t.name} />
      <Chips
        fill
        label={t.name}
        options={USUAL_SITES.map((value) => ({ value, label: value }))}
        value={name}
        onChange={(site) =>
          form.setValue("name", site, { shouldValidate: true })
        }
      />
      {isImported(name) && <Notice tone="waiting" text={t.replaces} />}
      <TextField
        control={form.control}
        name="url"
        label={t.link}
        hint={t.linkHint}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <WriteButton
        write={link}
        label={t.importLink}
        onPress={form.handleSubmit((typed) => link.run({ id, ...typed }))}
      />
      <WriteButton
        write={file}
        variant="link"
        icon="document-outline"
        label={t.importFile}
        onPress={async () =>
          (await form.trigger("name")) && file.run({ id, name })
        }
      />
    </Sheet>
  );
}
