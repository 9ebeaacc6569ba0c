import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import type { FieldValues, Path, UseFormReturn } from "react-hook-form";
import { RefusalError, SlowCallError } from "@/core/api/api-error";
import { refreshQueries } from "@/core/api/query-client";
import { useErrorText } from "./useErrorText";
import { useIsOnline } from "./useIsOnline";

const SLOW_CALL_POLLS_MS = [3000, 10_000, 30_000];

export type WrittenForm<Values extends FieldValues> = Pick<
  UseFormReturn<Values>,
  "setError" | "getValues"
>;

interface WriteOptions<Input, Output, Values extends FieldValues> {
  onSuccess?(output: Output, input: Input): void;
  /** Shows the server's field messages beside this form's fields. */
  form?: WrittenForm<Values>;
  /** The write is safe to repeat, so after a timeout it is sent again until the server answers. */
  keyed?: boolean;
}

export interface WriteState {
  isPending: boolean;
  /** Offline, or already under way. */
  isDisabled: boolean;
  error: Error | null;
  /** What to tell the user, unless the form's fields already do. */
  notice: { text: string; tone: "failure" | "progress" } | undefined;
}

export interface Write<Input> extends WriteState {
  isDone: boolean;
  run(input: Input): void;
}

/** Every write goes through here. Whatever its outcome, the screens then show the server's state. */
export function useWrite<
  Input = void,
  Output = unknown,
  Values extends FieldValues = FieldValues,
>(
  action: (input: Input) => Promise<Output>,
  { onSuccess, form, keyed = false }: WriteOptions<Input, Output, Values> = {},
): Write<Input> {
  const isOnline = useIsOnline();
  // A second tap can come before the button is drawn disabled.
  const isRunning = useRef(false);

  function formMessages(error: Error | null): [Path<Values>, string][] {
    const fields =
      (error instanceof RefusalError && error.refusal.fields) || {};
    const messages = Object.entries(fields) as [Path<Values>, string][];
    return messages.filter(([name]) => form?.getValues(name) !== undefined);
  }

  const {
    mutate,
    isPending,
    isSuccess,
    failureReason: error,
  } = useMutation({
    mutationFn: (input: Input) => action(input),
    networkMode: "always",
    retry: (failures, cause) =>
      keyed && cause instanceof SlowCallError && failures < 8,
    onError: (cause) =>
      formMessages(cause).forEach(([name, message]) =>
        form?.setError(name, { message }),
      ),
    onSettled(_output, cause) {
      isRunning.current = false;
      void refreshQueries();
      if (cause instanceof SlowCallError)
        SLOW_CALL_POLLS_MS.forEach((delay) =>
          setTimeout(refreshQueries, delay),
        );
    },
  });
  const text = useErrorText(
    formMessages(error).length > 0 ? null : error,
    "write",
  );

  return {
    isPending,
    isDone: isSuccess,
    isDisabled: isPending || !isOnline,
    error,
    notice: text
      ? { text, tone: error instanceof SlowCallError ? "progress" : "failure" }
      : undefined,
    run(input) {
      if (isRunning.current || !isOnline) return;
      isRunning.current = true;
      mutate(input, { onSuccess: (output) => onSuccess?.(output, input) });
    },
  };
}
