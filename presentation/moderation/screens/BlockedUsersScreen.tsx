import type { ReactNode } from "react";
import { View } from "react-native";
import { blockedUsersQuery } from "@/core/moderation/moderation.actions";
import { AppText } from "@/presentation/components/AppText";
import { Avatar } from "@/presentation/components/Avatar";
import { ListScreen } from "@/presentation/components/layout/ListScreen";
import { RowCard } from "@/presentation/components/RowCard";
import { usePagedRead } from "@/presentation/hooks/useRead";
import { useTexts } from "@/presentation/hooks/useTexts";
import { UnblockButton } from "../components/UnblockButton";
import { moderationTexts } from "../moderation.texts";

export function BlockedUsersScreen(): ReactNode {
  const t = useTexts(moderationTexts);
  const blocked = usePagedRead(blockedUsersQuery);
  return (
    <ListScreen
      title={t.blockedUsers}
      list={blocked}
      header={
        blocked.data?.[0] && (
          <AppText variant="caption">{t.blockedDetail}</AppText>
        )
      }
      empty={{
        icon: "ban",
        title: t.nobodyBlocked,
        detail: t.nobodyBlockedDetail,
      }}
      renderItem={({ id, name }) => (
        <RowCard
          leading={<Avatar name={name} />}
          title={name}
          trailing={
            <View className="max-w-40">
              <UnblockButton key={id} userId={id} />
            </View>
          }
        />
      )}
    />
  );
}
