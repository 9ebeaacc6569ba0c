import { router } from "expo-router";
import type { FieldValues } from "react-hook-form";
import type { Purpose } from "@/contract/api/payments.contract";
import { checkoutRoute } from "@/contract/rules/routes";
import {
  useWrite,
  type Write,
  type WrittenForm,
} from "@/presentation/hooks/useWrite";

/** Reserves something, then opens the Payment screen for it. */
export function useReserve<Input, Values extends FieldValues>(
  purpose: Purpose,
  reserve: (input: Input) => Promise<{ id: string }>,
  form?: WrittenForm<Values>,
): Write<Input> {
  return useWrite(reserve, {
    keyed: true,
    form,
    onSuccess: ({ id }) => router.push(checkoutRoute(purpose, id)),
  });
}
