import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable } from "react-native";
import type { Conversation } from "@/contract/api/chat.contract";
import { AppText } from "@/presentation/components/AppText";
import { Icon } from "@/presentation/components/Icon";
import { Picture } from "@/presentation/media/components/Picture";

export function PropertyStrip({
  conversation,
}: {
  conversation: Conversation;
}): ReactNode {
  const {
    propertyId,
    propertyTitle,
    pictureUrl,
    otherId,
    participantIds: [guestId],
  } = conversation;
  return (
    <Pressable
      role="link"
      className="flex-row items-center gap-3 bg-card px-4 py-2 active:opacity-70"
      onPress={() =>
        router.push(
          `${otherId === guestId ? "/host/properties" : "/stays"}/${propertyId}`,
        )
      }
    >
      <Picture url={pictureUrl} width={40} className="h-10 w-10 rounded-lg" />
      <AppText variant="label" className="flex-1" numberOfLines={1}>
        {propertyTitle}
      </AppText>
      <Icon name="chevron-forward" color="muted" size={18} />
    </Pressable>
  );
}
