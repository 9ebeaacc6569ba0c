import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/presentation/components/AppText";
import { Card } from "@/presentation/components/Card";
import { Icon } from "@/presentation/components/Icon";
import { Screen } from "@/presentation/components/layout/Screen";
import { Pill } from "@/presentation/components/Pill";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { settingsTexts } from "../settings.texts";
import { STORED_DATA } from "../stored-data.texts";

export function StoredDataScreen(): ReactNode {
  const language = useLanguage();
  return (
    <Screen title={useTexts(settingsTexts).storedData}>
      {STORED_DATA.map(({ icon, title, what, kept }) => (
        <Card key={icon}>
          <View className="flex-row items-center gap-3">
            <Icon name={icon} color="accent" size={22} />
            <AppText
              role="heading"
              aria-level={2}
              variant="cardTitle"
              className="flex-1"
            >
              {title[language]}
            </AppText>
          </View>
          <AppText>{what[language]}</AppText>
          <Pill tone="accent" label={kept[language]} />
        </Card>
      ))}
    </Screen>
  );
}
