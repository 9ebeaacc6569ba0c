import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import type { Relative } from "@/contract/api/family.contract";
import { TOP_UP_FIELDS, type TopUpKind } from "@/contract/api/topups.contract";
import { recipientOf, TARGET_FIELDS } from "@/core/family/relatives";
import { configQuery } from "@/core/system/system.actions";
import { Chips } from "@/presentation/components/forms/Chips";
import { FieldFrame } from "@/presentation/components/forms/FieldFrame";
import { useRead } from "@/presentation/hooks/useRead";
import { useTexts } from "@/presentation/hooks/useTexts";
import type { TopUpForm } from "../hooks/useTopUpForm";
import { topUpTexts } from "../topups.texts";

interface Props {
  form: TopUpForm;
  kind: TopUpKind;
  relatives: Relative[];
}

export function RelativeChips({ form, kind, relatives }: Props): ReactNode {
  const t = useTexts(topUpTexts);
  const hasSms = useRead(configQuery).data?.signInMethods.includes("phone");
  const typed = useWatch({ control: form.control, name: "target" });
  const field = TARGET_FIELDS[kind];
  const reachable = relatives.filter((relative) => field && relative[field]);
  if (!field || reachable.length === 0) return null;

  const target = TOP_UP_FIELDS[kind].target.safeParse(typed).data;
  const chosen = reachable.find((relative) => relative[field] === target);
  const getsToken = hasSms && field === "meter" && chosen?.phone;

  function choose(id: string): void {
    const relative = reachable.find((one) => one.id === id);
    if (relative)
      form.reset({ ...form.getValues(), ...recipientOf(relative, kind) });
  }

  return (
    <FieldFrame
      label={t.relatives}
      hint={getsToken ? t.tokenBySms(chosen.name) : undefined}
    >
      <Chips
        label={t.relatives}
        options={reachable.map(({ id, name }) => ({ value: id, label: name }))}
        value={chosen?.id}
        onChange={choose}
      />
    </FieldFrame>
  );
}
