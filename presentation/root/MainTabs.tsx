import { useIsFocused } from "expo-router";
import { Tabs, type BottomTabBarProps } from "expo-router/js-tabs";
import type { ComponentType, ReactNode } from "react";
import { Platform, Pressable, View } from "react-native";
import type { Localized } from "@/contract/language";
import { UnreadBadge } from "../chat/components/UnreadBadge";
import { AppText } from "../components/AppText";
import { Icon, type IconName } from "../components/Icon";
import { useLanguage } from "../hooks/useTexts";

interface Tab {
  route: string;
  icon: IconName;
  label: Localized;
  Badge?: ComponentType;
}

const TABS: Tab[] = [
  { route: "index", icon: "home", label: { fr: "Accueil", en: "Home" } },
  { route: "trips", icon: "airplane", label: { fr: "Voyages", en: "Trips" } },
  {
    route: "messages",
    icon: "chatbubbles",
    label: { fr: "Messages", en: "Messages" },
    Badge: UnreadBadge,
  },
  {
    route: "wallet",
    icon: "wallet",
    label: { fr: "Portefeuille", en: "Wallet" },
  },
  { route: "account", icon: "person", label: { fr: "Compte", en: "Account" } },
];

function BottomBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const language = useLanguage();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-card bg-bar"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ route, icon, label, Badge }) => {
        const selected = state.routes[state.index]?.name === route;
        const color = selected ? "main" : "muted";
        return (
          <Pressable
            key={route}
            role="tab"
            aria-selected={selected}
            onPress={() => navigation.navigate(route)}
            className="grow items-center gap-1 pb-1.5 pt-2 active:opacity-70"
          >
            <View
              className={`rounded-xl px-3 py-1.5 ${selected ? "bg-brand" : ""}`}
            >
              <Icon name={icon} color={color} size={22} />
              <View className="absolute -right-1 -top-1">
                {Badge && <Badge />}
              </View>
            </View>
            <AppText
              variant="small"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
            >
              {label[language]}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

/** A browser keeps covered tabs on the page, where screen readers and the Tab key would find them. */
function FocusedOnly({ children }: { children: ReactNode }): ReactNode {
  return (
    <View
      style={{
        flex: 1,
        display: useIsFocused() || Platform.OS !== "web" ? "flex" : "none",
      }}
    >
      {children}
    </View>
  );
}

export function MainTabs(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <FocusedOnly>{children}</FocusedOnly>}
      tabBar={(props) => <BottomBar {...props} />}
    />
  );
}
