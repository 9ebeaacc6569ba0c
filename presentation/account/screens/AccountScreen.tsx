import { router } from "expo-router";
import type { ReactNode } from "react";
import { accountQuery } from "@/core/auth/auth.actions";
import { useRole } from "@/presentation/auth/hooks/useRole";
import { Loaded } from "@/presentation/components/feedback/Loaded";
import { Screen } from "@/presentation/components/layout/Screen";
import { LinkMenu, type MenuLink } from "@/presentation/components/LinkMenu";
import { Menu, MenuRow } from "@/presentation/components/MenuRow";
import { useRead } from "@/presentation/hooks/useRead";
import { useTexts } from "@/presentation/hooks/useTexts";
import { accountTexts } from "../account.texts";
import { IdentityCard } from "../components/IdentityCard";
import { SignOutButton } from "../components/SignOutButton";

const PURCHASE_LINKS: MenuLink[] = [
  { route: "/family", icon: "people", fr: "Mes proches", en: "My relatives" },
  { route: "/receipts", icon: "receipt", fr: "Reçus", en: "Receipts" },
  { route: "/orders", icon: "cube", fr: "Mes commandes", en: "My orders" },
  { route: "/esims", icon: "cellular", fr: "Mes eSIM", en: "My eSIMs" },
  {
    route: "/flights/travellers",
    icon: "id-card",
    fr: "Voyageurs enregistrés",
    en: "Saved travellers",
  },
];
const HOST_LINK: MenuLink = {
  route: "/host",
  icon: "key",
  fr: "Espace hôte",
  en: "Host dashboard",
};
const ADMIN_LINK: MenuLink = {
  route: "/admin",
  icon: "shield-checkmark",
  fr: "Administration",
  en: "Admin",
};

export function AccountScreen(): ReactNode {
  const t = useTexts(accountTexts);
  return (
    <Screen place="tab" title={t.title}>
      <Loaded query={useRead(accountQuery)}>
        {(user) => <IdentityCard user={user} />}
      </Loaded>
      <LinkMenu links={PURCHASE_LINKS} />
      <LinkMenu
        links={useRole() === "staff" ? [HOST_LINK, ADMIN_LINK] : [HOST_LINK]}
      />
      <Menu>
        <MenuRow
          icon="settings"
          label={t.settings}
          detail={t.settingsDetail}
          onPress={() => router.push("/settings")}
        />
      </Menu>
      <SignOutButton />
    </Screen>
  );
}
