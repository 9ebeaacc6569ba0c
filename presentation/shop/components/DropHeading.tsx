import type { ReactNode } from "react";
import { View } from "react-native";
import type { Drop } from "@/contract/api/drops.contract";
import { AppText } from "@/presentation/components/AppText";
import { useDropClock } from "../hooks/useDropClock";
import { Countdown } from "./Countdown";
import { DropStatusPill } from "./DropStatusPill";
import { ReminderButton } from "./ReminderButton";

export function DropHeading({
  drop,
  isFirst,
}: {
  drop: Drop;
  isFirst: boolean;
}): ReactNode {
  const { status, countdown } = useDropClock(drop);
  return (
    <View className={`gap-2 ${isFirst ? "" : "pt-5"}`}>
      <View className="flex-row items-center gap-3">
        <AppText
          role="heading"
          aria-level={2}
          variant="title"
          className="flex-1"
        >
          {drop.title}
        </AppText>
        <DropStatusPill status={status} />
      </View>
      <Countdown text={countdown} />
      {status === "upcoming" && <ReminderButton dropId={drop.id} compact />}
    </View>
  );
}
