import type { ReactNode } from "react";
import type { PurchaseFile } from "@/contract/api/desk.contract";
import { Card } from "@/presentation/components/Card";
import { Section } from "@/presentation/components/layout/Section";
import { Timeline } from "@/presentation/components/Timeline";
import { useTexts } from "@/presentation/hooks/useTexts";
import { deskTexts } from "../desk.texts";
import { fileTexts } from "../purchase-file.texts";

export function StaffLog({ actions }: PurchaseFile): ReactNode {
  const t = useTexts(fileTexts);
  const { deletedAccount } = useTexts(deskTexts);
  if (actions.length === 0) return null;

  const steps = actions.map(({ action, staffName, succeeded, createdAt }) => {
    const [, name = t.otherAction] =
      Object.entries(t.actions).find(([verb]) => action.endsWith(`/${verb}`)) ??
      [];
    return {
      label: `${succeeded ? name : t.refusedAction(name)} · ${staffName || deletedAccount}`,
      at: createdAt,
      isSetback: !succeeded,
    };
  });
  return (
    <Section title={t.log}>
      <Card>
        <Timeline steps={steps.reverse()} />
      </Card>
    </Section>
  );
}
