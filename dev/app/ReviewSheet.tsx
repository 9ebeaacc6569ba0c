import type { ReactNode } from "react";
import { View } from "react-native";
import { create } from "zustand";
import { defineTexts } from "@/contract/language";
import { AppText } from "@/presentation/components/AppText";
import { Button } from "@/presentation/components/Button";
import { IconButton } from "@/presentation/components/IconButton";
import { Sheet } from "@/presentation/components/layout/Sheet";
import { useTexts } from "@/presentation/hooks/useTexts";

const texts = defineTexts({
  fr: {
    title: "Vous aimez Somogo ?",
    body: "Sur un téléphone, la boutique d’applications demande votre avis ici.",
    later: "Plus tard",
  },
  en: {
    title: "Enjoying Somogo?",
    body: "On a phone, the app store asks for your review here.",
    later: "Not now",
  },
});

const useIsOpen = create(() => false);
const close = (): void => useIsOpen.setState(false);

export async function showReviewSheet(): Promise<void> {
  useIsOpen.setState(true);
}

/** Stands in for the store's review prompt, which a browser lacks. */
export function ReviewSheet(): ReactNode {
  const t = useTexts(texts);
  if (!useIsOpen()) return null;
  return (
    <Sheet title={t.title} onClose={close}>
      <AppText>{t.body}</AppText>
      <View className="flex-row justify-center">
        {[1, 2, 3, 4, 5].map((stars) => (
          <IconButton
            key={stars}
            icon="star-outline"
            color="waiting"
            label={`${stars}/5`}
            onPress={close}
          />
        ))}
      </View>
      <Button variant="secondary" label={t.later} onPress={close} />
    </Sheet>
  );
}
