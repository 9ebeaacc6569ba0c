import type { Relative } from "@/contract/api/family.contract";
import type { TopUpKind } from "@/contract/api/topups.contract";
import { detectOperator, formatPhone } from "@/contract/rules/phone";

/** Where a relative keeps the target of each kind of top-up. */
export const TARGET_FIELDS: Partial<Record<TopUpKind, "phone" | "meter">> = {
  airtime: "phone",
  data: "phone",
  electricity: "meter",
};

export function recipientOf(
  relative: Relative,
  kind: TopUpKind,
): { target: string; operator: string } | undefined {
  const field = TARGET_FIELDS[kind];
  const target = field && relative[field];
  if (!target) return undefined;
  if (field === "meter") return { target, operator: "" };
  return {
    target: formatPhone(target),
    operator: relative.operator ?? detectOperator(target) ?? "",
  };
}

export function topUpRouteFor(
  relative: Relative,
  kind: TopUpKind = relative.phone ? "airtime" : "electricity",
): string {
  return `/topups?tab=${kind}&relativeId=${relative.id}`;
}
