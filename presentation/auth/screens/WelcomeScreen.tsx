import type { ReactNode } from "react";
import { View } from "react-native";
import { accountQuery, signOut } from "@/core/auth/auth.actions";
import { AppText } from "@/presentation/components/AppText";
import { Button } from "@/presentation/components/Button";
import { Loaded } from "@/presentation/components/feedback/Loaded";
import { Screen } from "@/presentation/components/layout/Screen";
import { useRead } from "@/presentation/hooks/useRead";
import { useTexts } from "@/presentation/hooks/useTexts";
import { authTexts } from "../auth.texts";
import { ProfileForm } from "../components/ProfileForm";

export function WelcomeScreen(): ReactNode {
  const t = useTexts(authTexts);
  return (
    <Screen place="root">
      <View className="gap-2 py-4">
        <AppText role="heading" variant="headline">
          {t.welcome}
        </AppText>
        <AppText>{t.welcomeDetail}</AppText>
      </View>
      <Loaded query={useRead(accountQuery)}>
        {(user) => <ProfileForm user={user} submitLabel={t.start} />}
      </Loaded>
      <Button variant="link" label={t.otherAccount} onPress={signOut} />
    </Screen>
  );
}
