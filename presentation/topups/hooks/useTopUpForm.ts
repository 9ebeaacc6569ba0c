import { useRef } from "react";
import type { UseFormReturn } from "react-hook-form";
import type { z } from "zod";
import type { Relative } from "@/contract/api/family.contract";
import {
  topUpRequestSchema,
  type TopUpKind,
  type TopUpRequest,
} from "@/contract/api/topups.contract";
import { recipientOf } from "@/core/family/relatives";
import { useSchemaForm } from "@/presentation/hooks/useSchemaForm";

type TopUpValues = z.input<typeof topUpRequestSchema>;
export type TopUpForm = UseFormReturn<TopUpValues, unknown, TopUpRequest>;

export function isForPhone(kind: TopUpKind): kind is "airtime" | "data" {
  return kind === "airtime" || kind === "data";
}

const blank = (kind: TopUpKind): TopUpValues => ({
  kind,
  target: "",
  operator: "",
  bundleId: "",
  amount: "",
});

/** One form for the four tabs. Each tab keeps what was typed, and the two phone tabs share a number. */
export function useTopUpForm(
  firstKind: TopUpKind,
  relative: Relative | undefined,
): {
  form: TopUpForm;
  switchKind(kind: TopUpKind): void;
} {
  const form = useSchemaForm(topUpRequestSchema, {
    ...blank(firstKind),
    ...(relative && recipientOf(relative, firstKind)),
  });
  const drafts = useRef<Partial<Record<TopUpKind, TopUpValues>>>({});

  function switchKind(kind: TopUpKind): void {
    const current = form.getValues();
    drafts.current[current.kind] = current;
    const shared = isForPhone(kind) &&
      isForPhone(current.kind) && {
        target: current.target,
        operator: current.operator,
      };
    form.reset({ ...(drafts.current[kind] ?? blank(kind)), ...shared });
  }

  return { form, switchKind };
}
