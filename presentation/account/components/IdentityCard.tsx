import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { formatIdentifier } from "@/contract/api/auth.contract";
import type { User } from "@/contract/api/users.contract";
import { formatInstant } from "@/contract/rules/dates";
import { AppText } from "@/presentation/components/AppText";
import { Avatar } from "@/presentation/components/Avatar";
import { Card } from "@/presentation/components/Card";
import { Icon } from "@/presentation/components/Icon";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { accountTexts } from "../account.texts";

export function IdentityCard({ user }: { user: User }): ReactNode {
  const t = useTexts(accountTexts);
  const language = useLanguage();
  return (
    <Card
      className="flex-row items-center gap-3 p-4"
      onPress={() => router.push("/settings")}
    >
      <Avatar name={user.name} size={56} />
      <View className="flex-1">
        <AppText variant="section" numberOfLines={2}>
          {user.name}
        </AppText>
        <AppText numberOfLines={1}>
          {formatIdentifier(user.phone ?? user.email ?? "")}
        </AppText>
        <AppText variant="small">
          {t.memberSince(formatInstant(user.createdAt, language, "month"))}
        </AppText>
      </View>
      <Icon name="chevron-forward" color="muted" size={18} />
    </Card>
  );
}
