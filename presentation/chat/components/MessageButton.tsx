import { router } from "expo-router";
import type { ReactNode } from "react";
import type { Inquiry } from "@/contract/api/chat.contract";
import { threadRoute } from "@/contract/rules/routes";
import { openConversation } from "@/core/chat/chat.actions";
import { WriteButton } from "@/presentation/components/WriteButton";
import { useTexts } from "@/presentation/hooks/useTexts";
import { useWrite } from "@/presentation/hooks/useWrite";
import { chatTexts } from "../chat.texts";

export function MessageButton({
  to,
  about,
}: {
  to: "host" | "guest";
  about: Inquiry;
}): ReactNode {
  const t = useTexts(chatTexts);
  const open = useWrite(openConversation, {
    onSuccess: ({ id }) => router.push(threadRoute(id)),
  });
  return (
    <WriteButton
      write={open}
      variant="secondary"
      icon="chatbubble-outline"
      label={t.write[to]}
      onPress={() => open.run(about)}
    />
  );
}
