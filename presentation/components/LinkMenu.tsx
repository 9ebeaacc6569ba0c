import { router } from "expo-router";
import type { ReactNode } from "react";
import type { Localized } from "@/contract/language";
import { useLanguage } from "../hooks/useTexts";
import type { IconName } from "./Icon";
import { Menu, MenuRow } from "./MenuRow";

export interface MenuLink extends Localized {
  route: string;
  icon: IconName;
}

export function LinkMenu({ links }: { links: MenuLink[] }): ReactNode {
  const language = useLanguage();
  return (
    <Menu>
      {links.map((link) => (
        <MenuRow
          key={link.route}
          icon={link.icon}
          label={link[language]}
          onPress={() => router.push(link.route)}
        />
      ))}
    </Menu>
  );
}
