import { defineTexts } from "@/contract/language";

export const homeTexts = defineTexts({
  fr: {
    hello: "Bonjour",
    recent: "Opérations récentes",
    relatives: "Vos proches",
    repeat: "Refaire",
    topUp: "Recharger",
    noTopUp: "Aucune recharge",
    unavailable: "Indisponible",
    topups: {
      title: "Recharges & factures",
      detail: "Crédit, internet, électricité, eau, TV",
    },
    shop: "Boutique",
    stays: "Séjours",
    flights: "Vols",
    esims: "eSIM",
  },
  en: {
    hello: "Hello",
    recent: "Recent operations",
    relatives: "Your relatives",
    repeat: "Repeat",
    topUp: "Top up",
    noTopUp: "No top-up yet",
    unavailable: "Unavailable",
    topups: {
      title: "Top-ups & Bills",
      detail: "Airtime, data, electricity, water, TV",
    },
    shop: "Shop",
    stays: "Stays",
    flights: "Flights",
    esims: "eSIM",
  },
});
