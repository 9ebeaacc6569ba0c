import type { ReactNode } from "react";
import { Screen } from "@/presentation/components/layout/Screen";
import { Section } from "@/presentation/components/layout/Section";
import { LinkMenu, type MenuLink } from "@/presentation/components/LinkMenu";
import { useLanguage } from "@/presentation/hooks/useTexts";

const SECTIONS: { fr: string; en: string; links: MenuLink[] }[] = [
  {
    fr: "Clients",
    en: "Customers",
    links: [
      {
        route: "/admin/desk",
        icon: "help-buoy",
        fr: "Guichet",
        en: "Staff desk",
      },
      {
        route: "/admin/reports",
        icon: "flag",
        fr: "Signalements",
        en: "Reports",
      },
      {
        route: "/admin/properties",
        icon: "shield-checkmark",
        fr: "Vérification des logements",
        en: "Property verification",
      },
    ],
  },
  {
    fr: "Boutique",
    en: "Shop",
    links: [
      { route: "/admin/drops", icon: "shirt", fr: "Drops", en: "Drops" },
      {
        route: "/admin/orders",
        icon: "cube",
        fr: "Commandes à traiter",
        en: "Orders to handle",
      },
      {
        route: "/admin/zones",
        icon: "earth",
        fr: "Zones de livraison",
        en: "Delivery zones",
      },
    ],
  },
];

export function AdminScreen(): ReactNode {
  const language = useLanguage();
  return (
    <Screen title="Administration">
      {SECTIONS.map((section) => (
        <Section key={section.en} title={section[language]}>
          <LinkMenu links={section.links} />
        </Section>
      ))}
    </Screen>
  );
}
