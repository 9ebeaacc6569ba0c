import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { AppText } from "@/presentation/components/AppText";

const LOOKS = {
  mine: "self-end rounded-br-md bg-brand",
  unsent: "self-end rounded-br-md bg-brand/50",
  theirs: "self-start rounded-bl-md bg-card",
  reported: "self-start rounded-bl-md border-2 border-failure bg-card",
};

interface Props {
  look: keyof typeof LOOKS;
  /** Read out by screen readers, which cannot tell the two sides apart. */
  author: string;
  text: string;
  /** The time, or how sending is going. */
  note?: string;
  onPress?(): void;
}

export function Bubble({
  look,
  author,
  text,
  note,
  onPress,
}: Props): ReactNode {
  return (
    <Pressable
      role={onPress ? "button" : "group"}
      aria-label={[author, text, note].filter(Boolean).join(", ")}
      tabIndex={onPress ? 0 : -1}
      onPress={onPress}
      onLongPress={onPress}
      className={`max-w-[85%] gap-0.5 rounded-2xl px-3 py-2 active:opacity-70 ${LOOKS[look]}`}
    >
      <AppText color="main">{text}</AppText>
      {note ? (
        <AppText
          variant="small"
          color={look === "mine" ? "main" : "body"}
          className="text-right"
        >
          {note}
        </AppText>
      ) : null}
    </Pressable>
  );
}
