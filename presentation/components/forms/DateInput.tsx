import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { useState, type ReactNode } from "react";
import { Platform } from "react-native";
import { formatDay } from "@/contract/rules/dates";
import { useLanguage, useTexts } from "../../hooks/useTexts";
import { Button } from "../Button";
import { commonTexts } from "../common.texts";
import { Sheet } from "../layout/Sheet";
import type { DateInputProps } from "./date-input.interface";
import { PickerButton } from "./PickerButton";

export function DateInput({
  label,
  mode = "date",
  value,
  min,
  max,
  invalid,
  onChange,
}: DateInputProps): ReactNode {
  const t = useTexts(commonTexts);
  const language = useLanguage();
  const [draft, setDraft] = useState<Date>();

  const toDate = (text: string | undefined): Date | undefined =>
    text
      ? parseISO(mode === "date" ? `${text}T12:00` : `2000-01-01T${text}`)
      : undefined;
  const choose = (date: Date): void =>
    onChange(lightFormat(date, mode === "date" ? "yyyy-MM-dd" : "HH:mm"));
  const range = { mode, minimumDate: toDate(min), maximumDate: toDate(max) };

  function open(): void {
    const start = toDate(value || min || max) ?? new Date();
    if (Platform.OS === "ios") setDraft(start);
    else
      DateTimePickerAndroid.open({
        ...range,
        value: start,
        is24Hour: true,
        onValueChange: (_event, date) => choose(date),
      });
  }

  return (
    <>
      <PickerButton
        label={label}
        value={value && mode === "date" ? formatDay(value, language) : value}
        icon={mode === "date" ? "calendar-outline" : "time-outline"}
        invalid={invalid}
        onPress={open}
      />
      {draft && (
        <Sheet title={label} onClose={() => setDraft(undefined)}>
          <DateTimePicker
            {...range}
            value={draft}
            display="spinner"
            themeVariant="dark"
            locale={language}
            onValueChange={(_event, date) => setDraft(date)}
          />
          <Button
            label={t.choose}
            onPress={() => {
              choose(draft);
              setDraft(undefined);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
