import type { ReactNode } from "react";
import { describeCancellation, stayWords } from "@/contract/rules/stay-words";
import { IconDisc } from "@/presentation/components/Icon";
import { RowCard } from "@/presentation/components/RowCard";
import { useServerNow } from "@/presentation/hooks/useServerNow";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";

export function CancellationTerms({ checkIn }: { checkIn: string }): ReactNode {
  return (
    <RowCard
      leading={<IconDisc name="arrow-undo" color="progress" />}
      title={useTexts(stayWords).cancellation}
      detail={describeCancellation(
        checkIn,
        useServerNow(30_000),
        useLanguage(),
      )}
    />
  );
}
