import type { ReactNode } from "react";
import { View } from "react-native";
import type { Drop } from "@/contract/api/drops.contract";
import { Button } from "@/presentation/components/Button";
import { Notice } from "@/presentation/components/feedback/Notice";
import { useTexts } from "@/presentation/hooks/useTexts";
import { useDropClock } from "../hooks/useDropClock";
import { shopTexts } from "../shop.texts";
import { Countdown } from "./Countdown";
import { ReminderButton } from "./ReminderButton";

interface Props {
  drop: Drop;
  /** Why nothing can be added. */
  obstacle: "soldOut" | "limitReached" | "allInCart" | "chooseSize" | undefined;
  onAdd(): void;
}

export function BuyBar({ drop, obstacle, onAdd }: Props): ReactNode {
  const t = useTexts(shopTexts);
  const { status, countdown } = useDropClock(drop);

  if (status === "upcoming") {
    return (
      <>
        <View className="items-center">
          <Countdown text={countdown} />
        </View>
        <ReminderButton dropId={drop.id} />
      </>
    );
  }
  if (status === "ended" || obstacle === "soldOut")
    return (
      <Button
        variant="secondary"
        label={status === "ended" ? t.saleOver : t.soldOut}
        disabled
        onPress={onAdd}
      />
    );
  return (
    <>
      {obstacle && <Notice tone="waiting" text={t[obstacle]} />}
      <Button
        icon="bag-add-outline"
        label={t.add}
        disabled={obstacle !== undefined}
        onPress={onAdd}
      />
    </>
  );
}
