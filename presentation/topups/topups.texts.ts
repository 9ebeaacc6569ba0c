import { defineTexts } from "@/contract/language";

export const topUpTexts = defineTexts({
  fr: {
    title: "Recharges & factures",
    kinds: {
      airtime: "Crédit",
      data: "Internet",
      electricity: "Électricité",
      bill: "Autres factures",
    },
    targets: {
      airtime: "Numéro à recharger",
      data: "Numéro à recharger",
      electricity: "Numéro du compteur",
      bill: "Référence client",
    },
    meterHint: "11 ou 13 chiffres, sur le compteur ou sur sa carte.",
    relatives: "Vos proches",
    tokenBySms: (name: string) => `${name} recevra le code par SMS.`,
    operator: "Opérateur",
    biller: "Fournisseur",
    amount: "Montant",
    range: (min: string, max: string) => `De ${min} à ${max}`,
    bundle: "Forfait",
    bundleHint: "Saisissez le numéro pour voir les forfaits de son opérateur.",
    validity: (days: number) =>
      days > 1 ? `Valable ${days} jours` : "Valable 1 jour",
    lookingUp: "Recherche du titulaire…",
    holder: (name: string) => `Titulaire : ${name}`,
    due: (amount: string) => `À régler : ${amount}`,
  },
  en: {
    title: "Top-ups & Bills",
    kinds: {
      airtime: "Airtime",
      data: "Data",
      electricity: "Electricity",
      bill: "Other bills",
    },
    targets: {
      airtime: "Number to top up",
      data: "Number to top up",
      electricity: "Meter number",
      bill: "Customer number",
    },
    meterHint: "11 or 13 digits, on the meter or on its card.",
    relatives: "Your relatives",
    tokenBySms: (name) => `${name} will get the token by SMS.`,
    operator: "Operator",
    biller: "Company",
    amount: "Amount",
    range: (min, max) => `From ${min} to ${max}`,
    bundle: "Bundle",
    bundleHint: "Enter the number to see its operator’s bundles.",
    validity: (days) =>
      days > 1 ? `Valid for ${days} days` : "Valid for 1 day",
    lookingUp: "Looking up the holder…",
    holder: (name) => `Holder: ${name}`,
    due: (amount) => `Amount due: ${amount}`,
  },
});
