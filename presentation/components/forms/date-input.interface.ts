/** Values are `YYYY-MM-DD`, or `HH:mm` for a time, so that no time zone can shift them. */
export interface DateInputProps {
  label: string;
  mode?: "date" | "time";
  value: string;
  min?: string;
  max?: string;
  invalid?: boolean;
  onChange(value: string): void;
}
