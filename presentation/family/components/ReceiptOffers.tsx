import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { relativeRoute } from "@/contract/api/family.contract";
import { isSameTopUp } from "@/contract/api/topups.contract";
import { familyQuery } from "@/core/family/family.actions";
import { TARGET_FIELDS } from "@/core/family/relatives";
import { topUpQuery } from "@/core/topups/topups.actions";
import { Menu, MenuRow } from "@/presentation/components/MenuRow";
import { useRead } from "@/presentation/hooks/useRead";
import { useTexts } from "@/presentation/hooks/useTexts";
import { familyTexts } from "../family.texts";
import { monthlyTexts } from "../monthly.texts";
import { MonthlyRow } from "./MonthlyRow";
import { MonthlySheet } from "./MonthlySheet";
import { RelativeSheet } from "./RelativeSheet";

/** On a top-up's receipt: save whom it was for, and repeat it every month. */
export function ReceiptOffers({ topUpId }: { topUpId: string }): ReactNode {
  const t = useTexts(familyTexts);
  const everyMonth = useTexts(monthlyTexts);
  const topUp = useRead(topUpQuery(topUpId)).data;
  const family = useRead(familyQuery).data;
  const [sheet, setSheet] = useState<"relative" | "monthly">();
  if (!topUp || !family) return null;

  const field = TARGET_FIELDS[topUp.kind];
  const relative =
    field && family.relatives.find((one) => one[field] === topUp.target);
  const monthly = family.monthly.find((one) => isSameTopUp(one, topUp));
  const close = (): void => setSheet(undefined);

  return (
    <>
      {(field || !monthly) && (
        <Menu>
          {relative && (
            <MenuRow
              icon="heart"
              label={relative.name}
              detail={t.saved}
              onPress={() => router.push(relativeRoute(relative.id))}
            />
          )}
          {field && !relative && (
            <MenuRow
              icon="person-add"
              {...t.saveOffer}
              onPress={() => setSheet("relative")}
            />
          )}
          {!monthly && (
            <MenuRow
              icon="calendar"
              label={everyMonth.title}
              detail={everyMonth.offer}
              onPress={() => setSheet("monthly")}
            />
          )}
        </Menu>
      )}
      {monthly && <MonthlyRow monthly={monthly} />}
      {sheet === "monthly" && (
        <MonthlySheet topUpId={topUpId} onClose={close} />
      )}
      {sheet === "relative" && field && (
        <RelativeSheet
          title={t.saveOffer.label}
          known={{ [field]: topUp.target }}
          candidates={family.relatives.filter((one) => !one[field])}
          onClose={close}
        />
      )}
    </>
  );
}
