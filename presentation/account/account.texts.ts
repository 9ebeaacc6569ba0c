import { defineTexts } from "@/contract/language";

export const accountTexts = defineTexts({
  fr: { title: "Compte", signOut: "Se déconnecter" },
  en: { title: "Account", signOut: "Sign out" },
});
