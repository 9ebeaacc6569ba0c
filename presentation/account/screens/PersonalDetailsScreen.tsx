import type { ReactNode } from "react";
import { accountQuery } from "@/core/auth/auth.actions";
import { showToast } from "@/core/notifications/toast.store";
import { ProfileForm } from "@/presentation/auth/components/ProfileForm";
import { commonTexts } from "@/presentation/components/common.texts";
import { Loaded } from "@/presentation/components/feedback/Loaded";
import { Screen } from "@/presentation/components/layout/Screen";
import { goBack } from "@/presentation/components/layout/ScreenFrame";
import { useRead } from "@/presentation/hooks/useRead";
import { useTexts } from "@/presentation/hooks/useTexts";
import { settingsTexts } from "../settings.texts";

export function PersonalDetailsScreen(): ReactNode {
  const t = useTexts(settingsTexts);
  const { save } = useTexts(commonTexts);

  function finish(): void {
    showToast({ title: t.profileSaved });
    goBack();
  }

  return (
    <Screen title={t.profile}>
      <Loaded query={useRead(accountQuery)}>
        {(user) => (
          <ProfileForm user={user} submitLabel={save} onSaved={finish} />
        )}
      </Loaded>
    </Screen>
  );
}
