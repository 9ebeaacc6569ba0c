import type { ReactNode } from "react";
import type { DateInputProps } from "./date-input.interface";

/** What react-native-web gives text, and a plain input does not inherit. */
const SYSTEM_FONT =
  "-apple-system, BlinkMacSystemFont, Segoe UI, Roboto, Helvetica, Arial, sans-serif";

export function DateInput({
  label,
  mode = "date",
  invalid,
  onChange,
  ...range
}: DateInputProps): ReactNode {
  return (
    <input
      {...range}
      type={mode}
      style={{ colorScheme: "dark", fontFamily: SYSTEM_FONT }}
      aria-label={label}
      aria-invalid={invalid}
      onChange={(event) => onChange(event.target.value)}
      className={`min-h-14 w-full min-w-0 rounded-2xl border-2 bg-transparent px-3 text-base outline-none focus:border-badge focus:text-main ${range.value ? "text-main" : "text-muted"} ${invalid ? "border-failure" : "border-line"}`}
    />
  );
}
