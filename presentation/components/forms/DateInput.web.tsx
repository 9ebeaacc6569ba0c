import type { ReactNode } from "react";
import type { DateInputProps } from "./date-input.interface";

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
      aria-label={label}
      aria-invalid={invalid}
      onChange={(event) => onChange(event.target.value)}
      className={`min-h-14 w-full min-w-0 rounded-2xl border-2 bg-transparent px-3 text-base text-main outline-none focus:border-badge ${invalid ? "border-failure" : "border-line"}`}
    />
  );
}
