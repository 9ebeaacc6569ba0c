import type { ReactNode } from "react";
import { formatPhone } from "@/contract/rules/phone";
import { accountQuery, signOut } from "@/core/auth/auth.actions";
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
];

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
      <Button
        variant="danger"
        icon="log-out-outline"
        label={t.signOut}
        onPress={signOut}
      />
    </Screen>
  );
}
