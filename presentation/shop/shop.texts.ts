import { defineTexts } from "@/contract/language";
import { MAX_UNITS_PER_DROP } from "@/contract/rules/drops";

export const shopTexts = defineTexts({
  fr: {
    title: "Boutique",
    empty: "Aucun drop pour le moment",
    emptyDetail: "Les prochaines sorties s’afficheront ici.",
    statuses: { upcoming: "Bientôt", live: "En vente", ended: "Terminé" },
    opensIn: (time: string) => `Ouverture dans ${time}`,
    endsIn: (time: string) => `Fin dans ${time}`,
    days: "j",
    whileStockLasts: "Jusqu’à épuisement",
    saleOver: "Cette vente est terminée",
    remindMe: "Me prévenir",
    reminded: "Rappel activé",
    soldOut: "Épuisé",
    unitsLeft: (count: number) =>
      count === 1 ? "Dernière pièce" : `Plus que ${count}`,
    oneSize: "Taille unique",
    size: "Taille",
    sizeNamed: (size: string) => `Taille ${size}`,
    chooseSize: "Choisissez une taille.",
    soldOutSizes: (sizes: string) => `Épuisé en ${sizes}`,
    quantity: "Quantité",
    limit: `${MAX_UNITS_PER_DROP} articles au plus par drop`,
    limitReached: `Vous avez atteint la limite de ${MAX_UNITS_PER_DROP} articles pour ce drop, panier compris.`,
    allInCart:
      "Tout ce qui reste dans cette taille est déjà dans votre panier.",
    add: "Ajouter au panier",
    added: "Ajouté au panier",
    seeCart: "Voir le panier",
    keepShopping: "Continuer mes achats",
    deliveryTerms: (fee: string) =>
      `Livraison à Abidjan pour ${fee}, et à l’international selon le pays. Annulation gratuite jusqu’à l’expédition.`,
  },
  en: {
    title: "Shop",
    empty: "No drops right now",
    emptyDetail: "The next releases will show here.",
    statuses: { upcoming: "Coming soon", live: "On sale", ended: "Ended" },
    opensIn: (time) => `Opens in ${time}`,
    endsIn: (time) => `Ends in ${time}`,
    days: "d",
    whileStockLasts: "While stock lasts",
    saleOver: "This sale has ended",
    remindMe: "Remind me",
    reminded: "Reminder on",
    soldOut: "Sold out",
    unitsLeft: (count) => (count === 1 ? "Last one" : `Only ${count} left`),
    oneSize: "One size",
    size: "Size",
    sizeNamed: (size) => `Size ${size}`,
    chooseSize: "Choose a size.",
    soldOutSizes: (sizes) => `Sold out in ${sizes}`,
    quantity: "Quantity",
    limit: `At most ${MAX_UNITS_PER_DROP} items per drop`,
    limitReached: `You have reached this drop’s limit of ${MAX_UNITS_PER_DROP} items, cart included.`,
    allInCart: "All that is left in this size is already in your cart.",
    add: "Add to cart",
    added: "Added to cart",
    seeCart: "View cart",
    keepShopping: "Keep shopping",
    deliveryTerms: (fee) =>
      `Delivery in Abidjan for ${fee}, and abroad by country. Free cancellation until it ships.`,
  },
});

/** What staff type for a product that comes in one size. */
export const ONE_SIZE = "TU";
/** From this many units down, the shop says how many are left. */
export const LOW_STOCK = 5;
