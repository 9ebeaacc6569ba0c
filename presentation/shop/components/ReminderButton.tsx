import type { ReactNode } from "react";
import { setDropReminder, shopperQuery } from "@/core/shop/shop.actions";
import { WriteButton } from "@/presentation/components/WriteButton";
import { useRead } from "@/presentation/hooks/useRead";
import { useTexts } from "@/presentation/hooks/useTexts";
import { useWrite } from "@/presentation/hooks/useWrite";
import { shopTexts } from "../shop.texts";

export function ReminderButton({
  dropId,
  compact,
}: {
  dropId: string;
  compact?: boolean;
}): ReactNode {
  const t = useTexts(shopTexts);
  const isSet = useRead(shopperQuery).data?.remindedDropIds.includes(dropId);
  const write = useWrite(setDropReminder);
  return (
    <WriteButton
      write={write}
      compact={compact}
      variant={compact || isSet ? "secondary" : "primary"}
      icon={isSet ? "checkmark-circle" : "notifications-outline"}
      label={isSet ? t.reminded : t.remindMe}
      onPress={() => write.run({ id: dropId, wanted: !isSet })}
    />
  );
}
