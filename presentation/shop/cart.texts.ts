import { HOLD_MINUTES } from "@/contract/api/purchases.contract";
import { defineTexts } from "@/contract/language";
import { MAX_UNITS_PER_DROP } from "@/contract/rules/drops";

export const cartTexts = defineTexts({
  fr: {
    title: "Panier",
    empty: "Votre panier est vide",
    emptyDetail: "Les pièces que vous choisissez vous attendront ici.",
    browse: "Voir la boutique",
    remove: (name: string) => `Retirer : ${name}`,
    problems: {
      saleOver: "N’est plus en vente",
      soldOut: "Épuisé",
      fewerLeft: "Réduit au stock restant",
      overLimit: `Limite de ${MAX_UNITS_PER_DROP} par drop`,
    },
    subtotal: "Articles",
    delivery: "Livraison",
    feeByCountry: "Selon le pays",
    total: "Total",
    order: "Commander",
    notHeldYet: `Vos articles sont réservés ${HOLD_MINUTES} minutes dès que vous commandez.`,
  },
  en: {
    title: "Cart",
    empty: "Your cart is empty",
    emptyDetail: "The pieces that you choose will wait for you here.",
    browse: "Go to the shop",
    remove: (name) => `Remove: ${name}`,
    problems: {
      saleOver: "No longer on sale",
      soldOut: "Sold out",
      fewerLeft: "Reduced to what is left",
      overLimit: `Limit of ${MAX_UNITS_PER_DROP} per drop`,
    },
    subtotal: "Items",
    delivery: "Delivery",
    feeByCountry: "By country",
    total: "Total",
    order: "Order",
    notHeldYet: `Your items are held for ${HOLD_MINUTES} minutes once you order.`,
  },
});
