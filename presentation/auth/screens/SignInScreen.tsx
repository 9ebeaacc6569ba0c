import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { sendSignInCode, signIn } from "@/core/auth/auth.actions";
import { useLanguageStore } from "@/core/language/language.store";
import { configQuery } from "@/core/system/system.actions";
import { AppText } from "@/presentation/components/AppText";
import { Button } from "@/presentation/components/Button";
import { Screen } from "@/presentation/components/layout/Screen";
import { useRead } from "@/presentation/hooks/useRead";
import { useTexts } from "@/presentation/hooks/useTexts";
import { authTexts } from "../auth.texts";
import { CodeForm } from "../components/CodeForm";
import { IdentifierForm } from "../components/IdentifierForm";

function switchLanguage(): void {
  useLanguageStore.setState(({ language }) => ({
    language: language === "fr" ? "en" : "fr",
  }));
}

export function SignInScreen(): ReactNode {
  const t = useTexts(authTexts);
  const methods = useRead(configQuery).data?.signInMethods ?? [
    "phone",
    "email",
  ];
  const [identifier, setIdentifier] = useState<string>();

  return (
    <>
      {/* Hidden rather than removed, so that going back finds the number as it was typed. */}
      <View className={identifier ? "hidden" : "flex-1"}>
        <Screen
          place="root"
          actions={
            <Button
              variant="link"
              compact
              icon="language"
              label={t.otherLanguage}
              onPress={switchLanguage}
            />
          }
        >
          <View className="gap-3 py-4">
            <AppText role="heading" variant="headline">
              {t.promise}
              {"\n"}
              <AppText variant="headline" color="accent">
                {t.promiseAccent}
              </AppText>
            </AppText>
            <AppText>{t.services}</AppText>
          </View>
          <IdentifierForm
            key={methods.join()}
            methods={methods}
            sendCode={sendSignInCode}
            onSent={setIdentifier}
          />
        </Screen>
      </View>
      {identifier && (
        <Screen title={t.codeTitle} onBack={() => setIdentifier(undefined)}>
          <CodeForm
            identifier={identifier}
            sendCode={sendSignInCode}
            verify={(code) => signIn({ identifier, code })}
          />
        </Screen>
      )}
    </>
  );
}
