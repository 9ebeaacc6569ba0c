import { defineTexts } from "@/contract/language";

export const homeTexts = defineTexts({
  fr: {
    hello: "Bonjour",
    recent: "Opérations récentes",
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
