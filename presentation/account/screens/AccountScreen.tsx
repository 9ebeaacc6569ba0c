import type { ReactNode } from "react";
import { formatPhone } from "@/contract/rules/phone";
import { accountQuery, signOut } from "@/core/auth/auth.actions";
import { useRole } from "@/presentation/auth/hooks/useRole";
import { Button } from "@/presentation/components/Button";
import { Loaded } from "@/presentation/components/feedback/Loaded";
import { IconDisc } from "@/presentation/components/Icon";
import { Screen } from "@/presentation/components/layout/Screen";
import { LinkMenu, type MenuLink } from "@/presentation/components/LinkMenu";
import { RowCard } from "@/presentation/components/RowCard";
import { useRead } from "@/presentation/hooks/useRead";
import { useTexts } from "@/presentation/hooks/useTexts";
import { accountTexts } from "../account.texts";

const PURCHASE_LINKS: MenuLink[] = [
  { route: "/receipts", icon: "receipt", fr: "Reçus", en: "Receipts" },
  { route: "/orders", icon: "cube", fr: "Mes commandes", en: "My orders" },
  { route: "/esims", icon: "cellular", fr: "Mes eSIM", en: "My eSIMs" },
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
        {({ name, phone, email }) => (
          <RowCard
            leading={<IconDisc name="person" size={56} />}
            title={name}
            detail={phone ? formatPhone(phone) : (email ?? "")}
          />
        )}
      </Loaded>
      <LinkMenu links={PURCHASE_LINKS} />
      <LinkMenu
        links={useRole() === "staff" ? [HOST_LINK, ADMIN_LINK] : [HOST_LINK]}
      />
      <Button
        variant="danger"
        icon="log-out-outline"
        label={t.signOut}
        onPress={signOut}
      />
    </Screen>
  );
}
