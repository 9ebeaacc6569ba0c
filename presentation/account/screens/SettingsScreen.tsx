import { router } from "expo-router";
import type { ReactNode } from "react";
import type { User } from "@/contract/api/users.contract";
import type { Language } from "@/contract/language";
import { formatPhone } from "@/contract/rules/phone";
import { accountQuery } from "@/core/auth/auth.actions";
import { useLanguageStore } from "@/core/language/language.store";
import { Loaded } from "@/presentation/components/feedback/Loaded";
import { Notice } from "@/presentation/components/feedback/Notice";
import type { Option } from "@/presentation/components/forms/Chips";
import { Segments } from "@/presentation/components/forms/Segments";
import { Screen } from "@/presentation/components/layout/Screen";
import { Section } from "@/presentation/components/layout/Section";
import { Menu, MenuRow } from "@/presentation/components/MenuRow";
import { useIsOffered } from "@/presentation/hooks/useIsOffered";
import { useRead } from "@/presentation/hooks/useRead";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { accountTexts } from "../account.texts";
import { SignOutButton } from "../components/SignOutButton";
import { settingsTexts } from "../settings.texts";

const LANGUAGE_OPTIONS: Option<Language>[] = [
  { value: "fr", label: "Français" },
  { value: "en", label: "English" },
];

const open = (page: string) => (): void => router.push(`/settings/${page}`);

function ProfileMenu({ user }: { user: User }): ReactNode {
  const t = useTexts(settingsTexts);
  return (
    <>
      <Menu>
        <MenuRow
          icon="person"
          label={t.profile}
          detail={user.name}
          onPress={open("profile")}
        />
        <MenuRow
          icon="call"
          label={t.phone.title}
          detail={user.phone ? formatPhone(user.phone) : t.add}
          onPress={open("phone")}
        />
        <MenuRow
          icon="mail"
          label={t.email.title}
          detail={user.email ?? t.add}
          onPress={open("email")}
        />
      </Menu>
      {!user.email && <Notice tone="accent" text={t.secondIdentifierAdvice} />}
    </>
  );
}

export function SettingsScreen(): ReactNode {
  const t = useTexts(settingsTexts);
  const account = useRead(accountQuery);
  const hasWhatsApp = useIsOffered("whatsapp");

  return (
    <Screen title={useTexts(accountTexts).settings}>
      <Loaded query={account}>{(user) => <ProfileMenu user={user} />}</Loaded>
      <Section title={t.language}>
        <Segments
          options={LANGUAGE_OPTIONS}
          value={useLanguage()}
          onChange={(language) => useLanguageStore.setState({ language })}
        />
      </Section>
      <Section title={t.preferences}>
        <Menu>
          <MenuRow
            icon="notifications"
            label={t.notifications}
            detail={
              account.data && t.mutedCount(account.data.mutedTopics.length)
            }
            onPress={open("notifications")}
          />
          {hasWhatsApp && (
            <MenuRow
              icon="logo-whatsapp"
              label="WhatsApp"
              detail={t.whatsAppDetail}
              onPress={open("whatsapp")}
            />
          )}
        </Menu>
      </Section>
      <Section title={t.privacy}>
        <Menu>
          <MenuRow icon="ban" label={t.blocked} onPress={open("blocked")} />
          <MenuRow
            icon="lock-closed"
            label={t.storedData}
            detail={t.storedDataDetail}
            onPress={open("data")}
          />
          <MenuRow
            danger
            icon="trash"
            label={t.deleteAccount}
            onPress={open("delete")}
          />
        </Menu>
      </Section>
      <SignOutButton />
    </Screen>
  );
}
