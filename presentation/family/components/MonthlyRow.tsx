import type { ReactNode } from "react";
import type { MonthlyTopUp } from "@/contract/api/family.contract";
import { formatDay } from "@/contract/rules/dates";
import { formatXof } from "@/contract/rules/money";
import { stopMonthly } from "@/core/family/family.actions";
import { showToast } from "@/core/notifications/toast.store";
import { AppText } from "@/presentation/components/AppText";
import { Button } from "@/presentation/components/Button";
import { Notice } from "@/presentation/components/feedback/Notice";
import { RowCard } from "@/presentation/components/RowCard";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { useWrite } from "@/presentation/hooks/useWrite";
import { monthlyTexts } from "../monthly.texts";

export function MonthlyRow({ monthly }: { monthly: MonthlyTopUp }): ReactNode {
  const t = useTexts(monthlyTexts);
  const language = useLanguage();
  const { id, title, detail, amount, isAutomatic, nextOn } = monthly;
  const stop = useWrite(stopMonthly, {
    onSuccess: () => showToast({ title: t.stopped }),
  });
  const next = isAutomatic ? t.nextPayment : t.nextReminder;

  return (
    <>
      <RowCard
        title={`${title} · ${formatXof(amount, language)}`}
        detail={detail}
        trailing={
          <Button
            variant="secondary"
            compact
            label={t.stop}
            busy={stop.isPending}
            disabled={stop.isDisabled}
            onPress={() => stop.run({ id })}
          />
        }
      >
        <AppText variant="caption" color="progress">
          {next(formatDay(nextOn, language, "dayMonth"))}
        </AppText>
      </RowCard>
      {stop.notice && <Notice {...stop.notice} />}
    </>
  );
}
