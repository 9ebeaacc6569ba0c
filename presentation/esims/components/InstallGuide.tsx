import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/presentation/components/AppText";
import { Card } from "@/presentation/components/Card";
import { Section } from "@/presentation/components/layout/Section";
import { useTexts } from "@/presentation/hooks/useTexts";
import { esimTexts } from "../esims.texts";

export function InstallGuide(): ReactNode {
  const t = useTexts(esimTexts);
  return (
    <Section title={t.guide}>
      <Card>
        {t.steps.map((step, index) => (
          <View key={step} className="flex-row gap-3">
            <AppText variant="strong" color="accent">
              {index + 1}
            </AppText>
            <AppText className="flex-1">{step}</AppText>
          </View>
        ))}
      </Card>
    </Section>
  );
}
