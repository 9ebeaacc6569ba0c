import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/presentation/components/AppText";
import { Card } from "@/presentation/components/Card";
import { useTexts } from "@/presentation/hooks/useTexts";
import { whatsAppTexts } from "../whatsapp.texts";

export function ChatExample(): ReactNode {
  const t = useTexts(whatsAppTexts);
  const [sent, received] = t.example;
  return (
    <Card>
      <AppText role="heading" aria-level={2} variant="cardTitle">
        {t.heading}
      </AppText>
      <View className="ml-8 self-end rounded-2xl rounded-br-sm bg-success/20 px-3 py-2">
        <AppText color="main">{sent}</AppText>
      </View>
      <View className="mr-8 self-start rounded-2xl rounded-bl-sm bg-line px-3 py-2">
        <AppText color="main">{received}</AppText>
      </View>
      <AppText variant="caption">{t.pitch}</AppText>
    </Card>
  );
}
