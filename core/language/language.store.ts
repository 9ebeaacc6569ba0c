import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { Language } from "@/contract/language";

export const useLanguageStore = create<{ language: Language }>()(
  persist(
    (): { language: Language } => ({
      language: getLocales()[0].languageCode === "en" ? "en" : "fr",
    }),
    {
      name: "somogo.language",
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
    },
  ),
);
